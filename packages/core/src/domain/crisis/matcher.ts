import { normalizeSpelling, normalizeText } from './normalization';

/**
 * The phrase lists of one language. Phrases match whole words and have this syntax:
 *
 * - `(a|b c)`: one of the alternatives
 * - `[a|b c]`: one of the alternatives, or nothing
 * - `stem*`, `*stem`: any suffix or prefix, for inflection and compounds
 * - `...`: up to `MAX_GAP_WORD_COUNT` arbitrary words of the same clause
 * - `#`: a number
 * - `$`: the end of a clause, a sentence or the text
 */
export interface Lexicon {
  /** Single words that are removed from the text before matching. No phrase may contain one. */
  fillerWords: string[];
  phrasesByKind: Record<string, string[]>;
  /** Harmless phrases that overlap a crisis phrase. Each cancels only the words that it covers. */
  exceptions: string[];
}

// Every quantifier is bounded, which keeps matching linear in the length of the text.
const MAX_GAP_WORD_COUNT = 4;
const MAX_AFFIX_LENGTH = 24;

// A phrase may span punctuation ("I. Want. To. Die."), but an exception does so only at an explicit
// `$`. Otherwise the end of one clause could cancel a crisis phrase in the next.
const PHRASE_SEPARATOR = ' (?:\\. )?';
const EXCEPTION_SEPARATOR = ' ';
/** Not a word, so that no phrase can match across a cancelled exception. */
const EXCEPTION_MASK = '- ';

const WORD_START = '\\b(?=[a-z0-9])';
const PHRASE_TOKEN = /[()[\]|]|[^\s()[\]|]+/gu;
const OPERATOR_PATTERNS = new Map([
  ['(', '(?:'],
  [')', ')'],
  ['[', '(?:'],
  [']', ')?'],
  ['|', '|'],
  ['...', `(?<!\\. )(?:[a-z0-9]{1,40} ){0,${MAX_GAP_WORD_COUNT}}?`],
  ['#', '[0-9]{1,6} '],
  ['$', '\\. '],
]);

function compilePhrase(phrase: string, separatorPattern: string): string {
  const compileWord = (word: string): string =>
    normalizeSpelling(word).replace(/\*/gu, `[a-z0-9]{0,${MAX_AFFIX_LENGTH}}`) + separatorPattern;

  const tokens = phrase.match(PHRASE_TOKEN) ?? [];
  return tokens.map((token) => OPERATOR_PATTERNS.get(token) ?? compileWord(token)).join('');
}

function compilePhrases(phrases: string[], separatorPattern: string): string {
  return `${WORD_START}(?:${phrases.map((phrase) => compilePhrase(phrase, separatorPattern)).join('|')})`;
}

/** Returns a predicate that reports whether a text contains a phrase of `lexicon`. */
export function createMatcher(lexicon: Lexicon): (text: string) => boolean {
  const fillerWords = new Set(lexicon.fillerWords.map(normalizeSpelling));
  const phrasePatterns = Object.values(lexicon.phrasesByKind).map(
    (phrases) => new RegExp(compilePhrases(phrases, PHRASE_SEPARATOR), 'u'),
  );
  const exceptionPattern = new RegExp(compilePhrases(lexicon.exceptions, EXCEPTION_SEPARATOR), 'gu');

  return (text) => {
    const maskedText = normalizeText(text, fillerWords).replace(exceptionPattern, EXCEPTION_MASK);
    return phrasePatterns.some((pattern) => pattern.test(maskedText));
  };
}
