import {
  type ForumApi,
  type Thread,
  THREAD_EXCERPT_LENGTH,
  type ThreadReply,
  type ThreadSummary,
} from '@leeward/core';

import catalog from './catalog.json';
import {
  type Database,
  listPosts,
  type PostRecord,
  type SendMemberRequest,
  type UserRecord,
} from './database';
import { createPost, getPost, omitBlockedPosts, serializePost } from './posts';
import { getPage, refuseField, refuseRequest } from './requestRules';

function serializeThread(database: Database, thread: PostRecord): Thread {
  const post = serializePost(thread);
  const replies = listPosts(database, 'reply', String(thread.id));
  return {
    ...post,
    categoryId: thread.parentId,
    title: post.hidden ? null : thread.title,
    pinned: thread.pinned,
    replyCount: replies.length,
    lastReplyAt: (replies.at(-1) ?? thread).createdAt,
  };
}

function summarizeThread({ body, ...thread }: Thread): ThreadSummary {
  return { ...thread, excerpt: body && Array.from(body).slice(0, THREAD_EXCERPT_LENGTH).join('') };
}

function serializeReply(reply: PostRecord): ThreadReply {
  return { ...serializePost(reply), threadId: Number(reply.parentId) };
}

function compareThreads(first: Thread, second: Thread): number {
  return (
    Number(second.pinned) - Number(first.pinned) ||
    second.lastReplyAt.localeCompare(first.lastReplyAt) ||
    second.id - first.id
  );
}

function getThread(database: Database, reader: UserRecord, threadId: number): PostRecord {
  const thread = getPost(database, { targetType: 'thread', targetId: threadId });
  return reader.blockedUsers.has(thread.author) ? refuseRequest('not_found') : thread;
}

export function createForumApi(database: Database, sendRequest: SendMemberRequest): ForumApi {
  return {
    listThreads: (query) =>
      sendRequest((user) => {
        const threads = omitBlockedPosts(listPosts(database, 'thread', query.categoryId), user)
          .map((thread) => serializeThread(database, thread))
          .sort(compareThreads);
        return getPage(threads, query, summarizeThread);
      }),
    getThread: (threadId) =>
      sendRequest((user) => serializeThread(database, getThread(database, user, threadId))),
    createThread: ({ categoryId, ...content }) =>
      sendRequest((author) => {
        if (!catalog.categories.en.some(({ id }) => id === categoryId)) refuseField('categoryId', 'invalid');
        const thread = createPost(database, { ...content, kind: 'thread', parentId: categoryId, author });
        return serializeThread(database, thread);
      }),
    listReplies: (threadId, query) =>
      sendRequest((user) => {
        const replies = listPosts(database, 'reply', String(getThread(database, user, threadId).id));
        return getPage(omitBlockedPosts(replies, user), query, serializeReply);
      }),
    createReply: (threadId, content) =>
      sendRequest((author) => {
        if (getThread(database, author, threadId).visibility !== 'visible') refuseRequest('post_removed');
        const parentId = String(threadId);
        return serializeReply(
          createPost(database, { ...content, kind: 'reply', parentId, author, title: null }),
        );
      }),
  };
}
