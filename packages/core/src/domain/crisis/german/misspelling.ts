import type { RuleSet } from '../matcher';

export const MISSPELLING_RULES: RuleSet = {
  phrases: ['(suizit*|suzid*|siuzid*|suiziet*|suizied*|selbsmord*|selbstmort*|selbtmord*|su1z1d*)'],
};
