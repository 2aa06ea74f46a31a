import type { ApiSchemas, PostKind, Profile } from '@leeward/core';

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;

export interface UserRecord extends Omit<Profile, 'hasPassword'> {
  password: string | null;
  blockedUsers: Set<UserRecord>;
}

export interface ReportRecord extends Pick<ApiSchemas['Report'], 'reason' | 'status' | 'createdAt'> {
  id: number;
  reporter: UserRecord;
}

/** A thread, a reply or a message. */
export interface PostRecord {
  id: number;
  kind: PostKind;
  /** The id of the category, thread or room that holds the post. */
  parentId: string;
  author: UserRecord;
  title: string | null;
  body: string;
  createdAt: string;
  visibility: 'visible' | 'autoHidden' | 'hidden' | 'deleted';
  pinned: boolean;
  /** Orders the changes within the parent. */
  sequence: number;
  reports: ReportRecord[];
  idempotencyKey?: string;
}

export type NewPost = Pick<PostRecord, 'kind' | 'parentId' | 'author' | 'title' | 'body' | 'idempotencyKey'>;

export interface Database {
  lastId: number;
  users: Set<UserRecord>;
  usersByToken: Map<string, UserRecord>;
  codesByEmail: Map<string, { expiresAt: string; attemptCount: number }>;
  posts: PostRecord[];
  /** The times of recent actions, by rate limit and subject. */
  actionTimesMs: Map<string, number[]>;
  postListeners: Set<(post: PostRecord) => void>;
}

/** Runs `handleRequest` for the token's user, over the shared connection. */
export type SendMemberRequest = <Reply>(handleRequest: (user: UserRecord) => Reply) => Promise<Reply>;

export function createDatabase(): Database {
  return {
    lastId: 0,
    users: new Set(),
    usersByToken: new Map(),
    codesByEmail: new Map(),
    posts: [],
    actionTimesMs: new Map(),
    postListeners: new Set(),
  };
}

export function allocateId(database: Database): number {
  database.lastId += 1;
  return database.lastId;
}

export function getTimestamp(offsetMinutes = 0): string {
  return new Date(Date.now() + offsetMinutes * MS_PER_MINUTE).toISOString();
}

export function insertUser(database: Database, fields: Partial<UserRecord> & { email: string }): UserRecord {
  const user: UserRecord = {
    userId: `user-${allocateId(database)}`,
    displayName: '',
    profileComplete: false,
    role: 'member',
    mutedUntil: null,
    createdAt: getTimestamp(),
    password: null,
    blockedUsers: new Set(),
    ...fields,
  };
  database.users.add(user);
  return user;
}

export function listPosts(database: Database, kind: PostKind, parentId?: string): PostRecord[] {
  return database.posts.filter((post) => post.kind === kind && (!parentId || post.parentId === parentId));
}

export function getLatestSequence(database: Database, kind: PostKind, parentId: string): number {
  return Math.max(0, ...listPosts(database, kind, parentId).map(({ sequence }) => sequence));
}

export function publishChange(database: Database, post: PostRecord): void {
  post.sequence = getLatestSequence(database, post.kind, post.parentId) + 1;
  database.postListeners.forEach((listener) => listener(post));
}

export function insertPost(database: Database, fields: NewPost & Partial<PostRecord>): PostRecord {
  const post: PostRecord = {
    id: allocateId(database),
    createdAt: getTimestamp(),
    visibility: 'visible',
    pinned: false,
    sequence: 0,
    reports: [],
    ...fields,
  };
  database.posts.push(post);
  publishChange(database, post);
  return post;
}
