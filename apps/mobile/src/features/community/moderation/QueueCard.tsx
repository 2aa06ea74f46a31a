import { collapseBlankLines, formatDate, isMuteActive, type QueueItem } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { PressableBox } from '../../../components/PressableBox';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../hooks/useSettings';
import { ActionError } from '../components/ActionError';
import { AuthorLine } from '../components/AuthorLine';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useMember } from '../hooks/useMember';
import { useServerAction } from '../hooks/useServerAction';
import { useRefreshPosts } from '../queries/posts';

import type { SelectedPost } from './PostSheets';
import { REASON_BADGES } from './reasonBadges';

/** The reported text. A tap opens the thread or room around it. */
function ReportedText({ item }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const kindLabel = t(`kinds.${item.targetType}`);

  function openContext(): void {
    if (item.roomId === null) navigation.navigate('Thread', { threadId: item.threadId ?? item.targetId });
    else navigation.navigate('Room', { roomId: item.roomId });
  }

  return (
    <PressableBox
      aria-label={[kindLabel, item.title, item.body].filter(Boolean).join(', ')}
      accessibilityHint={t(item.roomId === null ? 'openThread' : 'openRoom')}
      onPress={openContext}
      gap="xxs"
      padding="m"
      borderRadius="button"
      backgroundColor="background"
    >
      <Row justifyContent="space-between">
        <Text variant="overline">{kindLabel}</Text>
        <Icon icon={ChevronRight} color="textMuted" size={18} />
      </Row>
      {item.title !== null && <Text variant="cardTitle">{item.title}</Text>}
      <Text>{collapseBlankLines(item.body)}</Text>
    </PressableBox>
  );
}

interface QueueCardProps {
  item: QueueItem;
  onHide: (post: SelectedPost) => void;
  onMute: (post: SelectedPost) => void;
}

export function QueueCard({ item, onHide, onMute }: QueueCardProps): ReactNode {
  const { t } = useTranslation('moderation');
  const locale = useLocale();
  const nowMs = useCurrentTime();
  const { api, profile } = useMember();
  const refreshPosts = useRefreshPosts();
  const { targetType, targetId, authorId, authorName, authorMutedUntil } = item;
  const post = { target: { targetType, targetId }, authorId, authorName };
  const dismissal = useServerAction(() => api.dismissReports(post.target).then(refreshPosts), {
    confirmation: t('dismissed'),
  });

  return (
    <Card role="article" gap="m">
      <Row flexWrap="wrap" gap="s">
        {item.reasons.map(({ reason, count }) => (
          <Tag key={reason} {...REASON_BADGES[reason]} label={`${t(`reasons.${reason}`)} · ${count}`} />
        ))}
      </Row>
      <AuthorLine post={item} />
      <ReportedText item={item} />
      {item.hidden && <Text variant="caption">{t('autoHidden')}</Text>}
      {isMuteActive(authorMutedUntil, nowMs) && (
        <Text variant="caption">
          {t('mutedUntil', { date: formatDate(new Date(authorMutedUntil), 'dateAndTime', locale) })}
        </Text>
      )}
      <ActionError message={dismissal.errorMessage} />
      <Row flexWrap="wrap" gap="s">
        <Button
          variant="secondary"
          size="small"
          flexGrow={1}
          label={t('hide')}
          onPress={() => onHide(post)}
        />
        <Button
          variant="outline"
          size="small"
          flexGrow={1}
          label={t('dismiss')}
          isBusy={dismissal.isBusy}
          onPress={dismissal.run}
        />
        {authorId !== profile.userId && (
          <Button variant="danger" size="small" flexGrow={1} label={t('mute')} onPress={() => onMute(post)} />
        )}
      </Row>
    </Card>
  );
}
