import { REPORT_REASONS } from '@leeward/core';

import community from '../../../demo/community.json';
import logins from '../../../demo/logins.json';

import {
  allocateId,
  type Database,
  getTimestamp,
  insertPost,
  insertUser,
  MINUTES_PER_DAY,
  type PostRecord,
  type UserRecord,
} from './database';

interface DemoPost {
  author: string;
  minutesAgo: number;
  body: string;
  reports: { reporter: string; reason: string }[];
}

function insertDemoUser(database: Database, login: (typeof logins)[number]): UserRecord {
  return insertUser(database, {
    email: login.email,
    password: login.password,
    displayName: login.displayName,
    profileComplete: true,
    role: login.role === 'moderator' ? 'moderator' : 'member',
    mutedUntil: login.mutedDays > 0 ? getTimestamp(login.mutedDays * MINUTES_PER_DAY) : null,
  });
}

export function loadDemoData(database: Database): void {
  const usersByKey = new Map(logins.map((login) => [login.key, insertDemoUser(database, login)]));

  function getDemoUser(key: string): UserRecord {
    const user = usersByKey.get(key);
    if (!user) throw new Error(`logins.json has no login with key "${key}".`);
    return user;
  }

  function convertPost(
    post: DemoPost,
  ): Pick<PostRecord, 'author' | 'title' | 'body' | 'createdAt' | 'reports'> {
    const createdAt = getTimestamp(-post.minutesAgo);
    return {
      author: getDemoUser(post.author),
      title: null,
      body: post.body,
      createdAt,
      reports: post.reports.map((report) => ({
        id: allocateId(database),
        reporter: getDemoUser(report.reporter),
        reason: REPORT_REASONS.find((reason) => reason === report.reason) ?? 'other',
        status: 'open',
        createdAt,
      })),
    };
  }

  for (const { categoryId, title, pinned, replies, ...post } of community.threads) {
    const thread = insertPost(database, {
      ...convertPost(post),
      kind: 'thread',
      parentId: categoryId,
      title,
      pinned,
    });
    for (const reply of replies) {
      insertPost(database, { ...convertPost(reply), kind: 'reply', parentId: String(thread.id) });
    }
  }
  for (const message of community.messages) {
    insertPost(database, { ...convertPost(message), kind: 'message', parentId: message.roomId });
  }
}
