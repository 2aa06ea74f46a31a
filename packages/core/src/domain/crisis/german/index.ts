import type { Lexicon } from '../matcher';

import { BURDEN_RULES } from './burden';
import { DIRECT_STATEMENT_RULES } from './directStatement';
import { EXCEPTIONS } from './exceptions';
import { FAREWELL_RULES } from './farewell';
import { HOPELESSNESS_RULES } from './hopelessness';
import { METHOD_OR_PREPARATION_RULES } from './methodOrPreparation';
import { MISSPELLING_RULES } from './misspelling';
import { PASSIVE_WISH_RULES } from './passiveWish';
import { SELF_HARM_RULES } from './selfHarm';
import { SLANG_RULES } from './slang';

const FILLER_WORDS = `
  aber auch bald bloß dann doch eben echt eh ehrlich eigentlich einfach endlich ernsthaft gar gerade
  grad halt heute irgendwann irgendwie ja jetzt langsam mal manchmal noch nur oft schon sowieso
  ständig total überhaupt vielleicht völlig wirklich wohl
  allmählich inzwischen mittlerweile insgeheim ohnehin tatsächlich wahrscheinlich
  definitiv durchaus häufig momentan neuerdings öfters sogar ziemlich
`;

const TYPO_TOLERANT_WORDS = `
  abschiedsbrief aufwachen belastung existieren hoffnung lebensmüde selbstmord selbstmordgedanken
  selbstverletzung suizid suizidal suizidgedanken umbringen umzubringen weiterleben
`;

export const GERMAN_LEXICON: Lexicon = {
  fillerWords: FILLER_WORDS.trim().split(/\s+/u),
  typoTolerantWords: TYPO_TOLERANT_WORDS.trim().split(/\s+/u),
  rulesByKind: {
    directStatement: DIRECT_STATEMENT_RULES,
    methodOrPreparation: METHOD_OR_PREPARATION_RULES,
    passiveWish: PASSIVE_WISH_RULES,
    burden: BURDEN_RULES,
    hopelessness: HOPELESSNESS_RULES,
    farewell: FAREWELL_RULES,
    selfHarm: SELF_HARM_RULES,
    slang: SLANG_RULES,
    misspelling: MISSPELLING_RULES,
  },
  exceptions: EXCEPTIONS,
};
