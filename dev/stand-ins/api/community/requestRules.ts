import {
  ApiError,
  type ApiErrorCode,
  type ApiErrorDetails,
  COMMUNITY_TEXT_RULES,
  type CommunityTextKind,
  findLengthViolation,
} from '@leeward/core';

import { type Database, MS_PER_MINUTE } from './database';

const HOURLY_LIMITS = { thread: 5, reply: 30, message: 60, report: 20, block: 60, password: 10, code: 5 };
const LIMIT_WINDOW_MS = 60 * MS_PER_MINUTE;
const DEFAULT_PAGE_SIZE = 20;

export function refuseRequest(code: ApiErrorCode, details: Partial<ApiErrorDetails> = {}): never {
  throw new ApiError({ code, message: `The in-memory API refused the request with ${code}.`, ...details });
}

export function refuseField(field: string, code: string): never {
  refuseRequest('invalid_input', { fieldErrors: [{ field, code, message: `${field} failed ${code}.` }] });
}

/** Returns the normalised text. */
export function parseText(field: string, kind: CommunityTextKind, text: string): string {
  const violation = findLengthViolation(kind, text);
  if (violation) refuseField(field, violation.code);
  return COMMUNITY_TEXT_RULES[kind].normalize(text);
}

export function consumeRateLimit(
  database: Database,
  action: keyof typeof HOURLY_LIMITS,
  subject: string,
): void {
  const key = `${action}/${subject}`;
  const windowStartMs = Date.now() - LIMIT_WINDOW_MS;
  const timesMs = (database.actionTimesMs.get(key) ?? []).filter((timeMs) => timeMs > windowStartMs);
  if (timesMs.length >= HOURLY_LIMITS[action]) {
    refuseRequest('rate_limited', { retryAfterS: Math.ceil((Math.min(...timesMs) - windowStartMs) / 1000) });
  }
  database.actionTimesMs.set(key, [...timesMs, Date.now()]);
}

/** The cursor is the id of the previous page's last record. */
export function getPage<Item extends { id: number }, Reply>(
  records: Item[],
  { cursor, limit = DEFAULT_PAGE_SIZE }: { cursor?: string; limit?: number },
  serialize: (record: Item) => Reply,
): { items: Reply[]; nextCursor: string | null } {
  const startIndex = records.findIndex(({ id }) => String(id) === cursor) + 1;
  const pageRecords = records.slice(startIndex, startIndex + limit);
  const hasNextPage = startIndex + limit < records.length;
  return {
    items: pageRecords.map(serialize),
    nextCursor: hasNextPage ? String(pageRecords.at(-1)?.id) : null,
  };
}
