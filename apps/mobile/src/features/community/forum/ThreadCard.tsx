import type { ThreadSummary } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { PressableCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { PressableBox } from '../../../components/PressableBox';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { AuthorLine } from '../components/AuthorLine';
import { HighlightRow } from '../components/HighlightRow';
import { RemovedPost } from '../components/RemovedPost';

function ReplyCount({ count }: { count: number }): ReactNode {
  return (
    <Row gap="xs">
      <Icon icon={MessageCircle} color="textMuted" size={18} />
      <Text variant="caption">{count}</Text>
    </Row>
  );
}

export function ThreadCard({ thread }: { thread: ThreadSummary }): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { title, excerpt, authorName, replyCount } = thread;
  const replyCountLabel = t('replyCount', { count: replyCount });
  const openThread = (): void => navigation.navigate('Thread', { threadId: thread.id });

  if (title === null) {
    if (replyCount === 0) return <RemovedPost />;
    return (
      <PressableBox aria-label={`${t('removed')}, ${replyCountLabel}`} onPress={openThread}>
        <RemovedPost>
          <ReplyCount count={replyCount} />
        </RemovedPost>
      </PressableBox>
    );
  }

  if (thread.pinned) {
    return (
      <HighlightRow
        icon={Pin}
        tone="primary"
        title={title}
        accessibilityLabel={`${title}, ${t('pinned')}`}
        onPress={openThread}
      />
    );
  }

  return (
    <PressableCard
      aria-label={[title, authorName, replyCountLabel, excerpt].join(', ')}
      onPress={openThread}
      gap="s"
    >
      <AuthorLine post={thread}>
        <ReplyCount count={replyCount} />
      </AuthorLine>
      <Box gap="xxs">
        <Text variant="cardTitle">{title}</Text>
        <Text color="textMuted" numberOfLines={2}>
          {excerpt?.replace(/\s+/g, ' ')}
        </Text>
      </Box>
    </PressableCard>
  );
}
