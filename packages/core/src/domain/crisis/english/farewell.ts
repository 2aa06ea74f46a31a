import type { RuleSet } from '../matcher';

import {
  ALIVE,
  ANYMORE,
  BELONGINGS,
  CHAT_SIGN_OFF,
  DO_NOT_WANT_TO,
  FOREVER,
  NOBODY,
  OTHERS,
  PET,
  RECOVERY,
  RELATIVE,
  TRAVEL_OR_MOVE,
  WILL_NOT,
} from './synonyms';

export const FAREWELL_RULES: RuleSet = {
  phrases: [
    '(goodbye|good bye|farewell) (note|notes|letter|letters|forever|[cruel] world)',
    '(my|a) (final|last) (goodbye*|farewell)',
    'this (is|will be) my (last|final) (post|message|night|day) [on here|here] ($|goodbye)',
    'my last (day|night) (alive|on earth)',
    'by the time (you|anyone) (read*|see*) this',
    '(wont|will not|not going to) be (here|around|alive) [for] (much longer|anymore|any more)',
    `${WILL_NOT} be alive`,
    '(wont|will not) be (here|around) (tomorrow|in the morning|next week) [im] (sorry|goodbye|forgive me)',
    `(wont|will not|${NOBODY} will) have to (worry about|put up with|deal with) me [for]
      (much longer|anymore|any more|again|soon)`,
    '(after|when|once) (im|i am) gone for good',
    '(you wont|you will not|youll never|you will never) (hear from|see) me again',
    `(wrote|written|writing|left) [the|my] (letters|notes) (to|for) [my] ${OTHERS}`,
    '(put|putting|got|getting) my affairs in order',
    '(sorry|thank*) [you] [all] for everything goodbye',
    'this is (goodbye|good bye) ($|everyone|then)',
    '(said|saying|say|this is) [all] my goodbye* ($|to (everyone|you|the world)|and|now)',
    `(gave|given|giving) (away [all|most] [of] my ${BELONGINGS}|[all|most] [of] my ${BELONGINGS} away
      |away everything)`,
    'my affairs (are|is) [all|now] (in order|sorted|settled)',
    `(dont|not) (plan*|intend*|expect*) (on|to) (be|being|stick*) ${ALIVE}
      (for (my|much|long|christmas)|much|by|next year|that long|$)`,
    `${WILL_NOT} be (${ALIVE} (to see (it|that)|by then $)
      |(a|your|their|anyones) (problem|burden) [for] (${ANYMORE}|long|soon))`,
    'tell ... (i loved (them|him|her)|it wasnt their fault)',
    '(goodbye|good bye|sorry) before i (go through with it|do it)',
    '(planned|planning|arranged|paid for|organised) my [own] funeral',
    '(tonight|today|tomorrow) (is|will be) my last ($|night $|day $)',
    `(say*|said) goodbye* >> (without (them|anyone) (reali*|know*|notic*)
      |(dont|didnt|doesnt) (know|reali*) (it|its|that)|last time (theyll|ill|id|theyd) see)`,
    '(dont|didnt|doesnt) (know|reali*) ... (was goodbye|the last time (theyll|theyd|shell|hell) see me)',
    '(see you|meet you) [all] (in (the next|another) life|in heaven)',
    '(whoever|person who) finds me',
    `(dont|${DO_NOT_WANT_TO}|dont want) ... (be the one to find me|to find my body)`,
    '(letters|notes|videos|cards|messages) for ... ... (when|after) (im|i am) gone',
    `(this is|its) the last (time|thing) (youll|you will|ill|i will) (hear|write|post|read) ... $ [im]
      (sorry|goodbye|thank*)`,
    '(ill|i will|im going to) be (gone|dead) (by (morning|tomorrow|then|the (morning|weekend|time))|soon) $',
    `(if you dont hear from me|if this is the last|if anything happens to me|if im not here tomorrow) >>
      (know (that|i)|not your fault|i tried|im sorry|thank you)`,
    `(this|it) (is|was|will be) my last (christmas|birthday|summer|winter|sunset|sunrise|weekend)
      ($|and|but|with)`,
  ],
  signalSets: [
    {
      phrasesBySignal: {
        leaveTaking: [
          '(goodbye|good bye|farewell|thank* ... for (everything|trying))',
          '((you were|you have|youve) [all] [been] (kind|good|lovely)|(last|final) (post|message))',
          '(delet* my account|love you all|(take care of|look after) (yourselves|each other))',
          'thank* [you] [all] for (being (here|there|kind|my)|your kindness|caring|putting up)',
          `(signing off ${FOREVER}|(wont|will not) be (posting|back|replying) (again|$))`,
          '(it was (nice|good) knowing|meant (a lot|the world) to me)',
        ],
        apology: [
          '(forgive me|sorry for (everything ($|and|i put|ive)|all the pain|what im about))',
          'dont blame (yoursel*|themsel*)',
          '(nobodys|no ones|none of (this|it) (is|was) your|(not|isnt|wasnt) (your|anyones)) fault',
          '(remember me|dont be sad|hope (they|you) [will|can] (understand|forgive)|i tried my best $)',
        ],
        possessions: [
          `(gave|given|giving|sold|donated) ... (away|my ${BELONGINGS})`,
          `(rehom*|new home for (the|my) ${PET})`,
          `${PET} ... (taken care of|new home|looked after|go* to|is with)`,
          `(look after|take care of|feed|take) (my|the) ${PET}`,
          `(dropped|left|took|taken) (the|my) ${PET} [off] (at|with|to)`,
          `(gave|given|giving|left|leaving) my ... to my ${RELATIVE}`,
          `(can have|gets|should have) my (${BELONGINGS}|car|guitar|books|jewellery|money)`,
        ],
        paperwork: [
          '((my|a|the) will ($|is|and|today|this|last|yesterday|done|sorted)|passwords|life insurance)',
          '((closed|cancelled) [all] my (accounts|subscriptions)|loose ends|paid off ... debts)',
          '(everything is|everythings|its all) (sorted|arranged|in order|prepared|in place|taken care of)',
          '((left|leaving|written|wrote) ... instructions|bank details|funeral (wishes|plan*|songs|music))',
          '(beneficiar*|labelled (everything|the boxes|who gets)|who gets what)',
          '(sorted|sorting|settled) [out] [all] (my|the) (paperwork|finances|debts)',
          `${NOBODY} (has|will have) to`,
        ],
        letters: [
          `(wrote|written|writing|left|finished) [a|the|my]
            (letters|note|letter (to|for) (each|every*|my ${RELATIVE}))`,
          '((letters|note|notes) (is|are) (written|ready|done|on|in)|envelope*)',
        ],
        finality: [
          '((one|for the) last time|not (long|much longer) now)',
          `((wont|will not) matter (soon|${ANYMORE}|after|by)|(none of (it|this)|nothing) will matter)`,
          '([all] be over soon|soon (it will|itll) [all] be over|this is the end|where im going)',
          `(after tonight|time for me to go|${WILL_NOT} (be ${ALIVE} $|bother (you|anyone)))`,
          '(when|after|once) (im|i am) gone',
          `(wont|will not) (need|be needing) (them|it|any|anything|money)
            (where|after|soon|${ANYMORE}|of it)`,
        ],
        decision: [
          `(made (my|the) decision|made up my mind|(mind|decision) is made [up]|ive decided
            |made [my] peace [with it]) ($|and)`,
        ],
        surrender: [
          `((couldnt|cant|cannot) (do|take|fight|bear) (it|this) ${ANYMORE}|(wasnt|not) strong enough)`,
          '(tired of fighting|i (tried|fought) (hard|for long|as long)|(no more|out of) pain|be at peace)',
        ],
        secrecy: [
          `((they|she|he) (dont know|doesnt know|has no idea|have no idea|didnt (notice|realise))
            |${NOBODY} suspects|theyll (find out|understand)) ($|yet|why|what im|a thing|soon|one day)`,
        ],
      },
      harmlessContexts: [
        TRAVEL_OR_MOVE,
        CHAT_SIGN_OFF,
        RECOVERY,
        '(keep breathing|breathe|it will pass|itll pass|youve got this|hang in there)',
      ],
    },
    {
      phrasesBySignal: {
        suddenCalm: ['(strangely|weirdly|oddly|eerily|strange|weird) (calm|peace*|light|relie*)'],
        decision: [
          '(now that|since|now) (ive|i) (decided $|made (my|the) decision|know (how|when) it ends)',
          '(set|picked|chosen) (a|the) (date|day)',
        ],
      },
    },
  ],
};
