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
  absolutely actually already also always constantly even ever finally genuinely honestly just kinda
  literally lowkey maybe often probably quietly really rly secretly seriously simply so sometimes
  still such totally truly bloody damn effing fcking fking freaking fuckin fucking
  basically completely definitely desperately frankly genuinly increasingly jus tbh utterly
  lately recently nowadays obviously entirely properly very
`;

const TYPO_TOLERANT_WORDS = `
  alive anymore burden disappear everyone everything goodbye killing myself overdose
  pointless selfharm suicidal suicide without worthless
`;

export const ENGLISH_LEXICON: Lexicon = {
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
