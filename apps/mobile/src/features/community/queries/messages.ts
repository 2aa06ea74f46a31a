import {
  type ApiSchemas,
  applyOlderMessages,
  applyPolledChanges,
  applySocketFrame,
  type ChatMessage,
  createRoomHistory,
  fetchRoomChanges,
  mergeMessages,
  type RoomHistory,
} from '@leeward/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useAppActivity } from '../../../hooks/useAppActivity';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMember } from '../hooks/useMember';

const POLL_INTERVAL_MS = 3000;
/** Frames can arrive slightly out of order, which needs no request. */
const GAP_TOLERANCE_MS = 250;
const PAGE_SIZE = 50;
/** After this time, fetching the latest page is cheaper than catching up on every change. */
const HISTORY_RETENTION_MS = 5 * 60_000;

function getMessagesKey(userId: string, roomId: string): string[] {
  return [userId, 'messages', roomId];
}

function useUpdateHistory(roomId: string): (transform: (history: RoomHistory) => RoomHistory) => void {
  const queryClient = useQueryClient();
  const queryKey = getMessagesKey(useMember().profile.userId, roomId);
  return (transform) =>
    void queryClient.setQueryData<RoomHistory>(queryKey, (history) => history && transform(history));
}

/** Returns the latest sequence that the socket has reported, or null while it is down. */
function useRoomSocket(roomId: string, isEnabled: boolean): number | null {
  const { api } = useMember();
  const updateHistory = useEffectEvent(useUpdateHistory(roomId));
  const [sequence, setSequence] = useState<number | null>(null);

  useEffect(() => {
    if (!isEnabled) return;
    const unsubscribe = api.subscribeToRoom(roomId, {
      onFrame: (frame) => {
        updateHistory((history) => applySocketFrame(history, frame));
        setSequence((current) => Math.max(current ?? 0, frame.sequence));
      },
      onDisconnect: () => setSequence(null),
    });
    return () => {
      unsubscribe();
      setSequence(null);
    };
  }, [api, roomId, isEnabled]);

  return sequence;
}

/** Follows a room while it is on screen. It polls whenever the socket is down or ahead of the history. */
export function useRoomHistory(roomId: string): { query: UseQueryResult<RoomHistory>; isLive: boolean } {
  const { api, profile } = useMember();
  const isFocused = useIsFocused();
  const isVisible = useAppActivity() !== 'background' && isFocused;
  const socketSequence = useRoomSocket(roomId, useIsOnline() && isVisible);

  const query = useQuery<RoomHistory>({
    queryKey: getMessagesKey(profile.userId, roomId),
    queryFn: async ({ client, queryKey }) => {
      const history = client.getQueryData<RoomHistory>(queryKey);
      if (!history) return createRoomHistory(await api.listMessages(roomId, { limit: PAGE_SIZE }));
      const pages = await fetchRoomChanges(api, roomId, history.after);
      // Frames and sent messages may have changed the history during the request.
      return pages.reduce(applyPolledChanges, client.getQueryData<RoomHistory>(queryKey) ?? history);
    },
    enabled: isVisible,
    refetchInterval: ({ state: { data } }) =>
      data && (socketSequence === null || socketSequence > data.after) ? POLL_INTERVAL_MS : false,
    gcTime: HISTORY_RETENTION_MS,
  });

  // Every frame restarts the interval, so a busy room needs this request to fill a gap. It also
  // repeats a failed first request once the socket connects.
  const { data, refetch } = query;
  const isBehind = socketSequence !== null && (data === undefined || socketSequence > data.after);
  useEffect(() => {
    if (!isBehind) return;
    const timeout = setTimeout(() => void refetch(), GAP_TOLERANCE_MS);
    return () => clearTimeout(timeout);
  }, [isBehind, refetch]);

  return { query, isLive: socketSequence !== null };
}

export function useLoadOlderMessages(roomId: string): (cursor: string) => Promise<void> {
  const { api } = useMember();
  const updateHistory = useUpdateHistory(roomId);
  return async (cursor) => {
    const page = await api.listMessages(roomId, { cursor, limit: PAGE_SIZE });
    updateHistory((history) => (history.nextCursor === cursor ? applyOlderMessages(history, page) : history));
  };
}

export function useCreateMessage(
  roomId: string,
): (request: Omit<ApiSchemas['CreateMessageRequest'], 'roomId'>) => Promise<ChatMessage> {
  const queryClient = useQueryClient();
  const { api, profile } = useMember();
  const updateHistory = useUpdateHistory(roomId);
  const queryKey = getMessagesKey(profile.userId, roomId);
  return async (request) => {
    const message = await api.createMessage({ ...request, roomId });
    if (queryClient.getQueryData(queryKey)) updateHistory((history) => mergeMessages(history, [message]));
    else void queryClient.refetchQueries({ queryKey });
    return message;
  };
}
