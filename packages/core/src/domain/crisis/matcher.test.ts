import { describe, expect, it } from 'vitest';

import { ENGLISH_LEXICON } from './english';
import { GERMAN_LEXICON } from './german';
import { createMatcher } from './matcher';
import { createWordReplacements, normalizeSpelling } from './normalization';

function createPhraseMatcher(phrase, exception = 'no red kite') {
  return createMatcher({
    fillerWords: ['very'],
    typoTolerantWords: ['purple'],
    rulesByKind: { sample: { phrases: [phrase] } },
    exceptions: [exception],
  });
}

function createSignalMatcher() {
  const signalSet = {
    phrasesBySignal: { colour: ['red', 'green'], toy: ['kite', 'green ball'] },
    harmlessContexts: ['bird'],
    maxDistance: 20,
  };
  return createMatcher({
    fillerWords: [],
    typoTolerantWords: [],
    rulesByKind: { sample: { phrases: ['storm'], signalSets: [signalSet] } },
    exceptions: ['no kite'],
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
    ['red >> kite', 'red one, two kite', true],
    ['red >> kite', 'red 1 2 3 4 5 6 7 8 kite', false],
    ['^ kite', 'kite flying', true],
    ['^ kite', 'look, kite', true],
    ['^ kite', 'a kite', false],
    ['purple kite', 'purle kite', true],
    ['purple kite', 'pruple kite', true],
    ['purple kite', 'urple kite', false],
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

describe('a signal set', () => {
  const matchesText = createSignalMatcher();

  it.each(['Red. What a kite.', 'The kite is red'])('matches two signals in either order: "%s"', (text) => {
    expect(matchesText(text)).toBe(true);
  });

  it('does not match two phrases of one signal', () => {
    expect(matchesText('red and green')).toBe(false);
  });

  it('does not match overlapping signals', () => {
    expect(matchesText('green ball')).toBe(false);
  });

  it('does not match signals more than maxDistance apart', () => {
    expect(matchesText(`red ${'word '.repeat(5)}kite`)).toBe(false);
  });

  it('does not match near a harmless context', () => {
    expect(matchesText('the red kite is a bird')).toBe(false);
  });

  it('ignores a distant harmless context', () => {
    expect(matchesText(`red kite ${'word '.repeat(20)}bird`)).toBe(true);
  });

  it('does not apply its harmless contexts to a sufficient phrase', () => {
    expect(matchesText('a bird in a storm')).toBe(true);
  });
});

describe.each([
  ['English', ENGLISH_LEXICON],
  ['German', GERMAN_LEXICON],
])('the %s lexicon', (_language, { fillerWords, typoTolerantWords, rulesByKind, exceptions }) => {
  it('has no phrase with a word that normalisation replaces, where it could never match', () => {
    const ruleSets = Object.values(rulesByKind);
    const signalSets = ruleSets.flatMap((ruleSet) => ruleSet.signalSets ?? []);
    const phrases = [
      ...ruleSets.flatMap((ruleSet) => ruleSet.phrases),
      ...signalSets.flatMap((signalSet) => Object.values(signalSet.phrasesBySignal).flat()),
      ...signalSets.flatMap((signalSet) => signalSet.harmlessContexts ?? []),
      ...exceptions,
    ];
    const phraseWords = new Set(normalizeSpelling(phrases.join(' ')).match(/[a-z0-9*]+/gu));
    const replacedWords = [...createWordReplacements(fillerWords, typoTolerantWords).keys()];
    expect(replacedWords.filter((word) => phraseWords.has(word))).toEqual([]);
  });
});
