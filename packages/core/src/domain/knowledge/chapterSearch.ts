import type { Chapter } from '../content';

import { listPlainTextLines } from './plainText';

export const MAX_SEARCH_QUERY_LENGTH = 80;

const EXCERPT_LENGTH = { before: 40, after: 80 };

const QUERY_TERM = /[\p{L}\p{N}]+(?:['’]\p{L}+)?/gu;
const SPELLING_UNIT = /ae|oe|ue|ss|./gu;

/** What each spelling in a query matches, so that "Übung", "Uebung" and "Ubung" find the same text. */
const SPELLING_PATTERNS: Partial<Record<string, string>> = {
  a: '[aä]',
  o: '[oö]',
  u: '[uü]',
  e: '[eé]',
  ae: '(?:ae|ä)',
  oe: '(?:oe|ö)',
  ue: '(?:ue|ü)',
  ss: '(?:ss|ß)',
  ß: '(?:ss|ß)',
  "'": "['’]",
  '’': "['’]",
};

/** `\b` would treat an umlaut as a word boundary. */
const WORD_START = '(?<![a-zäöüß])';

export interface SearchExcerpt {
  before: string;
  match: string;
  after: string;
}

export interface ChapterSearchResult {
  chapter: Chapter;
  excerpt: SearchExcerpt;
}

/** A term holds only letters, digits and an apostrophe, so it needs no escaping. */
function createTermPattern(term: string): string {
  return term.replace(SPELLING_UNIT, (unit) => SPELLING_PATTERNS[unit] ?? unit);
}

function createExcerpt({ 0: match, index, input }: RegExpExecArray): SearchExcerpt {
  const before = input.slice(0, index);
  const after = input.slice(index + match.length);
  return {
    before:
      before.length > EXCERPT_LENGTH.before
        ? before.slice(-EXCERPT_LENGTH.before).replace(/^\S*/, '…')
        : before,
    match,
    after:
      after.length > EXCERPT_LENGTH.after ? after.slice(0, EXCERPT_LENGTH.after).replace(/\S*$/, '…') : after,
  };
}

/**
 * Finds the chapters that contain every word of `query`, also inside compounds. Title matches come first,
 * then the chapters with the most matching lines.
 */
export function searchChapters(chapters: readonly Chapter[], query: string): ChapterSearchResult[] {
  const terms = query.normalize('NFC').toLowerCase().match(QUERY_TERM)?.map(createTermPattern);
  if (!terms) return [];
  const termPatterns = terms.map((term) => new RegExp(term, 'i'));
  const phrasePattern = new RegExp(WORD_START + terms.join('[\\s-]*'), 'i');

  return chapters
    .map((chapter) => ({ chapter, lines: [chapter.summary, ...listPlainTextLines(chapter.bodyMarkdown)] }))
    .filter(({ chapter, lines }) =>
      termPatterns.every((pattern) => [chapter.title, ...lines].some((line) => pattern.test(line))),
    )
    .map(({ chapter, lines }) => ({
      chapter,
      isTitleMatch: termPatterns.every((pattern) => pattern.test(chapter.title)),
      matches: [phrasePattern, ...termPatterns]
        .flatMap((pattern) => lines.map((line) => pattern.exec(line)))
        .filter((match) => match !== null),
    }))
    .sort(
      (first, second) =>
        Number(second.isTitleMatch) - Number(first.isTitleMatch) ||
        second.matches.length - first.matches.length,
    )
    .map(({ chapter, matches: [bestMatch] }) => ({
      chapter,
      excerpt: bestMatch ? createExcerpt(bestMatch) : { before: chapter.summary, match: '', after: '' },
    }));
}
