import { isMuteActive, type Post, type PostTarget } from '@leeward/core';

import {
  type Database,
  insertPost,
  listPosts,
  type NewPost,
  type PostRecord,
  publishChange,
  type ReportRecord,
  type UserRecord,
} from './database';
import { consumeRateLimit, parseText, refuseRequest } from './requestRules';

export function getPost(database: Database, { targetType, targetId }: PostTarget): PostRecord {
  return listPosts(database, targetType).find(({ id }) => id === targetId) ?? refuseRequest('not_found');
}

export function omitBlockedPosts(posts: PostRecord[], reader: UserRecord): PostRecord[] {
  return posts.filter(({ author }) => !reader.blockedUsers.has(author));
}

export function serializePost({
  id,
  createdAt,
  visibility,
  author,
  body,
}: PostRecord): Post & { body: string | null } {
  if (visibility !== 'visible') {
    return {
      id,
      createdAt,
      hidden: true,
      authorId: null,
      authorName: null,
      authorIsModerator: null,
      body: null,
    };
  }
  return {
    id,
    createdAt,
    hidden: false,
    authorId: author.userId,
    authorName: author.displayName,
    authorIsModerator: author.role === 'moderator',
    body,
  };
}

export function createPost(database: Database, request: NewPost): PostRecord {
  const { kind, parentId, author, idempotencyKey } = request;
  const title = request.title === null ? null : parseText('title', 'title', request.title);
  const body = parseText('body', kind, request.body);
  const firstAttempt = listPosts(database, kind, parentId)
    .filter((post) => post.author === author && post.title === title && post.body === body)
    .find((post) => idempotencyKey !== undefined && post.idempotencyKey === idempotencyKey);
  if (firstAttempt) return firstAttempt;

  if (!author.profileComplete) refuseRequest('profile_incomplete');
  if (isMuteActive(author.mutedUntil, Date.now())) refuseRequest('muted', { mutedUntil: author.mutedUntil });
  consumeRateLimit(database, kind, author.userId);
  return insertPost(database, { ...request, title, body });
}

export function listOpenReports(post: PostRecord): ReportRecord[] {
  return post.reports.filter(({ status }) => status === 'open');
}

export function closeReports(post: PostRecord, status: 'actioned' | 'dismissed'): void {
  for (const report of listOpenReports(post)) report.status = status;
}

export function removePost(database: Database, post: PostRecord, visibility: 'hidden' | 'deleted'): void {
  post.visibility = visibility;
  post.pinned = false;
  closeReports(post, 'actioned');
  publishChange(database, post);
}
