import { ENGLISH_LEXICON } from './english';
import { GERMAN_LEXICON } from './german';
import { createMatcher } from './matcher';

/** Created on first use, so that compiling the patterns does not delay app start-up. */
let matchers: ReturnType<typeof createMatcher>[] | undefined;

/**
 * Reports whether `text` contains English or German wording that suggests suicidal thoughts or
 * self-harm. Both languages apply to every text, whatever the app's locale.
 *
 * This is pattern matching, not a risk assessment. Use the result only to offer crisis resources to
 * the author, never to block or report a post. Explicit terms match even when negated ("not
 * suicidal"), because a false positive costs far less than a false negative.
 */
export function containsCrisisLanguage(text: string): boolean {
  matchers ??= [ENGLISH_LEXICON, GERMAN_LEXICON].map(createMatcher);
  return matchers.some((matchesLexicon) => matchesLexicon(text));
}
