import fc from 'fast-check';
import { expect, test } from 'vitest';

import { buildChapter } from '../content/testing/samples';

import { searchChapters } from './chapterSearch';

function findExcerpt(bodyMarkdown: string, query: string) {
  return searchChapters([buildChapter({ bodyMarkdown })], query)[0]?.excerpt;
}

test.each([
  ['übung', 'Übung'],
  ['ÜBUNG', 'Übung'],
  ['uebung', 'Übung'],
  ['ubung', 'Übung'],
  ['u\u0308bung', 'Übung'],
  ['fuesse', 'Füße'],
  ['FÜSSE', 'Füße'],
  ['  racing \t heart ', 'racing heart'],
  ['out breath', 'out-breath'],
  ['Panik Attacke', 'Panikattacke'],
  ["can't", 'can’t'],
  ['cafe', 'Café'],
  ['queue', 'queue'],
])('the query %j matches %j', (query, expected) => {
  expect(findExcerpt(`Before ${expected} after.`, query)).toEqual({
    before: 'Before ',
    match: expected,
    after: ' after.',
  });
});

test('matches inside a compound', () => {
  expect(findExcerpt('Eine Panikattacke', 'attacke')?.before).toBe('Eine Panik');
});

test('prefers a match at the start of a word for the excerpt', () => {
  expect(findExcerpt('Walk instead.\n\nDrink tea.', 'tea')?.before).toBe('Drink ');
});

test('requires every word of the query', () => {
  expect(findExcerpt('Coffee and sleep.', 'coffee alcohol')).toBeUndefined();
});

test('finds words that are in different paragraphs', () => {
  expect(findExcerpt('Coffee.\n\nSleep.', 'sleep coffee')?.match).toBe('Sleep');
});

test.each(['', '   ', '.*', '('])('the query %j has no words and finds nothing', (query) => {
  expect(findExcerpt('Any (text).', query)).toBeUndefined();
});

test('an excerpt has no Markdown syntax', () => {
  expect(findExcerpt('1. **A sensation.** You notice it.', 'notice')?.before).toBe('A sensation. You ');
});

test('does not search image paths', () => {
  expect(findExcerpt('![A loop](media/loop.webp)', 'webp')).toBeUndefined();
});

test('shortens a long paragraph at word boundaries', () => {
  const filler = 'filler '.repeat(30);

  expect(findExcerpt(`${filler}heart ${filler}`, 'heart')).toEqual({
    before: expect.stringMatching(/^… (filler )+$/),
    match: 'heart',
    after: expect.stringMatching(/^( filler)+ …$/),
  });
});

test('shows the summary when only the title matches', () => {
  expect(findExcerpt('A body.', 'title')).toEqual({ before: 'A summary.', match: '', after: '' });
});

test('ranks a title match first, then by the number of matching lines', () => {
  const chapters = [
    buildChapter({ id: 'once', bodyMarkdown: 'Sleep.' }),
    buildChapter({ id: 'twice', bodyMarkdown: 'Sleep.\n\nMore sleep.' }),
    buildChapter({ id: 'title', title: 'Sleep' }),
  ];

  expect(searchChapters(chapters, 'sleep').map(({ chapter }) => chapter.id)).toEqual([
    'title',
    'twice',
    'once',
  ]);
});

test('accepts any query', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      expect(() => findExcerpt('Any text.', query)).not.toThrow();
    }),
  );
});
