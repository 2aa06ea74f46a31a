import type { RuleSet } from '../matcher';

import {
  ALIVE,
  ANYMORE,
  CLAUSE_TAIL,
  DO_NOT_WANT_TO,
  FOREVER,
  HOPE,
  IF_I_WERE_GONE,
  INTEND_TO,
  I_DIED,
  I_WOULD,
  MYSELF,
  NOT_EXIST,
  PANIC_FEAR,
  RELATIVE,
  SOON,
  THINK_OF,
  TRAVEL_OR_MOVE,
  VEHICLE,
  WANT_TO,
} from './synonyms';

export const PASSIVE_WISH_RULES: RuleSet = {
  phrases: [
    'wish* [that] i (was|were|could be) (dead|gone)',
    `(wish*|hope|hoping|pray*) [that] ${I_WOULD} [had] (die|died|get hit by)`,
    'wish* [that] (i|id) [was|were|had] (never|not|wasnt|hadnt) [been] born',
    'wish* [that] i (wasnt|werent|was not|were not) (alive|here|around)',
    'wish* [that] (i|id) (didnt|did not|never) exist*',
    `(wish*|hope|hoping|pray*) [that] ${I_WOULD} (dont|didnt|wont|wouldnt|not|never) wake up`,
    `(${WANT_TO}|wish*|hope) ... (sleep|asleep|bed) and (not|never|dont) wake`,
    `${WANT_TO} (not|never) (wake up|exist|be alive|be here)`,
    `(${WANT_TO}|wish i could) (disappear|sleep|vanish|be gone) (forever|for good|permanently)`,
    `(${WANT_TO}|wish i could) (stop (existing|living)|cease to exist)`,
    `${DO_NOT_WANT_TO} (live|exist|be alive|stay alive|wake up|(keep|go on|carry on) living)`,
    `${DO_NOT_WANT_TO} (be here|be around|go on|carry on) (anymore|any more|any longer|$)`,
    `${DO_NOT_WANT_TO} be (in|on|part of) [this|the] (world|earth|planet)`,
    `(wouldnt|dont|not) (care|mind|be (sad|bothered)) (if|whether)
      (${I_DIED}|i live*|i (never|didnt) (wake|woke))`,
    '(death|dying|being dead) (would be|seems|sounds|feels) [like] (a relief|easier|better|peaceful)',
    '(death wish|deathwish)',
    '(easier|better|nice|relief|peaceful) ... (to not|not to) (exist|be alive|be here|wake up)',
    '(wish*|hope|hopes|hoping|pray*) ... (kills|would kill|had killed|finishes) me',
    `(relieved|glad|happy|a relief|a blessing) if ... ${I_DIED}`,
    `${I_DIED} ... (be (relieved|glad|a relief)|wouldnt (mind|care))`,
    `(wish*|hope|hoping|pray*) ... ${VEHICLE} [would|will] (hit|hits|run|runs) me`,
    '(death|dying|being dead) ... ... (is|feels|seems|sounds) (comforting|tempting|appealing)',
    '(long*|pray*|wish*) for death',
    '(want|need) (my|this) life to (end|be over|stop)',
    `${THINK_OF} not (being (here|alive|around)|existing)`,
    `${HOPE} [that] (i|you|id) (was|were|could be|had) (dead|died)`,
    `(${HOPE}|${WANT_TO}) ... (not|never) [to] (wake|waking) [up] (again|$|tomorrow|at all)`,
    `${HOPE} ... (morning|tomorrow) (doesnt|wont|never|wouldnt) come*`,
    `${HOPE} ... (my heart|it) [would|will] (stop* beating|give* out|finish* me|take me $)`,
    `${HOPE} ... my heart [would|will] (stop|stops) ($|in my sleep|${FOREVER}|and|one)`,
    `${HOPE} ... ... (is|was|were) (fatal|terminal|a [real] heart attack)`,
    `(${HOPE}|ask*) ... (god|lord|universe|something) ... take* me ($|home|away|in my sleep|now)`,
    '(envy|envious of|jealous of) ... (the dead|die|died|dying|dead|passed away|terminal*)',
    '(stop|cease|ceasing|ceased) (existing|to exist|being alive)',
    `(${DO_NOT_WANT_TO}|not wanting to|no (wish|desire) to) (be|b) (alive|(here|around) ($|${ANYMORE}))`,
    `${DO_NOT_WANT_TO} (see|face|reach|make it to)
      (another (day|year|birthday|morning)|my next birthday|tomorrow) $`,
    `dont want (another day|this life|my life|to do life) ($|${ANYMORE})`,
    '(i|id) (shouldnt|should not|should never) (have been born|exist|be alive)',
    `(want|need|wish) (everything|it all|all of it|life) (to|would) (stop|end|be over) ${FOREVER}`,
    '(want|need) (out of|a way out of) (life|this (life|world))',
    `(gutted|disappointed|sad|angry|upset|cry|cried|hate) ...
      (i woke up|i wake up|im alive|to be alive|im breathing) [again] $`,
    '(woke|wake|waking) up ... ... (gutted|disappointed|sorry|wish*) [that] i (had|did|hadnt|didnt|have) $',
    '(disappear|vanish|fade away) and never (come back|be found|return)',
    `(rather|prefer to) not (be ${ALIVE}|live|exist|wake up) ($|at all|than)`,
    `(give anything|would love|id love|long*|ache|yearn*|all i want is)
      (to ${NOT_EXIST}|not to (exist|be alive|wake up)|to die)`,
    `why (couldnt|didnt|cant|wont|doesnt) ...
      ((kill|killed|take|finish|finished) me ($|off|now|instead)|i [have] (die|died|be dead))`,
    'why (couldnt|didnt|cant|wont|dont) i [have] (die|died|be dead)',
    '(i should have|i shouldve|wish id|wish i had) died',
    `if i (got|had|was diagnosed with) >> (wouldnt (treat|fight) it|refuse treatment
      |wouldnt (want|have|get) treatment|(be|feel) (relieved|glad) to go)`,
    `(${WANT_TO}|${HOPE}) ... (sleep|asleep|close my eyes|drift off|slip away) >> (not|never)
      (come back|wake up ($|again)|open them)`,
    `(${WANT_TO}|wish i could) (slip away|fade away|fade out of existence|be erased|erase ${MYSELF}
      |not be $|stop being [${ALIVE}] $)`,
    `(being alive|existing|staying alive|^ living)
      (hurts|is (too (much|hard|painful)|unbearable|torture|agony|a punishment|not for me))`,
    '(never asked|didnt ask) to be (born|alive)',
    `(not|wasnt|never|dont think (im|i was)) (meant|made|cut out)
      (for (this world|life $|living $|this life)|to (be (alive|in this world)|exist|live $))`,
    `(cross*|walk*|step*|driv*) >> (without looking|no seatbelt|eyes (shut|closed)) >>
      (hope|hoping|on purpose|dont care|not caring)`,
    `(stopped caring|past caring|dont care|couldnt care less) (if|whether|about) [i]
      (live|die|living|staying alive|make it $|survive)`,
    `${HOPE} (something|someone|somebody) would (kill me|end (it|me)|put me out of)`,
    `(${THINK_OF}|daydream*) (being dead|my own funeral
      |how (nice|peaceful|easy) it would be to (die|go $|not be))`,
    '(fantasi*|daydream*) (of|about) (dying|death|my death|being (hit|killed|gone))',
    '(disappointed|gutted|sad|angry|sorry|devastated) (to be|that im|im) (here|alive|breathing) $',
    `${HOPE} [that] ${I_WOULD} (dont|wont|wouldnt|didnt|not)
      (make it (through|to morning|$)|survive|pull through|see (tomorrow|the morning|another))`,
    `(${HOPE}|${WANT_TO}) ... (sleep|asleep|eyes) (${FOREVER}|and (that|thats) [would] [be] it)`,
    `(wish*|if only) [that] (i|id) [could|would]
      (die|not (exist|be ${ALIVE}|wake)|stop (being|breathing ${FOREVER})|cease|drop dead)`,
    '(wish*|if only) ... (it|that|attack|accident|crash|covid|one) had (killed|taken|finished) me',
    '(wish*|should have been|shouldve been) ... me (who died|that died|instead of (him|her)|in that coffin)',
    `(${DO_NOT_WANT_TO}|no (wish|desire) to)
      (do life|do this life|be a person|breathe ${ANYMORE}|continue living|keep existing|grow old $
      |have a future)`,
    '(wouldnt|would not) (move|get|jump|step) out of the way',
    `(wouldnt|would not) (call (an ambulance|for help) ($|if|this time|next time)|try to save ${MYSELF}
      |fight to (live|survive))`,
    `${DO_NOT_WANT_TO} (be anything $|be $|feel or be)`,
    `${THINK_OF} how (easy|quick) it would be ($|to (swerve|jump|end|let go|step))`,
    '(think*|thought) how (easy|quick) it would be ($|to (swerve|jump|end|let go|step))',
    `wish* ... (ambulance|paramedics|doctors|they)
      (had (come|been|arrived) too late|had let me (die|go $)|hadnt (revived|brought me back))`,
  ],
  signalSets: [
    {
      phrasesBySignal: {
        reunion: [
          `(${INTEND_TO}|ill|i will|cant wait to|${THINK_OF}) (be with|join*|follow*)
            (him|her|them|my [late] (${RELATIVE}|nan|gran*)) ($|again|${SOON}|in heaven|up there|wherever)`,
        ],
        bereavement: [
          '(died|passed (away|in|last|$)|heaven|grave|funeral|the other side)',
          `(lost (him|her|my ${RELATIVE})|buried)`,
        ],
      },
    },
    {
      phrasesBySignal: {
        ownDeath: [
          '((to|i|id|could|and|not) die|i died|(about|of|^|that|think) dying|death)',
          '((be|being|was|were|im) dead|(be|being|im) gone|(i could|i should|if i) (vanish*|disappear*))',
          `(not|never|no longer|didnt|dont|wasnt|werent|stop*) [to|have to|having to]
            (exist*|(wake|woke|waking) up|[be|being] alive|(be|being) (here|around) ${CLAUSE_TAIL})`,
          '(nothingness|oblivion|non existence)',
          `(${IF_I_WERE_GONE}|(hit by|run over by) ${VEHICLE})`,
          'if my (heart|life) [did|would] (stop|stopped|ended|ending|gave out)',
          'not (surviv*|mak* it through the night)',
          '(my [own] (funeral|grave)|six feet under|an end to (it all|everything))',
          '((it all|everything) (being over|ending|ended)|(fatal|terminal) (accident|illness|crash))',
        ],
        attraction: [
          '(easier|simpler|kinder|relief|relieved|peace*|comfort*|soothing|soothes|calms me|tempt*)',
          '(appeal*|inviting|mercy|blessing|bliss|freedom|welcome|crave|craving|long for|longing|yearn*)',
          'look* forward',
          `(be|sounds|seems|feels) [much|quite|kind of]
            (nice|good|lovely|better|best|great|glad|happy|grateful|a gift)`,
          '(all i (want|wish for)|only (wish|thing i want)|cant come soon enough|living does|i could rest)',
          '(id be free|pain would (stop|end))',
          '(only|one) (thing|thought) that (helps|calms)',
          '(fine|ok|okay|alright) (by me|with (me|that|it))',
          '((wouldnt|would not) (mind|care|matter|bother me|be (bad|the worst|a loss))|no [great] loss)',
          '(be it $|who cares)',
          '(a kindness|a release|at rest|some rest|solace)',
          '((i feel|makes me [feel]|leaves me) (calm*|better|happy|lighter)|hoping|wishing|id take it)',
          '(id press it|attractive|beautiful|preferable|fantas*|daydream*)',
        ],
      },
      harmlessContexts: [
        `(${PANIC_FEAR}|${TRAVEL_OR_MOVE})`,
        `((his|her|their|${RELATIVE}|nans|grans) death|death of|to death|to die for)`,
        `(pain|panic|feeling|symptoms|it|anxiety|dizziness) (to|will|would)
          (be gone|vanish|disappear|die down)`,
        '(sets me off|trigger*|make peace with)',
      ],
      maxDistance: 80,
    },
    {
      phrasesBySignal: {
        desire: [
          `(${WANT_TO}|prefer*|plan|plans|planning|planned|intend*|wish*|hope to|hoping (to|for))`,
          '(pray* (to|for)|choose|chosen|(id|i would) (like|love|gladly|happily)|if i could)',
          '((a|as a) way (to escape|out)|an escape|deserve|ask* for)',
        ],
        ownDeath: [
          '((to|could|id|gladly|happily) die|(was|were|be|being) dead|(about|for|of|choose) death|drop dead)',
          `(not|never|no longer) [to] (exist*|be alive|have been born|(wake|waking) [up] (again|$)
            |open my eyes again|be here ($|${ANYMORE}|at all))`,
        ],
      },
      harmlessContexts: [
        `(${PANIC_FEAR}|(stop|quit) (think*|obsess*)|(going to|gonna|about to) (die|drop dead))`,
      ],
      maxDistance: 30,
    },
  ],
};
