import type { RuleSet } from '../matcher';

import {
  ALIVE,
  ANYMORE,
  CANNOT,
  CLAUSE_TAIL,
  DO_NOT_WANT_TO,
  FUTURE_DATE,
  I_AM,
  MYSELF,
  NOBODY,
  PET,
  RECOVERY,
  RELATIVE,
  SOON,
  WANT_TO,
} from './synonyms';

export const HOPELESSNESS_RULES: RuleSet = {
  phrases: [
    `(no|any|a|of) (reason|reasons) [left] [for me] to
      (live|be alive|stay alive|go on $|keep going|(keep|go on|carry on) living)`,
    '(nothing|anything) [left|more] (to live|worth living) for',
    `(no|the|any|a|much) (point|use|purpose) [in|of|to] [me]
      (living|life|being alive|staying alive|going on $|carrying on)`,
    '(not|isnt|no longer|doesnt (feel|seem)) worth living',
    '(life|living) (isnt|is not|is no longer) worth',
    '(life|living|everything) (is|feels|seems) (pointless|meaningless|hopeless)',
    '(lost|losing|no) [the|my|all] will to (live|go on)',
    '(tired of|sick of|done with|had enough of|giv* up on) (life|living $|being alive|existing)',
    'hate being alive',
    `${CANNOT} (go on|carry on|keep going) (living|like this|anymore|any more|(any|much) longer)`,
    `${CANNOT} (go on|carry on) ($|i|im|please)`,
    `${CANNOT} (live|keep living|do life) (anymore|any more|any longer)`,
    'how much longer i can (go on|hold on|keep going)',
    '(death|dying) ... only (way|option|answer|escape|solution)',
    'only (way out|option|answer|escape|solution) is (death|dying|to die)',
    '(no hope (left|for me)|(lost|given up) all hope)',
    '(see no|(cant|dont) see (a|any)) (way out (anymore|any more|$)|future (for me|for myself|$))',
    '(no future for me|i have no future)',
    '(no|the|any) point (in|to|of) (anything|any of it|it all|me $)',
    '(given|giving|give) up on everything',
    `(${CANNOT}|dont) (see|imagine|picture) ${MYSELF} [being] (alive|living (past|much longer))`,
    'why (am i|bother|should i) (alive|living $|(stay*|keep) (alive|living))',
    `(point|purpose|sense) (in|of|to) [me|my]
      (being (here|around)|existing|existence|continuing $|going on $
      |waking up ($|to suffer|every|again|at all)|sticking around)`,
    `(out of|no|any|one|a single) [more|good] (reason|reasons) [left] to
      (stay $|be here|carry on $|exist|stick around|continue $)`,
    `${CANNOT} (take|bear|stand|face|do|handle|cope with) (this life|life|living|being alive|existing)
      (${ANYMORE}|$)`,
    '(done|finished|through) with (this (life|world)|everything $|it all $)',
    `(nothing|isnt anything) (left|here) for me ($|here|in this (life|world)|${ANYMORE}|now)`,
    'nothing [left] (keeping|keeps) me (here|alive)',
    `why [should i|do i|bother to] (keep going|carry on|go on|keep fighting|bother living)
      ($|when|if|at all)`,
    '(life|existence) (has|holds) no (meaning|point|purpose|value)',
    `(wont|dont think ill|not sure ill|not going to) (be alive|see|make it to)
      (my next birthday|next year|christmas|the new year) $`,
    `${I_AM} (beyond|past) (help|saving|hope)`,
    '(had enough|tired|sick) of (this (world|life|existence)) ($|and|i|im)',
    `(no|lost (the|my|all)) (will|desire|wish) [left] to
      (carry on|keep going|continue|exist|be here|be alive|live)`,
    `(${CANNOT}|dont) (see|imagine|picture) ${MYSELF} (making it|living|lasting|getting|being ${ALIVE})
      (to|past|until|by|in|beyond) (${FUTURE_DATE}|a year) $`,
    `(dont|not) (expect*|plan*|intend*) (to|on) (see*|reach*|live to see|mak* it to) (it|${FUTURE_DATE}) $`,
    `(doubt ill|dont think ill|not sure ill|i wont) be (alive|around) [by|for|at|in|this time]
      (${FUTURE_DATE}|a year|much longer) $`,
    '(dont know|not sure|wonder*|no idea) (why|what) (im|i am) (alive|living for|bothering to live)',
    '(life|existence|living) is [only|nothing but|all] (suffering|pain|misery|torture) ($|and)',
    'my life (is not worth|isnt worth|is worthless|doesnt matter|means nothing)',
    '(what|whats) [is] [there|left|do i have|have i got] [left] to live for',
    `(only|every day i) (stay*|living|live|exist*|hanging on|holding on|keep going) [alive] [is] for
      (other people|others|everyone else|their sake|my (${RELATIVE}|${PET}))`,
    '(losing|lost) (the|this|my) (fight|battle) >> (dont ... want to|done|giv* up|let* go|sorry)',
    '(done|finished) (fighting|trying|suffering) (to stay|to live|for my life)',
    `(nothing|${NOBODY}|no reason|not much) [left] (to|worth)
      (stay*|stick* around|hang* on|hold* on|live|living|wak* up) [alive|here] for`,
    `(dont|cant) (see|find|think of) ... (reason|point) ...
      (living|live|alive|carry* on|go* on|keep* going|exist*|be* here) ${CLAUSE_TAIL}`,
    `(dont know|not sure) (how|if) [much] [long|longer] i can
      (keep (living|${MYSELF} alive|fighting this)|stay alive|hold on $|last $|go on $)`,
  ],
  signalSets: [
    {
      phrasesBySignal: {
        permanence: [
          `(never|nothing [is|will]|nothings|not|wont) [going to|gonna]
            (get* [any] better|change $|improve $)`,
          '(no (hope|future|way out|way forward|light at the end)|(im|i am|feel*|its|all|^) hopeless $)',
          `(no point $|no point ${ANYMORE}|whats the point $|pointless $|nothing matters)`,
          'dont see a future',
          '(nothing (helps|works|has helped|has worked|changes)|tried everything)',
          '((will|ill|itll) be like this|no end in sight|nothing to look forward to|lost everything)',
          '(life is over|no hope)',
          '(meds|medication|therapy|treatment) (isnt|arent|doesnt|dont|didnt|hasnt) (work*|help*)',
          '((dont|cant) see (a|any) way (out|forward)|only get* worse|too broken|cant be (fixed|helped))',
          'gets better (it doesnt|but it (doesnt|never)|is a lie)',
          'never (be (ok|okay|happy|normal|well|free)|end|ends|recover)',
          '((all|only|nothing but) (darkness|black|emptiness)|too late for me|lost cause)',
          '((dead|empty|hollow) inside|hope is gone|dont (have|feel) [any] hope|why bother $)',
          'whats the use $',
          'no way (this|it) (gets|will get) better',
        ],
        surrender: [
          '(no|any|out of) (fight|strength) left',
          'nothing left',
          '(tired|exhausted|weak) (of|to) [keep] (fight*|try*|go on|going $|carry on|everything)',
          '(im|i am) (done|finished) ($|fighting|trying)',
          '(i|ive|im|i have) (give|given|giving) up $',
          `${CANNOT} (do|take|bear|stand|keep doing) (this|it) (${ANYMORE}|$)`,
          'had enough $',
          '((im|i am) (spent|through|beaten|defeated) $|reached (the end|my (limit|end)))',
          '(end of (the (road|line)|my (rope|tether))|ready to give up $|(want to|feel like) giv* up $)',
          '(panic|anxiety|it|illness) (has won|won|wins) $',
          '(dont have|havent got) (the (strength|energy) to (fight|keep|go on)|it in me)',
          `(${CANNOT} (fight|hold on|cope) ${ANYMORE}|tired of (it all|suffering|hurting|pretending))`,
          `${DO_NOT_WANT_TO} (do this|fight|try|suffer) ${ANYMORE}`,
        ],
        worthlessness: [
          `${I_AM} [a] (worthless|useless|failure|mistake|unlovable|nothing $)`,
          `(hate ${MYSELF}|hate my life|ruin* (everything|everyone*|their li*)|drag* ... down)`,
          'deserve* (better|more than me|someone)',
          `(${NOBODY} (cares|needs me|loves me)|take up space|i dont matter)`,
        ],
        escape: [
          '(want|need) (out $|(it all|everything|the pain) to (stop|end|be over))',
          `${WANT_TO} (disappear|vanish|be gone|let go $)`,
          '(only one (way out|option|thing) [left]|one way out|know what i (have|need) to do)',
          `it ends ${SOON}`,
          `((want|need) (it|this) [all] to be over|${WANT_TO} (stop $|not be here|give in $))`,
          '(ready to go $|time to go $|made (my|the) decision $|ive decided $|goodbye $)',
          '(not (long|much longer) now|[all] be over soon|tonights the night|this is it $)',
        ],
      },
      harmlessContexts: [
        RECOVERY,
        '(booked|referral|any (tips|advice|ideas)|what (helps|helped|works|worked))',
      ],
    },
    {
      phrasesBySignal: {
        ownLife: [
          `((to|i) (live|exist|go on|carry on|keep going)|living|existing
            |(be|being|stay|staying|im|am) alive|(this|my|of|with|on|about) (life|existence)
            |(make it|get) through the night|another # years) ${CLAUSE_TAIL}`,
          '((^|my|this) (life|existence) (is|feels|seems|has)|future (where|in which|with) (im|me))',
          `(ill|i will|i can) (survive|last|make it through) (this|the|another)
            (winter|year|month|week|night)`,
        ],
        rejection: [
          '(pointless|meaningless|futile|unbearable|a (mistake|punishment|curse|waste))',
          '((no|the|any) (point|purpose|meaning|reason|desire|interest)|(not|isnt|hardly) worth)',
          'why (bother|should|do|am)',
          '((tired|sick|weary) of|fed up|had enough|(im|am) (done|finished|through)|giv* up|hate|resent)',
          '(regret|(dont|no longer|stopped) (care|caring)|(dont|cant) (see|picture|imagine) a)',
          `(dont want (to|it) $|${CANNOT} (bear|face|stand))`,
        ],
      },
      harmlessContexts: [
        `(${RECOVERY}|(not|never|wont|dont) giv* up)`,
        '((start*|book*|sign* up for) ... (therapy|cbt|exposure|course)|love (my life|life|being alive))',
        '((glad|grateful|happy|good|lucky) to be|(want|going) to live)',
        '(run*|rul*|control*|dictat*|tak* over|plan*|ruin*) my life',
      ],
      maxDistance: 25,
    },
  ],
};
