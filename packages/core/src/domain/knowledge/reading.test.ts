import { expect, test } from 'vitest';

import { buildChapter } from '../content/testing/samples';
import { EMPTY_PROGRESS, markChapterRead } from '../progress';

import {
  estimateReadingMinutes,
  findFirstUnreadChapter,
  findNextChapter,
  getReadingFraction,
  groupChapters,
} from './reading';

const chapters = [
  buildChapter({ id: 'third', group: 'attack', order: 1 }),
  buildChapter({ id: 'second', order: 3 }),
  buildChapter({ id: 'first', order: 2 }),
];

function buildProgress(...chapterIds: string[]) {
  return chapterIds.reduce((progress, id) => markChapterRead(progress, id, 0), EMPTY_PROGRESS);
}

test('groups chapters in reading order and leaves out empty groups', () => {
  expect(groupChapters(chapters)).toMatchObject([
    { group: 'causes', chapters: [{ id: 'first' }, { id: 'second' }] },
    { group: 'attack', chapters: [{ id: 'third' }] },
  ]);
});

test('suggests the first unread chapter', () => {
  expect(findFirstUnreadChapter(chapters, buildProgress('first', 'third', 'removed'))?.id).toBe('second');
});

test('suggests nothing when every chapter is read', () => {
  expect(findFirstUnreadChapter(chapters, buildProgress('first', 'second', 'third'))).toBeUndefined();
});

test('the next chapter may be in the next group', () => {
  expect(findNextChapter(chapters, 'second')?.id).toBe('third');
});

test('the last chapter has no next chapter', () => {
  expect(findNextChapter(chapters, 'third')).toBeUndefined();
});

test.each([
  [5, 1],
  [720, 4],
])('%i words take %i minutes', (wordCount, expected) => {
  expect(estimateReadingMinutes(buildChapter({ bodyMarkdown: 'word '.repeat(wordCount) }))).toBe(expected);
});

test.each([
  ['before the article is measured', 0, 0, 0],
  ['half way', 600, 2000, 0.5],
  ['when pulled beyond the top', -50, 2000, 0],
  ['beyond the last line', 1500, 2000, 1],
  ['when the article fits on one screen', 0, 500, 1],
])('reading fraction %s', (_, scrollOffset, articleBottom, expected) => {
  expect(getReadingFraction({ scrollOffset, viewportHeight: 800, articleBottom })).toBe(expected);
});
