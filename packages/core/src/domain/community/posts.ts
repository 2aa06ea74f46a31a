import { reportReasonValues } from '../../api/generated/schema';
import type { ApiSchemas } from '../../api/schemas';

export type Thread = ApiSchemas['Thread'];
export type ThreadSummary = ApiSchemas['ThreadSummary'];
export type ThreadReply = ApiSchemas['Reply'];
export type ChatMessage = ApiSchemas['Message'];
export type QueueItem = ApiSchemas['QueueItem'];
export type PostKind = ApiSchemas['TargetType'];
export type PostTarget = ApiSchemas['TargetRequest'];
export type ReportReason = ApiSchemas['ReportReason'];

/** The fields that threads, replies and messages share. */
export type Post = Pick<Thread, keyof ThreadSummary & keyof ThreadReply>;

export const REPORT_REASONS = reportReasonValues;

export const THREAD_EXCERPT_LENGTH = 200;

/** Returns what a list knows of a thread, for display while its full text is unavailable. */
export function createThreadPreview({ excerpt, ...summary }: ThreadSummary): Thread {
  const isTruncated = excerpt !== null && Array.from(excerpt).length >= THREAD_EXCERPT_LENGTH;
  return { ...summary, body: isTruncated ? `${excerpt}…` : excerpt };
}

/** Limits blank lines to one in a row, so that a post of line breaks cannot fill a room or the queue. */
export function collapseBlankLines(body: string | null): string {
  return (body ?? '').replace(/\n\s*\n/g, '\n\n');
}

/** Joins pages. A post that moved between two requests keeps its first position and its latest content. */
export function flattenPostPages<Item extends Post>(pages: readonly { items: Item[] }[] = []): Item[] {
  return [...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values()];
}

export type PostAge = { unit: 'minutes' | 'hours' | 'days'; count: number } | 'justNow' | 'overAWeek';

export function getPostAge(createdAt: string, nowMs: number): PostAge {
  const minutes = Math.floor((nowMs - Date.parse(createdAt)) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return 'justNow';
  if (hours < 1) return { unit: 'minutes', count: minutes };
  if (days < 1) return { unit: 'hours', count: hours };
  return days <= 7 ? { unit: 'days', count: days } : 'overAWeek';
}
