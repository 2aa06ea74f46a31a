import { listMessageRows, type MessageRow, type RoomHistory } from '@leeward/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type RefObject, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { ScrollBody } from '../../../components/ScrollBody';
import { StatusView } from '../../../components/StatusView';
import { useThemeTokens } from '../../../theme';
import { ActionError } from '../components/ActionError';
import { useServerAction } from '../hooks/useServerAction';
import { PostMenu, selectPost } from '../moderation/PostMenu';
import type { SelectedPost } from '../moderation/PostSheets';
import { useLoadOlderMessages } from '../queries/messages';

import { MessageBubble } from './MessageBubble';
import { PeerSupportNote } from './PeerSupportNote';
import { useEndAnchor } from './useEndAnchor';

/** A new message scrolls into view only for a reader within a fifth of a screen of the end. */
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface MessageListProps {
  roomId: string;
  history: RoomHistory;
  ref: RefObject<FlashListRef<MessageRow> | null>;
}

export function MessageList({ roomId, history, ref }: MessageListProps): ReactNode {
  const { t } = useTranslation('chat');
  const { spacing } = useThemeTokens();
  const rows = useMemo(() => listMessageRows(history), [history]);
  const olderPage = useServerAction(useLoadOlderMessages(roomId));
  const endAnchor = useEndAnchor(() => ref.current?.scrollToEnd({ animated: false }));
  const [selectedPost, setSelectedPost] = useState<SelectedPost | null>(null);

  function loadOlderMessages(): void {
    if (history.nextCursor !== null) olderPage.run(history.nextCursor);
  }

  if (rows.length === 0) {
    return (
      <ScrollBody>
        <StatusView title={t('empty.title')} message={t('empty.body')} />
        <PeerSupportNote />
      </ScrollBody>
    );
  }

  return (
    <Box flex={1} onLayout={endAnchor.onLayout}>
      <FlashList
        ref={ref}
        tabIndex={0}
        data={rows}
        keyExtractor={({ message }) => String(message.id)}
        renderItem={({ item }) => (
          <MessageBubble
            {...item}
            onOpenMenu={(message) => setSelectedPost(selectPost('message', message))}
          />
        )}
        ListHeaderComponent={
          <Box alignItems="center" paddingTop="l">
            {history.nextCursor === null ? (
              <PeerSupportNote />
            ) : (
              <Button
                variant="text"
                size="small"
                label={t('earlier')}
                isBusy={olderPage.isBusy}
                onPress={loadOlderMessages}
              />
            )}
            <ActionError message={olderPage.errorMessage} />
          </Box>
        }
        onScroll={endAnchor.onScroll}
        onStartReached={loadOlderMessages}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={{ paddingHorizontal: spacing.l, paddingBottom: spacing.m }}
      />
      {selectedPost && <PostMenu post={selectedPost} onClose={() => setSelectedPost(null)} />}
    </Box>
  );
}
