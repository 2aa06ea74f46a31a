export const WANT_TO = `((want*|wish*|long*|like|love|prefer|ready|deserve*|urge*|desire|tempted) to|wanna
  |rather|sooner)`;
export const INTEND_TO = `(${WANT_TO}|(going|about|bout|abt|plan*|decid*|intend*|try*|tried|need|ways
  |time) to|gonna|finna|imma)`;
export const THINK_OF = `((think*|thought*|fantasi*|obsess*|dream*)
  [a lot|alot|more [and more]|all (day|night|the time)|every (day|night)|daily|again] (of|about|abt|bout)
  |consider*|contemplat*|(feel*|felt) like|plan* on|close to)`;
export const DO_NOT_WANT_TO = `((dont|didnt|doesnt|not|no longer) [think i]
  ((want*|wnat|wan|wish) (to|2)|wanna|wanto))`;
export const CANNOT = '(cant|cannot|can not|couldnt|can no longer|dont think i can)';
export const I_WOULD = '(i|id|i would|i could|ill|i will)';
export const NOBODY = '(nobody|no one|noone)';
export const MYSELF = '(myself|my self|meself|mysel|myselfe)';
export const PILLS = '[sleeping] (pills|tablets|meds|medication|painkillers|paracetamol|benzos)';
export const VEHICLE = '[a] (bus|car|train|truck|lorry)';
export const I_DIED = `(i (die|died)|killed me|${VEHICLE} (hit|ran) me|i (got|was|were) (hit by|run over))`;
export const SOON = '(tonight|today|tomorrow|soon|now|this (week|weekend|evening|month))';
export const ABSENT = `(dead|gone|(not|no longer) (here|around|alive)
  |out of (the (picture|way)|their lives))`;
export const AFRAID = '(afraid|scared|terrified|frightened|fear*|worr*|convinced|what if)';
export const RELATIVE = `(family|kid*|child*|son|sons|daughter*|[little] (boy|boys|girl|girls)
  |little (one|ones)|baby|grandkids|parents|mum*|mom*|mother|dad*|father|sister*|brother*|partner*
  |husband*|wife*|boyfriend*|girlfriend*|friends|loved ones)`;
export const OTHERS = `(everyone*|everybody*|they|theyd|theyll|them|people|world|${RELATIVE})`;
export const PET = '(dog*|cat|cats|pet|pets|rabbit*|horse*)';
export const I_AM = '(im|i am|ive been|ive become|i have become|i feel [like]|feel like|feeling [like])';
export const ANYMORE = '(anymore|any more|any longer|much longer|no more)';
export const FOREVER = '(forever|for good|permanently|once and for all)';
export const WILL_NOT = '(wont|will not|will no longer|not going to|not gonna|shant)';
export const HOPE = '(wish*|hope|hopes|hoped|hoping|pray*|beg|begging|fantasi*|daydream*)';
export const ALIVE = '(alive|here|around|on [this|the] (earth|planet)|in (this|the) world)';
export const IF_I_WERE_GONE = `(if|when|once|after) (i|im|id) [was|were|am|had]
  (died|dead|gone|disappeared|vanished|(wasnt|werent|not|no longer)
  (${ALIVE}|there anymore|in (it|the picture|(his|her|their) li*))|(didnt|never) exist*|never been born
  |(didnt|never) (wake|woke) up)`;
export const BELONGINGS = '(things|stuff|belongings|possessions|savings|everything i own)';
export const DANGEROUS_PLACE = `(bridge|roof|rooftop|cliff*|tracks|railway|ledge|multi storey|river
  |the edge|platform)`;
export const BODY_PART = '(arm|arms|leg|legs|thigh*|wrist*|skin|body|head|face)';
export const TRAVEL_OR_MOVE = `(holiday*|vacation|trip|flight|abroad|moving (house|to|out|in|next|day)
  |the move|emigrat*|declutter*|new (flat|job|house)|for (work|the weekend|a week)|wedding|clinic|rehab
  |surgery|operation)`;
export const CHAT_SIGN_OFF = `(see you (tomorrow|soon|later|next|on *day)
  |(speak|talk|chat|back) (tomorrow|soon|later|on|next|in a)|night all|off to bed|for (now|today|tonight)
  |typos|rant*|long post)`;
export const RECOVERY = `((im|am|been) (doing|feeling) [much] better|recovered|panic free
  |used to (think|feel|believe)|i was wrong|it does get better|getting there|proud of myself)`;
export const NOT_EXIST = `(be dead|not (exist|be alive|wake up)|never (have (existed|been born)|wake up)
  |die in my sleep)`;
export const FUTURE_DATE = `([my|the] next (birthday|year|month|summer|spring|christmas)|my birthday
  |christmas|[the] (new year|summer|spring|winter|autumn)|the end of the (year|month)|old age|#|thirty
  |forty|fifty)`;
export const PANIC_FEAR = `(afraid|scared|frightened|(i|biggest) fear|fear* (of|that)|worr*|convinced
  |what if|terrif*|scares me|is scary|dread*|phobia|health anxiety
  |(thought|think|thinking|sure|felt like|feel* like|as if)
  (i was|im|id|i am|i could|i might|i would|youre|you are) [going to|gonna|about to] (die|dying)
  |(felt|feel*) like (dying|death)|(not|wont|wasnt|cant|didnt) [going to|gonna] (die|dying))`;
export const CLAUSE_TAIL = `($|${ANYMORE}|at all|like this|when|if|and|but|now|these days)`;
