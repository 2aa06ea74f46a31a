/** Apostrophe variants, the soft hyphen and zero-width characters. */
const IGNORED_CHARACTERS = /['`´‘’ʼ′\u00ad\u200b-\u200d\ufeff]/gu;
const COMBINING_MARKS = /[\u0300-\u036f]/gu;
/** Includes emoji, which end a clause in chat as a full stop does. */
const CLAUSE_PUNCTUATION = /[.!?,;:–—\u{1f300}-\u{1faff}]/u;

/**
 * Maps spelling variants to one form, so "MÖCHTE", "moechte" and "mochte" are equal, as are
 * "kill", "kil" and "killll". The result is only for comparison with other normalised text.
 */
export function normalizeSpelling(text: string): string {
  return text
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/ß/gu, 'ss')
    .replace(/([a-z])\1+/gu, '$1')
    .replace(/([aou])e/gu, '$1');
}

/**
 * Normalises spelling, removes `fillerWords` and returns tokens that each end with one space. The
 * token "." stands for the end of a clause, of a sentence or of `text`.
 */
export function normalizeText(text: string, fillerWords: ReadonlySet<string>): string {
  return `${normalizeSpelling(text)}.`
    .replace(/[a-z0-9]+/gu, (word) => (fillerWords.has(word) ? '' : word))
    .replace(/[^a-z0-9]+/gu, (separator) => (CLAUSE_PUNCTUATION.test(separator) ? ' . ' : ' '));
}
