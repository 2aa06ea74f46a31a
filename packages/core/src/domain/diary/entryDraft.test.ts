import { afterEach, expect, test, vi } from 'vitest';

import { buildEntry } from '../../testing/diaryFixtures';

import { EMPTY_ENTRY_DRAFT, parseEntryDraft, reviseEntry } from './entryDraft';

const draft = { ...EMPTY_ENTRY_DRAFT, anxietyLevel: 0 };
const now = new Date('2027-01-08T23:30:00Z');

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['America/Los_Angeles', '2027-01-08'],
  ['Europe/Berlin', '2027-01-09'],
])('a draft without a date takes the local date in %s', (timeZone, expectedDate) => {
  vi.stubEnv('TZ', timeZone);
  expect(parseEntryDraft(draft, now)?.date).toBe(expectedDate);
});

test('a draft without a level is invalid', () => {
  expect(parseEntryDraft(EMPTY_ENTRY_DRAFT, now)).toBeNull();
});

test('a note is trimmed and its line endings are normalised', () => {
  expect(parseEntryDraft({ ...draft, note: ' one\r\ntwo\n' }, now)?.note).toBe('one\ntwo');
});

test('a note may have 1000 characters but not 1001', () => {
  expect(parseEntryDraft({ ...draft, note: 'x'.repeat(1000) }, now)).not.toBeNull();
  expect(parseEntryDraft({ ...draft, note: 'x'.repeat(1001) }, now)).toBeNull();
});

test('a revision is newer than the entry even after the clock was set back', () => {
  const entry = buildEntry('2027-01-08');
  expect(reviseEntry(entry, {}, new Date(0)).updatedAt).toBeGreaterThan(entry.updatedAt);
});
