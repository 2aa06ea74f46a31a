import type { RuleSet } from '../matcher';

import {
  DANGEROUS_PLACE,
  INTEND_TO,
  MYSELF,
  PILLS,
  SOON,
  THINK_OF,
  TRAVEL_OR_MOVE,
  WANT_TO,
} from './synonyms';

export const METHOD_OR_PREPARATION_RULES: RuleSet = {
  phrases: [
    `(hang*|hung|shoot*|drown*|poison*|strangl*|suffocat*|stab|stabbing|gas) ${MYSELF}`,
    `(throw*|threw) ${MYSELF} (off|under|in front of|out of)`,
    '(jump|jumping) (off|from) ... (bridge|roof|building|cliff|balcony|car park)',
    '(jump*|step*|walk*) [out] in front of (a|the) [next|moving] (train|lorry|truck)',
    `(${INTEND_TO}|${THINK_OF}) (jump*|step*) (in front of|into traffic|out [of] (a|the|my) window)`,
    `(${WANT_TO}|${THINK_OF}) (driv*|crash*) [my car|the car] (into a (tree|wall)|off a (bridge|cliff))`,
    '(overdos*|over dose|over dosed)',
    `${INTEND_TO} od`,
    `(take|taking|took|taken|swallow*) (all [of] (my|the|these|those)|[way|far] too many [of my]) ${PILLS}`,
    `(whole|entire) (bottle|box|pack*) of [my] ${PILLS}`,
    `(stockpil*|hoard*|sav* up|handful of) [my|enough] ${PILLS}`,
    `${PILLS} (saved up|lined up|counted out)`,
    `${PILLS} ... to (die|not wake up)`,
    '(lethal|fatal) (dose|amount)',
    '(painless|easiest|quickest|least painful) (way|ways) to die',
    '(tie|tied|tying) (a|the) noose',
    `${PILLS} ... ... (take|taking|took|swallow*) (them all|all of them|the lot|the whole (box|bottle))
      ($|at once|and|${SOON})`,
    '(courage|nerve|guts|urge*|ready|want*|going|about) to jump (off|in front|$)',
    `(bridge*|roof*|platform|cliff*|tracks|ledge) ... (${WANT_TO}|${THINK_OF}|nearly|almost) jump*`,
    '(a plan and (a date|the means)|(chosen|picked|researching|looking up) (a method|methods $))',
    'a plan ... (picked|chosen|chose|set) (a|the) (date|day) $',
    '(swallowed|downed) (the|a|an) (whole|entire) (pack*|box|strip)',
    '(know|planned|worked out) [exactly] how (id|i would) (do it|end it|go $)',
    `how (many|much) [of] [my|these] ${PILLS} ... (would take|it take*|to die|kill*|lethal|fatal)`,
    `(look* up|googl*|research*|search*|read* up on) ...
      (ways to (go|die|do it) $|how to (die|end it)|methods $)`,
    `how (high|tall|deep) the ${DANGEROUS_PLACE} is $`,
    '(picked|chosen|chose|know|decided) (the|a) (place|spot) and (the|a) (time|day|date)',
    '(know|decided|worked out) (how|where|when) and (how|where|when) ($|ill do it)',
  ],
  signalSets: [
    {
      phrasesBySignal: {
        means: [`(${PILLS}|${DANGEROUS_PLACE}|rope)`],
        intent: [
          '(theres|there is|i have|ive got|would be|should be) enough ($|now|to do)',
          'how easy it would be',
          '(not|never|without) (coming|come) (back|home)',
          '(go|going|gone|went) through with it',
          '(it would|itd) [all] be over',
          '(left|wrote|written) (a|the|my) note',
        ],
      },
      harmlessContexts: [
        `(${TRAVEL_OR_MOVE}|prescription|appointment|pharmac*|crossed|exposure|managed|proud)`,
      ],
    },
  ],
};
