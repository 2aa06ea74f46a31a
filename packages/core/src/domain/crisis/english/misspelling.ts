import type { RuleSet } from '../matcher';

import { MYSELF, WANT_TO } from './synonyms';

export const MISSPELLING_RULES: RuleSet = {
  phrases: [
    '(sucid*|suicd*|suisid*|suicad*|suiced*|suacid*|siucid*|sucicid*|suiside*|sewicid*)',
    '(su1cid*|suic1d*|su1c1d*|5uicid*)',
    // A masking character, as in "s*icide" or "k!ll", splits the word in two.
    '(s icid*|su cid*|suic de|suic dal|uicid*)',
    `(k1ll*|k ll*) ${MYSELF}`,
    `${WANT_TO} (d1e|di3|d e|dye $)`,
    `(wish* i (was|were)|better off|${WANT_TO} be) (ded|deaad|daed|d3ad|unalive)`,
    '(want 2|wnat to|wan to|wanto|wont to|want) (die|dei) $',
  ],
};
