import type { Post, PostKind } from '@leeward/core';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ListCard } from '../../../components/ListCard';
import { Sheet } from '../../../components/Sheet';
import { ActionError } from '../components/ActionError';
import { ActionRow } from '../components/ActionRow';
import { useMember } from '../hooks/useMember';
import { useServerAction } from '../hooks/useServerAction';
import { useRefreshPosts } from '../queries/posts';

import { MuteSheet } from './MuteSheet';
import {
  BlockSheet,
  DeletePostSheet,
  HidePostSheet,
  type PostSheetProps,
  type SelectedPost,
} from './PostSheets';
import { ReportSheet } from './ReportSheet';

const SHEETS = {
  report: ReportSheet,
  block: BlockSheet,
  delete: DeletePostSheet,
  hide: HidePostSheet,
  mute: MuteSheet,
};

/** Returns null for a removed post, which has no actions. */
export function selectPost(targetType: PostKind, post: Post & { pinned?: boolean }): SelectedPost | null {
  const { id, authorId, authorName, pinned } = post;
  if (authorId === null || authorName === null) return null;
  return { target: { targetType, targetId: id }, authorId, authorName, isPinned: pinned };
}

/** The actions on a thread, a reply or a message that the user's role and authorship allow. */
export function PostMenu({ post, onClose }: PostSheetProps): ReactNode {
  const { t } = useTranslation(['community', 'moderation', 'common']);
  const { api, profile } = useMember();
  const refreshPosts = useRefreshPosts();
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS>();
  const { target, authorName: name, isPinned = false } = post;
  const isOwn = post.authorId === profile.userId;
  const pinning = useServerAction(
    () => api.pinThread({ threadId: target.targetId, pinned: !isPinned }).then(refreshPosts),
    { confirmation: t(isPinned ? 'menu.unpinned' : 'pinned'), onSuccess: onClose },
  );

  useEffect(() => Keyboard.dismiss(), []);

  if (sheetName) {
    const SelectedSheet = SHEETS[sheetName];
    return <SelectedSheet post={post} onClose={onClose} />;
  }

  return (
    <Sheet title={isOwn ? t('menu.ownTitle') : t('menu.title', { name })} onClose={onClose}>
      <ListCard>
        {isOwn && (
          <ActionRow
            icon={Trash2}
            tone="danger"
            title={t('common:delete')}
            onPress={() => setSheetName('delete')}
          />
        )}
        {!isOwn && (
          <ActionRow
            icon={Flag}
            tone="negative"
            title={t('menu.report')}
            onPress={() => setSheetName('report')}
          />
        )}
        {!isOwn && (
          <ActionRow
            icon={Ban}
            tone="danger"
            title={t('menu.block', { name })}
            onPress={() => setSheetName('block')}
          />
        )}
      </ListCard>
      {profile.role === 'moderator' && (
        <ListCard>
          {target.targetType === 'thread' && (
            <ActionRow
              icon={isPinned ? PinOff : Pin}
              title={t(isPinned ? 'menu.unpin' : 'menu.pin')}
              onPress={pinning.run}
            />
          )}
          <ActionRow icon={EyeOff} title={t('moderation:hide')} onPress={() => setSheetName('hide')} />
          {!isOwn && (
            <ActionRow icon={VolumeX} title={t('moderation:mute')} onPress={() => setSheetName('mute')} />
          )}
        </ListCard>
      )}
      <ActionError message={pinning.errorMessage} />
    </Sheet>
  );
}
