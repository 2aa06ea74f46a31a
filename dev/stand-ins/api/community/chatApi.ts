import type { ApiSchemas, ChatApi, ChatMessage } from '@leeward/core';

import catalog from './catalog.json';
import {
  type Database,
  getLatestSequence,
  listPosts,
  type PostRecord,
  type SendMemberRequest,
  type UserRecord,
} from './database';
import { createPost, omitBlockedPosts, serializePost } from './posts';
import { getPage, refuseRequest } from './requestRules';

function serializeMessage(message: PostRecord): ChatMessage {
  return { ...serializePost(message), roomId: message.parentId, sequence: message.sequence };
}

function checkRoom(roomId: string): void {
  if (!catalog.rooms.en.some(({ id }) => id === roomId)) refuseRequest('not_found');
}

export function createChatApi(database: Database, sendRequest: SendMemberRequest): ChatApi {
  return {
    listMessages: (roomId, { after, ...query }) =>
      sendRequest((user) => {
        checkRoom(roomId);
        const messages = omitBlockedPosts(listPosts(database, 'message', roomId), user);
        const position = { sequence: getLatestSequence(database, 'message', roomId), hasMoreChanges: false };
        if (after !== undefined) {
          const changes = messages.filter(({ sequence }) => sequence > after);
          return { ...position, items: changes.map(serializeMessage), nextCursor: null };
        }
        const { items, nextCursor } = getPage(messages.reverse(), query, serializeMessage);
        return { ...position, items: items.reverse(), nextCursor };
      }),
    createMessage: ({ roomId, ...content }) =>
      sendRequest((author) => {
        checkRoom(roomId);
        return serializeMessage(
          createPost(database, { ...content, kind: 'message', parentId: roomId, author, title: null }),
        );
      }),
    subscribeToRoom: (roomId, { onFrame, onDisconnect }) => {
      /** A frame travels like a reply, so an unavailable connection or a revoked token drops it. */
      async function deliverFrame(
        createFrame: (user: UserRecord) => ApiSchemas['SocketServerFrame'],
      ): Promise<void> {
        const frame = await sendRequest(createFrame).catch(() => null);
        if (!database.postListeners.has(handleChange)) return;
        if (frame) onFrame(frame);
        else onDisconnect();
      }

      function handleChange(post: PostRecord): void {
        if (post.kind !== 'message' || post.parentId !== roomId) return;
        const message = serializeMessage(post);
        void deliverFrame((user) => ({
          type: 'change',
          sequence: message.sequence,
          message: user.blockedUsers.has(post.author) ? null : message,
        }));
      }

      database.postListeners.add(handleChange);
      void deliverFrame(() => ({ type: 'sync', sequence: getLatestSequence(database, 'message', roomId) }));
      return () => void database.postListeners.delete(handleChange);
    },
  };
}
