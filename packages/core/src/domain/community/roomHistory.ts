import type { ApiSchemas } from '../../api/schemas';
import { toIsoDate } from '../dates';

import type { ChatMessage } from './posts';

type MessagePage = ApiSchemas['MessagePage'];

export interface RoomHistory {
  /** In `id` order. Includes removals that precede `oldestLoadedId`, which outrank a stale older page. */
  messages: ChatMessage[];
  /** Every change up to this sequence has been applied. */
  after: number;
  oldestLoadedId: number;
  nextCursor: string | null;
}

export interface MessageRow {
  message: ChatMessage;
  startsDay: boolean;
  /** False when the message follows closely on one by the same author. */
  startsGroup: boolean;
}

const MAX_GROUP_GAP_MS = 5 * 60_000;

export function createRoomHistory({ items, sequence, nextCursor }: MessagePage): RoomHistory {
  return { messages: items, after: sequence, oldestLoadedId: items[0]?.id ?? 0, nextCursor };
}

export function mergeMessages(history: RoomHistory, incoming: readonly ChatMessage[]): RoomHistory {
  const messagesById = new Map(history.messages.map((message) => [message.id, message]));
  for (const message of incoming) {
    const known = messagesById.get(message.id);
    if (!known || message.sequence > known.sequence) messagesById.set(message.id, message);
  }
  return { ...history, messages: [...messagesById.values()].sort((first, second) => first.id - second.id) };
}

export function applyPolledChanges(history: RoomHistory, { items, sequence }: MessagePage): RoomHistory {
  return { ...mergeMessages(history, items), after: Math.max(history.after, sequence) };
}

export function applyOlderMessages(history: RoomHistory, { items, nextCursor }: MessagePage): RoomHistory {
  const oldestLoadedId = items[0]?.id ?? history.oldestLoadedId;
  return { ...mergeMessages(history, items), oldestLoadedId, nextCursor };
}

/** Advances `after` only across the next sequence. The caller polls if it is still below `frame.sequence`. */
export function applySocketFrame(history: RoomHistory, frame: ApiSchemas['SocketServerFrame']): RoomHistory {
  if (frame.type === 'sync') return history;
  const after = frame.sequence === history.after + 1 ? frame.sequence : history.after;
  return { ...mergeMessages(history, frame.message ? [frame.message] : []), after };
}

export function listMessageRows({ messages, oldestLoadedId }: RoomHistory): MessageRow[] {
  const loadedMessages = messages.filter(({ id }) => id >= oldestLoadedId);
  return loadedMessages.map((message, index) => {
    const previous = loadedMessages[index - 1];
    if (!previous) return { message, startsDay: true, startsGroup: true };
    const startsDay = toIsoDate(new Date(previous.createdAt)) !== toIsoDate(new Date(message.createdAt));
    const gapMs = Date.parse(message.createdAt) - Date.parse(previous.createdAt);
    const startsGroup = startsDay || previous.authorId !== message.authorId || gapMs > MAX_GROUP_GAP_MS;
    return { message, startsDay, startsGroup };
  });
}
