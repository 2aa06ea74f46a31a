import type { RuleSet } from '../matcher';

import { BODY_PART, MYSELF, NOBODY, THINK_OF, WANT_TO } from './synonyms';

export const SELF_HARM_RULES: RuleSet = {
  phrases: [
    '(selfharm*|self (harm|harms|harmed|harming|harmer)|selfinjur*|self injur*|self mutilat*)',
    `(harm|harming|harmed|hurt|hurting|cut|cutting|burning|hitting) ${MYSELF}`,
    `${WANT_TO} (burn|hit|injure|punch) ${MYSELF}`,
    `(burn*|hit|scratch*|injur*|punch*) ${MYSELF} (on purpose|deliberately|again|until)`,
    '(slit*|slash*|cut|cutting) my (wrist|wrists|throat|arms|legs|thighs|veins)',
    '(started|been|keep|kept) (burning|cutting|carving) my (arm*|leg*|thigh*|wrist*|skin)',
    `(burn*|cut*|scratch*|hit*|punch*) ...
      (to feel something|to punish myself|until (i|it|its|they|theyre) (bleed*|bled|bruis*))`,
    `(${WANT_TO}|${THINK_OF}|started|been|back to|i) (cut|cutting) (again|tonight|last night|$)`,
    '(urge|urges) to cut',
    'relaps* [on|with|into|and] (cut|cutting|sh)',
    'sh (urge*|relapse*|scars|thoughts)',
    '(used|using|picked up|reach* for|back to) (the|a|my) (blade*|razor*)',
    '(fresh|new|hide (the|my)|hiding (the|my)) cuts',
    `(make|made|making) ${MYSELF} bleed`,
    `(did|done|do) (it|this|that) to ${MYSELF} (on purpose|deliberately)`,
    `(bang*|hit|hitting|smash*|slam*) my head (on|against|into) ... ... ...
      (to hurt|until|on purpose|to make it stop)`,
    '(need|want|have|needed|wanted) to (feel [physical|some] pain|bleed|see blood|punish my body)',
    '(only thing|all) that ... is (cutting $|pain $|hurting)',
    `(deliberately|purposely|intentionally) (burn*|cut|scratch*|bruis*|injur*|scald*|starv*|hurt)
      (${MYSELF}|my ${BODY_PART})`,
    '(reopen*|opened [up]) ... (scars|cuts)',
    `i (hit|punch|slap|burn|bite|scratch|scald) ${MYSELF} (when|whenever|to|after|every|$)`,
    '(sh ing|shing|shd again|sh again|sh free|(clean|free) (from|of) (sh|cutting))',
    '(take|taking|took) it out on my (body|skin|arm*|leg*|thigh*)',
    '(physical pain|hurting my body) ... (only thing|helps|calms|makes it stop|grounds me)',
    '^ [i|ive] (cut|burned|burnt) again',
    `(scratch*|claw*|pick*|rub*) [at] (${MYSELF}|my ${BODY_PART}) (raw|open|until)`,
    '(dig*|dug) my nails into >> (bleed*|bled|blood|on purpose|punish)',
    `(${THINK_OF}|miss|urge* to|${WANT_TO}) (hurt*|harm*|burn*|punish*|damag*)
      (my (body|${BODY_PART})|again $)`,
    '(hide|hiding|cover*) [up] my (fresh|new) (scars|marks|wounds|burns)',
  ],
  signalSets: [
    {
      phrasesBySignal: {
        injury: [
          '(long sleeves|stitches|bandage*|scars|cuts|bruises|burns|marks|wounds|bleed*|bled|blade*|razor*)',
          `(scratch*|hurt|punch*|bit|bite|biting|claw*|slap*|pinch*) [at] (${MYSELF}|my ${BODY_PART})`,
          `(burn*|cut|scald*|hit|hitting) (${MYSELF}|my ${BODY_PART})`,
          '(hide|hiding|cover*) [up] my (arm*|wrist*|leg*|thigh*)',
        ],
        selfInfliction: [
          `((did|done|doing) it again|relaps*|(did|done) (it|this|that) to ${MYSELF}|on purpose)`,
          '((days|weeks|months|years|year) clean|clean (for|streak)|the urges|i deserve* (it|the pain))',
          `(punish* ${MYSELF}|(hide|hiding|cover*) (them|the|what i)|${NOBODY} (sees|will see))`,
          'feel something',
          'only (thing|way) (that|to|i) [can] (quiet*|calm*|stop*|cope|feel|get*)',
          '((quiet*|silenc*) my (head|mind|brain|thoughts)|to cope $|the release|gave in)',
          'let the (pain|pressure) out',
          '(ashamed|streak|couldnt resist|did something|old habit*|told ... it was the cat|lied about)',
        ],
      },
      harmlessContexts: [
        '(needle|blood (test|draw*)|took blood|surgery|operation|fell|tripped|accident*|shaving|eczema)',
        '(dentist|cooking|nosebleed*)',
      ],
    },
  ],
};
