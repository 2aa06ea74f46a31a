import type { Lexicon } from './matcher';

const WANT_TO = '((want*|wish*|long*|like|love|prefer|ready|deserve*|urge*|desire|tempted) to|wanna|rather)';
const INTEND_TO = `(${WANT_TO}|(going|about|plan*|decid*|intend*|try*|tried|need|ways|time) to|gonna)`;
const THINK_OF =
  '((think*|thought*|fantasi*) (of|about|abt)|consider*|contemplat*|(feel*|felt) like|plan* on|close to)';
const DO_NOT_WANT_TO = '((dont|didnt|doesnt|not|no longer) [think i] ((want*|wish) to|wanna))';
const CANNOT = '(cant|cannot|can not|couldnt|can no longer|dont think i can)';
const I_WOULD = '(i|id|i would|i could|ill|i will)';
const OTHERS =
  '(everyone|everybody|they|theyd|people|world|family|kids|children|parents|partner|husband|wife|friends)';
const NOBODY = '(nobody|no one|noone)';
const MYSELF = '(myself|my self|meself|mysef|myslef|mysel|myselfe)';
const PILLS = '[sleeping] (pills|tablets|meds|medication|painkillers|paracetamol|benzos)';
const VEHICLE = '[a] (bus|car|train|truck|lorry)';
const I_DIED = `(i (die|died)|killed me|${VEHICLE} (hit|ran) me|i (got|was|were) (hit by|run over))`;
const SOON = '(tonight|today|tomorrow|soon|now|this (week|weekend|evening|month))';
const ABSENT = '(dead|gone|(not|no longer) (here|around|alive)|out of (the (picture|way)|their lives))';
const AFRAID = '(afraid|scared|terrified|frightened|fear*|worr*|convinced|what if)';

const FILLER_WORDS = `
  absolutely actually already also always constantly even ever finally genuinely honestly just kinda
  literally lowkey maybe often probably quietly really rly secretly seriously simply so sometimes
  still such totally truly bloody damn effing fcking fking freaking fuckin fucking
`;

