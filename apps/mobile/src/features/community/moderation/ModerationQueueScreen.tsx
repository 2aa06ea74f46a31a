import type { QueueItem } from '@leeward/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { StatusView } from '../../../components/StatusView';
import { MemberGate } from '../account/MemberGate';
import { QueryList } from '../components/QueryList';
import { useModerationQueue } from '../queries/moderationQueue';

import { MuteSheet } from './MuteSheet';
import { HidePostSheet, type SelectedPost } from './PostSheets';
import { QueueCard } from './QueueCard';

function getItemKey({ targetType, targetId }: QueueItem): string {
  return `${targetType}/${targetId}`;
}

function ModerationQueue(): ReactNode {
  const { t } = useTranslation('moderation');
  const query = useModerationQueue();
  const [postToHide, setPostToHide] = useState<SelectedPost | null>(null);
  const [postToMute, setPostToMute] = useState<SelectedPost | null>(null);

  return (
    <Screen>
      <NavigationBar title={t('queue')} />
      <QueryList
        query={query}
        getKey={getItemKey}
        // The key keeps a recycled card from showing another post's request state.
        renderItem={(item) => (
          <QueueCard key={getItemKey(item)} item={item} onHide={setPostToHide} onMute={setPostToMute} />
        )}
        emptyState={<StatusView icon={ShieldCheck} title={t('empty.title')} message={t('empty.body')} />}
      />
      {postToHide && <HidePostSheet post={postToHide} onClose={() => setPostToHide(null)} />}
      {postToMute && <MuteSheet post={postToMute} onClose={() => setPostToMute(null)} />}
    </Screen>
  );
}

export function ModerationQueueScreen(): ReactNode {
  return (
    <MemberGate>
      <ModerationQueue />
    </MemberGate>
  );
}
