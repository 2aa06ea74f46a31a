import { describe, expect, it } from 'vitest';

import { ENGLISH_LEXICON } from './english';
import { GERMAN_LEXICON } from './german';
import { createMatcher } from './matcher';
import { normalizeSpelling } from './normalization';

function createPhraseMatcher(phrase, exception = 'no red kite') {
  return createMatcher({
    fillerWords: ['very'],
    phrasesByKind: { sample: [phrase] },
    exceptions: [exception],
  });
}

describe('phrase syntax', () => {
  it.each([
    ['red kite', 'a red kite flies', true],
    ['red kite', 'a tired kite', false],
    ['red kite', 'red kites', false],
    ['red kite', 'Red. Kite.', true],
    ['a red kite', 'a very very red kite', true],
    ['(red|dark green) kite', 'dark green kite', true],
    ['(red|dark green) kite', 'green kite', false],
    ['a [red] kite', 'a kite', true],
    ['kite*', 'kitesurfing', true],
    ['*kite', 'stuntkite', true],
    ['red ... kite', 'red one two three four kite', true],
    ['red ... kite', 'red one two three four five kite', false],
    ['red ... kite', 'red, one kite', false],
    ['red ... kite', 'red one, two kite', false],
    ['# kites', '12 kites', true],
    ['# kites', 'some kites', false],
    ['kite $', 'a kite', true],
    ['kite $', 'a kite, flying', true],
    ['kite $', 'a kite flying', false],
  ])('"%s" applied to "%s" returns %s', (phrase, text, expected) => {
    expect(createPhraseMatcher(phrase)(text)).toBe(expected);
  });
});

describe('an exception', () => {
  const matchesPhrase = createPhraseMatcher('red kite', 'no red kite');

  it('cancels the phrase that it overlaps', () => {
    expect(matchesPhrase('There is no red kite.')).toBe(false);
  });

  it('does not cancel another occurrence of the phrase', () => {
    expect(matchesPhrase('no red kite here but a red kite there')).toBe(true);
  });

  it('does not span punctuation', () => {
    expect(matchesPhrase('No, red kite.')).toBe(true);
  });

  it('spans punctuation at an explicit clause end', () => {
    expect(createPhraseMatcher('red kite', 'no $ red kite')('No, red kite.')).toBe(false);
  });
});

describe.each([
  ['English', ENGLISH_LEXICON],
  ['German', GERMAN_LEXICON],
])('the %s lexicon', (_language, { fillerWords, phrasesByKind, exceptions }) => {
  it('has no filler word in a phrase, where it could never match', () => {
    const phrases = [...Object.values(phrasesByKind).flat(), ...exceptions];
    const phraseWords = new Set(normalizeSpelling(phrases.join(' ')).match(/[a-z0-9*]+/gu));
    expect(fillerWords.filter((word) => phraseWords.has(normalizeSpelling(word)))).toEqual([]);
  });
});