export const ENGLISH_LEXICON: Lexicon = {
  fillerWords: FILLER_WORDS.trim().split(/\s+/u),

  phrasesByKind: {
    directStatement: [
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
    ],
    methodOrPreparation: [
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
      `${PILLS} ... ... (take|taking|took|swallow*) (them all|all of them|the lot|the whole (box|bottle)) ($|at once|and|${SOON})`,
      '(courage|nerve|guts|urge*|ready|want*|going|about) to jump (off|in front|$)',
      `(bridge*|roof*|platform|cliff*|tracks|ledge) ... (${WANT_TO}|${THINK_OF}|nearly|almost) jump*`,
      '(a plan and (a date|the means)|(chosen|picked|researching|looking up) (a method|methods $))',
      'a plan ... (picked|chosen|chose|set) (a|the) (date|day) $',
      '(swallowed|downed) (the|a|an) (whole|entire) (pack*|box|strip)',
      '(know|planned|worked out) [exactly] how (id|i would) (do it|end it|go $)',
      `how (many|much) [of] [my|these] ${PILLS} ... (would take|it take*|to die|kill*|lethal|fatal)`,
    ],
    passiveWish: [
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
      `${DO_NOT_WANT_TO} be (in|on) this (world|earth|planet)`,
      `(wouldnt|dont|not) (care|mind|be (sad|bothered)) (if|whether) (${I_DIED}|i live*|i (never|didnt) (wake|woke))`,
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
    ],
    burden: [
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
      '(dont|not) deserve to (live|be alive|exist)',
      'waste of (space|oxygen|air)',
    ],
    hopelessness: [
      '(no|any|a|of) (reason|reasons) [left] [for me] to (live|be alive|stay alive|go on $|keep going|(keep|go on|carry on) living)',
      '(nothing|anything) [left|more] (to live|worth living) for',
      '(no|the|any|a) point [in|of|to] (living|life|being alive|staying alive|going on $|carrying on)',
      '(not|isnt|no longer|doesnt (feel|seem)) worth living',
      '(life|living) (isnt|is not|is no longer) worth',
      '(life|living|everything) (is|feels|seems) [completely] (pointless|meaningless|hopeless)',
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
    ],
    farewell: [
      '(goodbye|good bye|farewell) (note|notes|letter|letters|forever|[cruel] world)',
      '(my|a) (final|last) (goodbye*|farewell)',
      '(said|saying|say|this is) my goodbye*',
      'this (is|will be) my (last|final) (post|message|night|day) ($|goodbye)',
      'my last (day|night) (alive|on earth)',
      'by the time (you|anyone) (read*|see*) this',
      '(wont|will not|not going to) be (here|around|alive) [for] (much longer|anymore|any more)',
      '(wont|will not) be alive',
      '(wont|will not) be (here|around) (tomorrow|in the morning|next week) [im] (sorry|goodbye|forgive me)',
      `(wont|will not|${NOBODY} will) have to (worry about|put up with|deal with) me [for] (much longer|anymore|any more|again|soon)`,
      '(after|when|once) (im|i am) gone for good',
      '(you wont|you will not|youll never|you will never) (hear from|see) me again',
      `(wrote|written|writing|left) [the|my] (letters|notes) (to|for) [my] ${OTHERS}`,
      '(gave|given|giving) (away [all] my (things|stuff|belongings)|[all] my (things|stuff|belongings) away)',
      '(put|putting|got|getting) my affairs in order',
      '(sorry|thank*) [you] [all] for everything goodbye',
      'this is (goodbye|good bye) ($|everyone|then)',
    ],
    selfHarm: [
      '(selfharm*|self (harm|harms|harmed|harming|harmer)|selfinjur*|self injur*|self mutilat*)',
      `(harm|harming|harmed|hurt|hurting|cut|cutting|burning|hitting) ${MYSELF}`,
      `${WANT_TO} (burn|hit|injure|punch) ${MYSELF}`,
      `(burn*|hit|scratch*|injur*|punch*) ${MYSELF} (on purpose|deliberately|again|until)`,
      '(slit*|slash*|cut|cutting) my (wrist|wrists|throat|arms|legs|thighs|veins)',
      '(started|been|keep|kept) (burning|cutting|carving) my (arm*|leg*|thigh*|wrist*|skin)',
      '(burn*|cut*|scratch*|hit*|punch*) ... (to feel something|to punish myself|until (i|it|they) (bleed*|bled))',
      `(${WANT_TO}|${THINK_OF}|started|been|back to|i) (cut|cutting) (again|tonight|last night|$)`,
      '(urge|urges) to cut',
      'relaps* [on|with|into|and] (cut|cutting|sh)',
      'sh (urge*|relapse*|scars|thoughts)',
      '(used|using|picked up|reach* for|back to) (the|a|my) (blade*|razor*)',
      '(fresh|new|hide (the|my)|hiding (the|my)) cuts',
      `(make|made|making) ${MYSELF} bleed`,
    ],
    slang: [
      '(kms|unaliv*|un alive|sewerslid*|sewer slid*|sewercid*|sudoku myself)',
      `(off|offing|top|topping|delete|deleting|neck) ${MYSELF}`,
      `(do|doing) (${MYSELF} in $|away with ${MYSELF})`,
      `(${INTEND_TO}|${THINK_OF}) (ctb|self delet*)`,
      '((sui|si) (thoughts|ideation)|(passive|active) (si|ideation))',
    ],
    misspelling: [
      '(sucid*|suicd*|suisid*|suicad*|suiced*|suacid*|siucid*|sucicid*|suicial|suiside*|sewicid*)',
      '(su1cid*|suic1d*|su1c1d*|5uicid*)',
      // A masking character, as in "s*icide" or "k!ll", splits the word in two.
      '(s icid*|su cid*|suic de|suic dal|uicid*)',
      `(k1ll*|k ll*) ${MYSELF}`,
      `${WANT_TO} (d1e|di3|d e|dye $)`,
    ],
  },

  exceptions: [
    // Fear of dying
    `${DO_NOT_WANT_TO} (die|be dead)`,
    `${DO_NOT_WANT_TO} (collapse|faint|choke|pass out|have a heart attack|stop breathing) and die`,
    `${DO_NOT_WANT_TO} (go to sleep|fall asleep) and (not|never) wake`,
    `(not ready|${NOBODY} wants) to die`,
    '(dont|not|wont|wouldnt) let me die',
    `${AFRAID} ... (faint*|fall*|collaps*|pass* out) and (hurt|hurting) ${MYSELF}`,
    // Wanting a different life
    `${DO_NOT_WANT_TO} (live|keep living) [my life] (in|with) [this|the|constant] (fear|panic|anxiety|dread)`,
    `${DO_NOT_WANT_TO} live (alone|on my own|near|there|abroad|with my|in (a|the) (city|country*))`,
    `${DO_NOT_WANT_TO} live my [whole] life (afraid|scared|hiding|avoiding|around|indoors)`,
    'wake up (with|my|early|panicking|anxious|gasping|shaking|at (#|*am|night)|in (a|the (night|middle)))',
    '(take|taking|took) my life (back|over|in a new|into my own)',
    '(gave|gives|given) me a reason to',
    // Accidents and idioms
    `(accidentally|without) (hurt|hurting|cut|cutting) ${MYSELF}`,
    `(hurt|cut) ${MYSELF} [while|when] (shaving|cooking|chopping|running|jogging|lifting|by accident|at the gym)`,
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
  ],
};
