import type { RuleSet } from '../matcher';

import {
  ABSENT,
  ALIVE,
  ANYMORE,
  FOREVER,
  IF_I_WERE_GONE,
  I_AM,
  MYSELF,
  NOBODY,
  OTHERS,
  RELATIVE,
  SOON,
  TRAVEL_OR_MOVE,
} from './synonyms';

export const BURDEN_RULES: RuleSet = {
  phrases: [
    'better off (dead|without me|if i (died|was dead|were dead|was gone|were gone|wasnt|werent))',
    `better [off] with me ${ABSENT}`,
    `${OTHERS} ... (better|happier) [place] without me`,
    '(better|easier|happier|relieved|fine) ... if i (died|(was|were) (dead|gone)|didnt exist)',
    '(better|easier|happier|relieved) ... if i (wasnt|werent) (here|around|alive)',
    '(im|i am|ive become|i have become|feel like|being) [nothing but|only] a [huge|massive] burden',
    `burden (to|on) [my|the] ${OTHERS}`,
    `(${NOBODY} (would|will)|(would|will) (anyone|anybody)) miss me`,
    `(${NOBODY}|anyone|anybody) ... (if|when) (i|im) [was|were|am] (died|dead|gone|disappeared)`,
    '(wouldnt|wont) be missed',
    '(dont|not) deserve to (live|be alive|exist|breathe|be here)',
    'waste of (space|oxygen|air)',
    `(${OTHERS}|hed|shed|he|she) ... ... (better|easier|happier|calmer|simpler|nicer)
      [off|life|lives|place|time|childhood|future] without me`,
    'without me ... (would|theyd|hed|shed|could) ... (better|easier|happier|happy|free|live)',
    '(be|are) (free|rid) of me',
    `${I_AM} [nothing but|only|a|an] [a] [huge|massive|complete|total|useless|constant]
      (burden|dead weight|deadweight|drain on|millstone|liability)`,
    '(stop|tired of|sick of) (burdening|being a burden)',
    'worth more dead',
    'life insurance ... ... (than i|than me|better off|look after them|set them up)',
    'world (doesnt|does not|wouldnt) (need|miss) me',
    '(no (place|room) for me|dont belong) (in|on) this (world|earth|planet)',
    `${NOBODY} (would|will) (mourn|grieve|come to my funeral|cry for me)`,
    `(move on|get over it|get over me|find someone better) ... (without me|${IF_I_WERE_GONE})`,
    '(doing|do) ... (favour|favor) ... (by (dying|disappearing|going $|not being)|and (die|disappear))',
    '(young|little|small) enough to (forget|not remember) me',
    '(world|life) has no (use|place|room) for me',
    'who would ... (my funeral|miss me)',
    `${OTHERS} (would|will|could) ... (fine|ok|okay|cope|manage|thrive) without me
      (${ANYMORE}|${FOREVER}|eventually|in the end|in their)`,
    `(free|rid|relieve|spare|release) [my] ${OTHERS} (of|from) me`,
    '(kindest|best) thing [that] i (could|can) do ... ... is [to] (die|disappear|go $|not be)',
    'waste of [a] (life|skin|breath|human|person)',
    `(my ${RELATIVE}|they) deserve* a (better|normal|proper|real) ${RELATIVE}`,
    `(theyd|theyll|hed|shed|${OTHERS} (would|will)) [all] be [much|far] better off $`,
    `(${NOBODY}|anyone|anybody|who) (would|will|d) >> (if|when) (i|im) [was|were|am]
      (died|die|dead|gone|disappeared|vanished|wasnt (here|around)) $`,
    `(${NOBODY}|not a soul) (would|will|is going to) (care|notice) (that|when) im (gone|not)`,
    '(i am|im) (the|a) (problem|mistake) >> without me',
    `better [off] (with no|without a|with a dead) ${RELATIVE} (than|like me|at all)`,
    `(${NOBODY}|none of you|none of them) will (have|need) to ... me (${ANYMORE}|again|soon|for long)`,
    'soon ... (wont|will not) (have|need) to ... (me|my problems) $',
  ],
  signalSets: [
    {
      phrasesBySignal: {
        absence: [
          IF_I_WERE_GONE,
          `(with me ${ABSENT}|without me (around|in it|in their)|my death)`,
          'if i (didnt|never) (come|came) (home|back)',
          '(if i (stopped existing|dropped dead|ended it|wasnt there $)|with me not (here|around))',
          `(me|my) (being gone|dying|not being ${ALIVE})`,
        ],
        benefitToOthers: [
          '(better off|easier|happier|relieved|relief|a favour|a favor|a kindness|for the best)',
          '(get over it|move on|a normal life|their lives back|(his|her) life back)',
          '(deserve* (better|more|someone)|no difference|nothing would change|wouldnt (matter|notice))',
          `${NOBODY} would (care|notice)`,
          '(simpler|better|kinder|cheaper|be free|remarry|forget me|less (stress|worry|trouble))',
          `(breathe again|${NOBODY} would)`,
          '(mess|paperwork|sorted|provided for|taken care of|looked after|deal with|understand|forgive)',
          'the money',
        ],
      },
      harmlessContexts: [`(${TRAVEL_OR_MOVE}|(afraid|scared|terrified|worried) (of|about|that))`],
    },
    {
      phrasesBySignal: {
        harmToOthers: [
          `(drag*|bring*|weigh*|hold*|let*) [my] (${OTHERS}|him|her) (down|back)`,
          `(ruin*|wreck*|destroy*) [my] (their|his|her|${OTHERS}) (life|lives|childhood)`,
          '(in (the|everyones) way|suffered enough|put ... through enough)',
          '(deserve* (better|a better|a real|a proper|someone)|all i do is (hurt|cause|cost))',
          'burden*',
          `${I_AM} [a|an] (disappointment|failure|embarrassment|useless|worthless|too much|the problem
            |broken)`,
          '((tired|sick) of me|(look after|care for|carry|put up with|babysit|worry about) me)',
          '(cost* ... money|mak* ... (miserable|unhappy))',
        ],
        removal: [
          `(i should|best if i|better if i) (go|went|leave|left|disappear*|vanish*) ($|${FOREVER})`,
          `((life|lives|world|future) without me|remove ${MYSELF}|take ${MYSELF} out)`,
          `(out of the (picture|equation)|not for much longer|that ends ${SOON}|${IF_I_WERE_GONE})`,
        ],
      },
    },
  ],
};
