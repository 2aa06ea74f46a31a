import type { MessageRow } from '@leeward/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { NavigationBar } from '../../../components/NavigationBar';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { MAX_FONT_SCALE } from '../../../theme';
import { MemberGate } from '../account/MemberGate';
import { QueryStatus } from '../components/QueryStatus';
import { StaleDataNotice } from '../components/StaleDataNotice';
import { ComposerBar } from '../composer/ComposerBar';
import { useIsUnreachable } from '../hooks/useIsUnreachable';
import { useScrollToEnd } from '../hooks/useScrollToEnd';
import { useCreateMessage, useRoomHistory } from '../queries/messages';
import { useRooms } from '../queries/rooms';

import { MessageList } from './MessageList';

function ConnectionLabel({ isLive }: { isLive: boolean }): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <Row gap="xs">
      <Box width={6} height={6} borderRadius="full" backgroundColor={isLive ? 'positive' : 'inputBorder'} />
      <Text variant="axis" maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
        {t(isLive ? 'live' : 'polling')}
      </Text>
    </Row>
  );
}

function Room({ roomId }: { roomId: string }): ReactNode {
  const { t } = useTranslation('chat');
  const room = useRooms().data?.find(({ id }) => id === roomId);
  const { query, isLive } = useRoomHistory(roomId);
  const isUnreachable = useIsUnreachable(query.error);
  const createMessage = useCreateMessage(roomId);
  const [listRef, scrollToEnd] = useScrollToEnd<MessageRow>();

  return (
    <Screen>
      <NavigationBar
        title={room?.name}
        center={query.isSuccess && !isUnreachable && <ConnectionLabel isLive={isLive} />}
      />
      {query.data ? (
        <>
          <StaleDataNotice query={query} />
          <MessageList ref={listRef} roomId={roomId} history={query.data} />
        </>
      ) : (
        <ScrollBody>
          <QueryStatus query={query} />
        </ScrollBody>
      )}
      <ComposerBar
        kind="message"
        parentId={roomId}
        label={t('composer')}
        sendPost={createMessage}
        onSent={scrollToEnd}
      />
    </Screen>
  );
}

export function RoomScreen({ route: { params } }: StaticScreenProps<{ roomId: string }>): ReactNode {
  return (
    <MemberGate>
      <Room key={params.roomId} roomId={params.roomId} />
    </MemberGate>
  );
}
