import { type ChatMessage, collapseBlankLines, formatDate, type MessageRow, toIsoDate } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { PressableBox } from '../../../components/PressableBox';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFormatDay } from '../../../hooks/useFormatDay';
import { useLocale } from '../../../hooks/useSettings';
import { Avatar, AVATAR_DIAMETER } from '../components/Avatar';
import { ModeratorMark } from '../components/ModeratorMark';
import { RemovedPost } from '../components/RemovedPost';
import { useMember } from '../hooks/useMember';

/** The sharper corner points at the author. */
const TAIL_RADIUS = 4;

function DayHeading({ createdAt }: { createdAt: string }): ReactNode {
  const formatDay = useFormatDay();
  return (
    <Row paddingTop="l">
      <Box flex={1} height={1} backgroundColor="border" />
      <Text role="heading" variant="tab" color="textMuted" textAlign="center" flexShrink={1}>
        {formatDay(toIsoDate(new Date(createdAt)), 'medium')}
      </Text>
      <Box flex={1} height={1} backgroundColor="border" />
    </Row>
  );
}

function MessageText({ body, isOwn }: { body: string | null; isOwn: boolean }): ReactNode {
  return (
    <Box
      flexGrow={1}
      justifyContent="center"
      paddingHorizontal="m"
      paddingVertical="s"
      borderRadius="card"
      borderWidth={1}
      borderColor={isOwn ? 'primary' : 'border'}
      backgroundColor={isOwn ? 'primary' : 'surface'}
      style={isOwn ? { borderTopRightRadius: TAIL_RADIUS } : { borderTopLeftRadius: TAIL_RADIUS }}
    >
      <Text color={isOwn ? 'onPrimary' : 'text'}>{collapseBlankLines(body)}</Text>
    </Box>
  );
}

interface MessageBubbleProps extends MessageRow {
  onOpenMenu: (message: ChatMessage) => void;
}

export function MessageBubble({
  message,
  startsDay,
  startsGroup,
  onOpenMenu,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation('chat');
  const time = formatDate(new Date(message.createdAt), 'time', useLocale());
  const isOwn = message.authorId === useMember().profile.userId;
  const headerName = startsGroup ? message.authorName : null;

  return (
    <>
      {startsDay && <DayHeading createdAt={message.createdAt} />}
      <Row
        alignItems="flex-start"
        gap="s"
        paddingTop={startsGroup ? 'm' : 'xs'}
        paddingRight={isOwn ? 'none' : 'xl'}
      >
        <Box width={AVATAR_DIAMETER}>{headerName !== null && !isOwn && <Avatar name={headerName} />}</Box>
        <Box flex={1} alignItems={isOwn ? 'flex-end' : 'flex-start'} gap="xs">
          {headerName !== null && (
            <Row flexWrap="wrap" columnGap="s" rowGap="none" maxWidth="100%">
              {!isOwn && (
                <Text variant="overline" color="text" numberOfLines={1} flexShrink={1}>
                  {headerName}
                </Text>
              )}
              {message.authorIsModerator && <ModeratorMark />}
              <Text variant="axis">{time}</Text>
            </Row>
          )}
          {message.hidden ? (
            <RemovedPost />
          ) : (
            <PressableBox
              aria-label={[message.body, isOwn ? t('you') : message.authorName, time].join(', ')}
              accessibilityHint={t('messageHint')}
              onPress={() => onOpenMenu(message)}
              onLongPress={() => onOpenMenu(message)}
              maxWidth="100%"
            >
              <MessageText body={message.body} isOwn={isOwn} />
            </PressableBox>
          )}
        </Box>
      </Row>
    </>
  );
}
