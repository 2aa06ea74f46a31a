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

/** Never omits the first or last letter of `word`, because that often gives another real word. */
function listTypos(word: string): string[] {
  const typos: string[] = [];
  for (let index = 1; index < word.length - 1; index += 1) {
    const prefix = word.slice(0, index);
    typos.push(prefix + word.slice(index + 1));
    typos.push(prefix + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2));
  }
  return typos.map(normalizeSpelling);
}

/** Maps each of `fillerWords` to the empty string, and each typo of `typoTolerantWords` to its word. */
export function createWordReplacements(
  fillerWords: string[],
  typoTolerantWords: string[],
): ReadonlyMap<string, string> {
  const replacements = new Map<string, string>();
  for (const word of typoTolerantWords.map(normalizeSpelling)) {
    for (const typo of listTypos(word)) replacements.set(typo, word);
  }
  for (const word of fillerWords) replacements.set(normalizeSpelling(word), '');
  return replacements;
}

/**
 * Normalises spelling, applies `wordReplacements` and returns tokens that each end with one space.
 * The token "." stands for the end of a clause, of a sentence or of `text`.
 */
export function normalizeText(text: string, wordReplacements: ReadonlyMap<string, string>): string {
  return `${normalizeSpelling(text)}.`
    .replace(/[a-z0-9]+/gu, (word) => wordReplacements.get(word) ?? word)
    .replace(/[^a-z0-9]+/gu, (separator) => (CLAUSE_PUNCTUATION.test(separator) ? ' . ' : ' '));
}
