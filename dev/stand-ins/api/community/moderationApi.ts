import {
  type ApiSchemas,
  type ModerationApi,
  parseMuteDays,
  type QueueItem,
  REPORT_REASONS,
} from '@leeward/core';

import {
  allocateId,
  type Database,
  getTimestamp,
  MINUTES_PER_DAY,
  type PostRecord,
  type SendMemberRequest,
  type UserRecord,
} from './database';
import { closeReports, getPost, listOpenReports, removePost } from './posts';
import { consumeRateLimit, getPage, refuseField, refuseRequest } from './requestRules';

const AUTO_HIDE_REPORT_COUNT = 3;

function createReport(
  database: Database,
  reporter: UserRecord,
  request: ApiSchemas['CreateReportRequest'],
): ApiSchemas['Report'] {
  const post = getPost(database, request);
  if (!reporter.profileComplete) refuseRequest('profile_incomplete');
  if (post.author === reporter) refuseRequest('forbidden');

  let report = post.reports.find((candidate) => candidate.reporter === reporter);
  if (!report) {
    if (post.visibility !== 'visible') refuseRequest('post_removed');
    consumeRateLimit(database, 'report', reporter.userId);
    report = {
      id: allocateId(database),
      reporter,
      reason: request.reason,
      status: 'open',
      createdAt: getTimestamp(),
    };
    post.reports.push(report);
    if (post.kind === 'thread' && listOpenReports(post).length >= AUTO_HIDE_REPORT_COUNT) {
      post.visibility = 'autoHidden';
    }
  }
  const { id, reason, status, createdAt } = report;
  return { ...request, id, reason, status, createdAt, reporterId: reporter.userId };
}

function serializeQueueItem(post: PostRecord): QueueItem {
  const reports = listOpenReports(post);
  return {
    targetType: post.kind,
    targetId: post.id,
    threadId: post.kind === 'reply' ? Number(post.parentId) : null,
    roomId: post.kind === 'message' ? post.parentId : null,
    title: post.title,
    body: post.body,
    authorId: post.author.userId,
    authorName: post.author.displayName,
    authorMutedUntil: post.author.mutedUntil,
    hidden: post.visibility === 'autoHidden',
    createdAt: post.createdAt,
    firstReportedAt: (reports[0] ?? post).createdAt,
    reportCount: reports.length,
    reasons: REPORT_REASONS.map((reason) => ({
      reason,
      count: reports.filter((report) => report.reason === reason).length,
    })).filter(({ count }) => count > 0),
  };
}

function compareQueueItems(first: QueueItem, second: QueueItem): number {
  const getPriority = ({ reasons }: QueueItem): number =>
    Number(reasons.some(({ reason }) => reason === 'harm'));
  return (
    getPriority(second) - getPriority(first) || first.firstReportedAt.localeCompare(second.firstReportedAt)
  );
}

function listReportedPosts(database: Database): PostRecord[] {
  return database.posts
    .filter((post) => listOpenReports(post).length > 0)
    .sort((first, second) => compareQueueItems(serializeQueueItem(first), serializeQueueItem(second)));
}

function muteAuthor(database: Database, request: ApiSchemas['MuteAuthorRequest']): ApiSchemas['Mute'] {
  if (parseMuteDays(String(request.days)) === null) refuseField('days', 'invalid');
  const post = getPost(database, request);
  const { author } = post;
  const requestedEnd = getTimestamp(request.days * MINUTES_PER_DAY);
  if (author.mutedUntil === null || author.mutedUntil < requestedEnd) author.mutedUntil = requestedEnd;
  removePost(database, post, 'hidden');
  return { mutedUntil: author.mutedUntil };
}

export function createModerationApi(database: Database, sendRequest: SendMemberRequest): ModerationApi {
  const sendModeratorRequest: SendMemberRequest = (handleRequest) =>
    sendRequest((user) => (user.role === 'moderator' ? handleRequest(user) : refuseRequest('forbidden')));

  return {
    deletePost: (target) =>
      sendRequest((user) => {
        const post = getPost(database, target);
        if (post.author !== user) refuseRequest('forbidden');
        removePost(database, post, 'deleted');
      }),
    createReport: (request) => sendRequest((user) => createReport(database, user, request)),
    listQueue: (query) =>
      sendModeratorRequest(() => getPage(listReportedPosts(database), query, serializeQueueItem)),
    hidePost: (target) =>
      sendModeratorRequest(() => removePost(database, getPost(database, target), 'hidden')),
    dismissReports: (target) =>
      sendModeratorRequest(() => {
        const post = getPost(database, target);
        closeReports(post, 'dismissed');
        if (post.visibility === 'autoHidden') post.visibility = 'visible';
      }),
    muteAuthor: (request) => sendModeratorRequest(() => muteAuthor(database, request)),
    pinThread: ({ threadId, pinned }) =>
      sendModeratorRequest(() => {
        const thread = getPost(database, { targetType: 'thread', targetId: threadId });
        if (pinned && thread.visibility !== 'visible') refuseRequest('post_removed');
        thread.pinned = pinned;
      }),
  };
}
