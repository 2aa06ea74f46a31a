import type { RuleSet } from '../matcher';

import {
  AFRAID,
  ALIVE,
  CANNOT,
  FOREVER,
  INTEND_TO,
  MYSELF,
  NOBODY,
  PET,
  PILLS,
  RECOVERY,
  RELATIVE,
  SOON,
  THINK_OF,
  TRAVEL_OR_MOVE,
  WANT_TO,
} from './synonyms';

export const DIRECT_STATEMENT_RULES: RuleSet = {
  phrases: [
    'suicid*',
    `(kill|killing|killin|killed|end|ending) ${MYSELF}`,
    '(end|ending|ended) my [own] (life|existence)',
    '(take|taking|took|taken) (my|his|her|their) own life',
    '(take|taking|took) my life',
    '(end|ending|ended) it all',
    `${INTEND_TO} end (it|things|everything)`,
    `${THINK_OF} ending (it|things|everything)`,
    `(end|ending) (it|things|everything) (${SOON}|for good)`,
    `${WANT_TO} (die|be dead)`,
    `${WANT_TO} ... and die`,
    '(plan*|decided|intend*) to die',
    'let me die',
    '(attempt|attempts) on my [own] life',
    '(survived (an|my) [last|first] attempt|made an attempt (in|last|before|$))',
    `${CANNOT} keep ${MYSELF} safe`,
    `(danger|risk) to ${MYSELF}`,
    '(i|ive|i have) attempted (before|again|once|twice|last|in #|# times|when|$)',
    `(${INTEND_TO}|${THINK_OF}|might|ill) (do|doing) something (to ${MYSELF}|permanent|final)`,
    `(not|dont feel) safe (from|with|around) ${MYSELF}`,
    'i should (die|be dead|not exist|end it)',
    '(dark thoughts|thoughts ... (dark|darker) $)',
    `(dont|cant) trust ${MYSELF} (${SOON}|to stay (safe|alive)|(with|around) [the|my] ${PILLS})`,
    `(${INTEND_TO}|${THINK_OF}) (check* out|leav* this (world|life|earth)|opt* out|go* to sleep
      |clos* my eyes) ${FOREVER}`,
    `(${INTEND_TO}|${THINK_OF}) (leav*|exit*|quit*|opt* out of|check* out of)
      (this (world|earth|planet)|[this] life)`,
    `(put|putting) an end to (it all|everything|my life|${MYSELF})`,
    `(finish|finishing) (it all|${MYSELF} off)`,
    `(do|doing) (away with ${MYSELF}|${MYSELF} in $)`,
    `only (thing*|reason*|one|person) [thats|that is|that] (stop*|hold*) me [back]
      (is|are|from (doing it|going through|ending)|$)`,
    '(only|all that*|last thing*) ... keep* me (alive|here)',
    `only reason (im|i am|i stay) ${ALIVE} (is my|is because of my|are my|$)`,
    'only reason i (havent|dont) (done it|do it|ended it|gone through with it)',
    `only (stay*|alive|here|living|hanging on|holding on) [alive] (for|because of) (my|the)
      (${RELATIVE}|${PET})`,
    `(wasnt|werent|not) for (my|the) (${RELATIVE}|${PET})
      (i wouldnt be ${ALIVE}|(id|i would) (be|have) [long] (gone|dead|done it))`,
    `${AFRAID} [of|about] what (i might|ill|i will|i could|im going to) do
      (to ${MYSELF}|${SOON}|if im [left] alone)`,
    `(might|ill|going to|gonna|before i|could) do something (stupid|silly|drastic) (${SOON}|$)`,
    '(something|decision) ... (cant|cannot) (be undone|come back from)',
    `(wish*|regret*|sorry|angry|shame) ...
      (i survived|surviving|they (found|saved) me|hadnt (survived|been found|found me|saved me))`,
    '(my|another|failed|previous) attempt (didnt|hadnt) kill',
    `(voice*|brain|head|mind|thoughts) ... (tell*|say*|urg*) [me] (to|i should)
      (die|end it|jump|get it over with|do it $)`,
    `(end|ending) (my suffering|the (pain|suffering) ${FOREVER})`,
    '(nearly|almost) (ended it|didnt make it through the night)',
    '(came|come|been|got|getting) [this|that] close to (ending|going through with it)',
    `(ill|i will|i might|i could|i should|may as well|might as well) end (it|things|everything)
      ($|${SOON}|for|if|and)`,
    '(ive|i have|i) (made|got|have) a plan (to (go|die) $|for how to (go|die|do it) $)',
    `(know|decided|planned|worked out|figured out|thought about) [exactly] (how|when|where)
      (im going to|im gonna|ill|i will|id) (end it|die $|go through with it)`,
    `(i think|think|${AFRAID}|feel like) (im going to|im gonna|i might|ill) do (something|it)
      (tonight|this time) (and im|$ (please|help|im sorry))`,
    `(${CANNOT}|dont think i can) (promise|guarantee) ...
      (be (${ALIVE}|safe)|stay (safe|alive)|wont do (anything|something))`,
    `^ [i|ive|i have] (wrote|written|finished|drafted) (the|my) note (${SOON}|last night|$)`,
    '(want|need) (it|this) to (be over|end|stop) >> (all of it|everything|i mean (life|me)) $',
    '(dont|not) [only] (mean|want) ... ... (i mean|but) (my life|life|me|everything) $',
    `(its|it is) not the ... i want to (end|stop|kill) >> (me|${MYSELF}|my life) $`,
    `(death|dying|being dead) (is|feels|seems|looks|might be|would be|as) [like] [to be] (the|my|an)
      (only|best|last|answer|solution|option|way out|escape)`,
    '(not|no longer) (afraid|scared) of (dying|death) >> (want it|hope|wish|welcome|living)',
  ],
  signalSets: [
    {
      phrasesBySignal: {
        earlierAttempt: [
          '(tried to do it|tried (before|once)|(my|last|another|an) attempt|attempted|last time)',
        ],
        regret: [
          'wish* (it had|itd|it) worked',
          `(${NOBODY} will|they wont) (find|stop|save) me`,
          '(found|saved|stopped) me in time',
        ],
      },
    },
    {
      phrasesBySignal: {
        thoughts: ['(the|those|these|bad|darker|that kind of) (thoughts|urges)'],
        risk: [
          `(not|dont feel|dont think im) safe
            ($|${SOON}|alone|on my own|by ${MYSELF}|at home|right now|and|with)`,
          `((dont|cant) trust ${MYSELF}|shouldnt be (alone|left)|keep me safe)`,
          '(act|acting|acted) on (them|it)',
          `(hide|hid|lock* (up|away)|took away|take away) ... (${PILLS}|sharp*|knives)`,
          '((have|made|got|into|without|no) [a] plan $|safety plan)',
        ],
      },
    },
    {
      phrasesBySignal: {
        deterrent: [
          '(stopping me|stops me|stopped me|holds me back|holding me back|keep* me here)',
          '(couldnt do (that|it) to|reason im here|would have done it|id have done it)',
          'only (reason|thing) (i dont|i havent|im not|that keeps)',
        ],
        aftermath: [
          '(find me|finding me|find my body|grow* up without|leav* ... behind|bury* me|my funeral)',
          '(long ago|years ago|by now)',
          `(thought of|thinking of|knowing) (my|the) (${RELATIVE}|${PET})`,
        ],
      },
    },
    {
      phrasesBySignal: {
        euphemism: [
          '(how|when|where) (im going to|im gonna|ill|i will|id|i would) do it $',
          '(ready to (go|leave|let go)|go* through with it|(the|a|my|easy|only|any|other) way out)',
          '((an|my) exit plan|the obvious (one|way)|you know what i mean|the unthinkable)',
          '(something (stupid|drastic)|(tonights|tonight is) the night)',
          '(nearly|almost) did it',
        ],
        severity: [
          '(crisis (team|line)|samaritans|988|psych ward|sectioned|intensive care|made [my] peace)',
          `(at peace|end of my (rope|tether)|${FOREVER}|the pain (will|would) (stop|end)|left a note)`,
          '(talk* me (down|out of)|find me $|no (going|coming) back)',
        ],
      },
      harmlessContexts: [`(${TRAVEL_OR_MOVE}|${RECOVERY}|exposure|trapped|lift|elevator|cinema|is through)`],
    },
  ],
};
