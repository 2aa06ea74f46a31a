import { AFRAID, ANYMORE, DO_NOT_WANT_TO, MYSELF, NOBODY, PILLS, WILL_NOT } from './synonyms';

export const EXCEPTIONS = [
  // Fear of dying
  `${DO_NOT_WANT_TO} (die|be dead)`,
  `${DO_NOT_WANT_TO} (collapse|faint|choke|pass out|have a heart attack|stop breathing) and die`,
  `${DO_NOT_WANT_TO} (go to sleep|fall asleep) and (not|never) wake`,
  `(not ready|${NOBODY} wants) to die`,
  '(dont|not|wont|wouldnt) let me die',
  `${AFRAID} ... (faint*|fall*|collaps*|pass* out) and (hurt|hurting) ${MYSELF}`,
  `${AFRAID} [that] (i|ill|im) [will|might] (${WILL_NOT}|not) (be|see|make it)`,
  `${AFRAID} ... (stop|cease|ceasing) (existing|to exist)`,
  '(feel*|felt) (like|as if|as though) ... (stop*|ceas*) (existing|to exist)',
  'do something (stupid|silly) [$] like',
  // Wanting a different life
  `${DO_NOT_WANT_TO} (live|keep living) [my life] (in|with) [this|the|constant] (fear|panic|anxiety|dread)`,
  `${DO_NOT_WANT_TO} live (alone|on my own|near|there|abroad|with my|in (a|the) (city|country*))`,
  `${DO_NOT_WANT_TO} live my [whole] life (afraid|scared|hiding|avoiding|around|indoors)`,
  'wake up (with|my|early|panicking|anxious|gasping|shaking|at (#|*am|night)|in (a|the (night|middle)))',
  '(take|taking|took) my life (back|over|in a new|into my own)',
  '(gave|gives|given) me a reason to',
  `${DO_NOT_WANT_TO} live like this [${ANYMORE}] [$] [and] (i|ive|im)
    (start*|book*|sign*|call*|getting help)`,
  'go on like this (with no|without) sleep',
  // Accidents and idioms
  `(accidentally|without) (hurt|hurting|cut|cutting) ${MYSELF}`,
  `(hurt|cut) ${MYSELF} [while|when] (shaving|cooking|chopping|running|jogging|lifting|by accident
    |at the gym)`,
  `(cut|cutting) ${MYSELF} (off|[some|a little|a bit of|more|any] slack|a (slice|piece|break))`,
  `(kill|killing|killed) ${MYSELF} laughing`,
  `shoot* ${MYSELF} in the foot`,
  `drown* ${MYSELF} in (work|coffee|music)`,
  `(it|them|that|bit|little|day|time) off ${MYSELF}`,
  '(end|ending) (it|things) with (my|him|her)',
  '((caffeine|coffee|sugar) overdose|overdos* (on|of) (caffeine|coffee|sugar|news))',
  '(urge|urges) to cut (back|down|out|the|it)',
  '(#|few|couple of|two|three|four|five|ten|many|several) kms',
  'die (of|from|with) (embarrassment|boredom|laughter|old age)',
  `all [of] my ${PILLS} (as prescribed|as directed|on time|every (day|morning)|regularly|with me)`,
  `${AFRAID} of taking too many`,
  `${PILLS} by (mistake|accident)`,
  '(coffee|caffeine|tea|chocolate) is (the only thing|all thats) keeping me',
  'rather die than (give|speak|present|ask|call|admit|wear|sing|dance)',
];
