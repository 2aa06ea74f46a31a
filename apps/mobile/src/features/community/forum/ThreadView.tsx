import type { Thread, ThreadReply } from '@leeward/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { QueryList } from '../components/QueryList';
import { QueryStatus } from '../components/QueryStatus';
import { ComposerBar } from '../composer/ComposerBar';
import { hasErrorCode } from '../hooks/useDescribeError';
import { useMember } from '../hooks/useMember';
import { useScrollToEnd } from '../hooks/useScrollToEnd';
import { PostMenu, selectPost } from '../moderation/PostMenu';
import type { SelectedPost } from '../moderation/PostSheets';
import { useCategories } from '../queries/categories';
import { useCreateReply, useReplies } from '../queries/replies';
import { useThread } from '../queries/threads';

import { PostCard } from './PostCard';

function Discussion({ thread }: { thread: Thread }): ReactNode {
  const { t } = useTranslation('community');
  const isOwnThread = thread.authorId === useMember().profile.userId;
  const repliesQuery = useReplies(thread.id);
  const createReply = useCreateReply(thread.id);
  const [listRef, scrollToEnd] = useScrollToEnd<ThreadReply>();
  const [selectedPost, setSelectedPost] = useState<SelectedPost | null>(null);
  // The server's count includes the replies of blocked users.
  const replyCount = repliesQuery.hasNextPage ? thread.replyCount : (repliesQuery.data?.length ?? 0);

  return (
    <>
      <QueryList
        ref={listRef}
        query={repliesQuery}
        getKey={({ id }) => id}
        renderItem={(reply) => (
          <PostCard post={reply} onOpenMenu={() => setSelectedPost(selectPost('reply', reply))} />
        )}
        header={
          <>
            <PostCard post={thread} onOpenMenu={() => setSelectedPost(selectPost('thread', thread))} />
            {replyCount > 0 && <SectionHeading title={t('replyCount', { count: replyCount })} />}
          </>
        }
        emptyState={
          !thread.hidden && (
            <Text color="textMuted" textAlign="center" padding="xl">
              {t(isOwnThread ? 'noRepliesToOwnThread' : 'noReplies')}
            </Text>
          )
        }
      />
      <ComposerBar
        kind="reply"
        parentId={thread.id}
        label={t('composer.reply')}
        closedMessage={thread.hidden ? t('threadClosed') : undefined}
        sendPost={createReply}
        onSent={scrollToEnd}
      />
      {selectedPost && <PostMenu post={selectedPost} onClose={() => setSelectedPost(null)} />}
    </>
  );
}

export function ThreadView({ threadId }: { threadId: number }): ReactNode {
  const { thread, query } = useThread(threadId);
  const category = useCategories().data?.find(({ id }) => id === thread?.categoryId);

  return (
    <Screen>
      <NavigationBar title={category?.name} />
      {thread && !hasErrorCode(query.error, 'not_found') ? (
        <Discussion key={thread.id} thread={thread} />
      ) : (
        <ScrollBody>
          <QueryStatus query={query} />
        </ScrollBody>
      )}
    </Screen>
  );
}
