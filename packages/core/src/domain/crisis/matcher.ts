import { createWordReplacements, normalizeSpelling, normalizeText } from './normalization';

/**
 * Wording that is harmless alone. The set matches when two different signals occur, in either order
 * and without overlap, at most `maxDistance` apart.
 */
export interface SignalSet {
  phrasesBySignal: Record<string, string[]>;
  /** Phrases that explain a nearby pair of this set, such as a holiday. They affect no other rule. */
  harmlessContexts?: string[];
  /** In normalised characters. Signals made of common words need less than the default. */
  maxDistance?: number;
}

/** The rules for one kind of crisis language. */
export interface RuleSet {
  /** Each phrase is sufficient for a match. */
  phrases: string[];
  signalSets?: SignalSet[];
}

/**
 * The phrase lists of one language. Phrases match whole words and have this syntax:
 *
 * - `(a|b c)`: one of the alternatives
 * - `[a|b c]`: one of the alternatives, or nothing
 * - `stem*`, `*stem`: any suffix or prefix, for inflection and compounds
 * - `...`: up to `MAX_GAP_WORD_COUNT` arbitrary words of the same clause
 * - `>>`: up to `MAX_WIDE_GAP_TOKEN_COUNT` arbitrary words or clause ends
 * - `#`: a number
 * - `^`: the start of a clause, a sentence or the text
 * - `$`: the end of a clause, a sentence or the text
 */
export interface Lexicon {
  /** Single words that are removed from the text before matching. No phrase may contain one. */
  fillerWords: string[];
  /** Words that also match with one inner letter omitted or transposed with the next. */
  typoTolerantWords: string[];
  rulesByKind: Record<string, RuleSet>;
  /** Harmless phrases that overlap a crisis phrase. Each cancels only the words that it covers. */
  exceptions: string[];
}

type TextMatcher = (text: string) => boolean;

// Every gap and affix is bounded, and so is a separator in normalised text. This keeps matching
// linear in the length of the text.
const MAX_GAP_WORD_COUNT = 4;
const MAX_WIDE_GAP_TOKEN_COUNT = 7;
const MAX_AFFIX_LENGTH = 24;

/** In normalised characters. Keeps unrelated paragraphs of a long post from forming a match. */
const DEFAULT_MAX_SIGNAL_DISTANCE = 160;
/** How many normalised characters around a signal pair are searched for `harmlessContexts`. */
const MAX_CONTEXT_DISTANCE = 60;

// A phrase may span punctuation ("I. Want. To. Die."), but an exception does so only at an explicit
// `$`. Otherwise the end of one clause could cancel a crisis phrase in the next.
const PHRASE_SEPARATOR = '[ .]+';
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
  ['>>', `(?:[a-z0-9.]{1,40} ){0,${MAX_WIDE_GAP_TOKEN_COUNT}}?`],
  ['#', '[0-9]{1,6} '],
  ['^', '(?<![a-z0-9-] )'],
  ['$', '\\. '],
]);

function compilePhrase(phrase: string, separatorPattern: string): string {
  const compileWord = (word: string): string =>
    word.replace(/\*/gu, `[a-z0-9]{0,${MAX_AFFIX_LENGTH}}`) + separatorPattern;

  const tokens = normalizeSpelling(phrase).match(PHRASE_TOKEN) ?? [];
  return tokens.map((token) => OPERATOR_PATTERNS.get(token) ?? compileWord(token)).join('');
}

function compilePhrases(phrases: string[], separatorPattern: string): string {
  return `${WORD_START}(?:${phrases.map((phrase) => compilePhrase(phrase, separatorPattern)).join('|')})`;
}

function createPhraseMatcher(phrases: string[]): TextMatcher {
  const pattern = new RegExp(compilePhrases(phrases, PHRASE_SEPARATOR), 'u');
  return (text) => phrases.length > 0 && pattern.test(text);
}

function createSignalMatcher(signalSet: SignalSet): TextMatcher {
  const { phrasesBySignal, harmlessContexts = [], maxDistance = DEFAULT_MAX_SIGNAL_DISTANCE } = signalSet;
  // One capture group per signal, so the index of the defined group identifies the signal.
  const groups = Object.values(phrasesBySignal).map(
    (phrases) => `(${compilePhrases(phrases, PHRASE_SEPARATOR)})`,
  );
  const pattern = new RegExp(groups.join('|'), 'gu');
  const hasHarmlessContext = createPhraseMatcher(harmlessContexts);

  return (text) => {
    const occurrences = Array.from(text.matchAll(pattern), (match) => ({
      signalIndex: match.slice(1).findIndex(Boolean),
      startIndex: match.index,
      endIndex: match.index + match[0].length,
    }));

    return occurrences.some((first, index) => {
      const second = occurrences[index + 1];
      if (second === undefined || second.signalIndex === first.signalIndex) return false;
      if (second.startIndex - first.endIndex > maxDistance) return false;
      const contextStartIndex = Math.max(0, first.startIndex - MAX_CONTEXT_DISTANCE);
      return !hasHarmlessContext(text.slice(contextStartIndex, second.endIndex + MAX_CONTEXT_DISTANCE));
    });
  };
}

function createRuleMatchers({ phrases, signalSets = [] }: RuleSet): TextMatcher[] {
  return [createPhraseMatcher(phrases), ...signalSets.map(createSignalMatcher)];
}

/** Returns a predicate that reports whether a text matches a phrase or a signal set of `lexicon`. */
export function createMatcher(lexicon: Lexicon): TextMatcher {
  const wordReplacements = createWordReplacements(lexicon.fillerWords, lexicon.typoTolerantWords);
  const ruleMatchers = Object.values(lexicon.rulesByKind).flatMap(createRuleMatchers);
  const exceptionPattern = new RegExp(compilePhrases(lexicon.exceptions, EXCEPTION_SEPARATOR), 'gu');

  return (text) => {
    const maskedText = normalizeText(text, wordReplacements).replace(exceptionPattern, EXCEPTION_MASK);
    return ruleMatchers.some((matchesRule) => matchesRule(maskedText));
  };
}
