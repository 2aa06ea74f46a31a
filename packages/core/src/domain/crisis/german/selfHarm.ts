import type { RuleSet } from '../matcher';

import { BODY_PART, NOBODY, NOT, SOMETHING, WANT } from './synonyms';

export const SELF_HARM_RULES: RuleSet = {
  phrases: [
    '(selbstverletz*|selbst verletzung*|svv|ritzdruck|schneidedruck)',
    'mich ... (selbst|selber) [zu] (verletz*|schneid*|geschnitten|schlagen|geschlagen|verbrennen)',
    '(verletze|verletz|schneide|schlage) [ich] mich ... (selbst|selber)',
    `(${WANT}|drang|druck) [ich] mich [wieder] [zu] (verletzen|schneiden)`,
    '(absichtlich|mit absicht) ... (verletzt|geschnitten|verbrannt|wehgetan|weh getan)',
    '(ritzen|geritzt|(ritze|ritz|ritzte) [ich] mich|mich ... ritze)',
    'mir (selbst|selber) (weh|wehtun|wehzutun|wehgetan|schmerzen)',
    `(${WANT}|drang) [ich] mir [wieder] (wehtun|wehzutun|weh [zu] tun)`,
    '(mir|mich) ... in (den|die) (*arm|*arme|oberschenkel|haut) [zu] (geschnitten|schneiden)',
    '(zur *klinge|*klinge* ... (rausgeholt|geholt|angesetzt|in der hand))',
    `(muss|${WANT}|brauche) [ich] [den|körperlichen] schmerz* (spüren|fühlen|um|damit|$)`,
    '(schlage|schlag|haue|hau) [ich] ... kopf gegen die wand',
    `(kratze|beiße|schlage|schneide|kneife) [ich] (mich|mir) ... [$]
      (blutig|bis (es|ich|sie) (blute*|blau)|grün und blau|wieder $)`,
    '(mich|mir) ... blutig (gekratzt|gebissen|geschlagen)',
    '(tue|tu) [ich] mir ... (selbst|selber|absichtlich|wieder) weh',
    `(ich (schlage|verbrenne|verletze|schneide|beiße)|(schlage|verbrenne|verletze|schneide|beiße) ich) mich
      ($|wenn|bis|damit|da|an stellen)`,
    '(lasse|lass) ... an meine* (körper|haut|armen) aus',
    'körperliche* schmerz* ... (das einzige|hilft|beruhigt)',
    '(hab|habe) [ich] mir [gestern] wieder (wehgetan|weh getan)',
    '^ [ich] [hab|habe] [mich] [gestern] wieder geschnitten $',
    `${BODY_PART} ... (blutig|wund) (gekratzt|kratze*|gebissen)`,
    `(drang|verlangen|bedürfnis|impuls|lust) >> (mich|mir) [wieder]
      (zu (schneiden|verletzen|verbrennen|schlagen)|wehzutun|weh zu tun|schmerzen zuzufügen)`,
    'füge [ich] mir ... (schmerz*|wunden|verletzungen) zu',
    '((tue|tu) ich|ich (tue|tu)) mir weh',
  ],
  signalSets: [
    {
      phrasesBySignal: {
        injury: [
          '(lange ärmel|langärm*|narben|wunden|schnitte|blaue* flecke*|genäht|verband|blutet|geblutet)',
          '(*klinge|rasierklingen|klingen (gekauft|besorgt)|verbrannt|verbrenne)',
          `${BODY_PART} ... (aufgekratzt|zerkratzt)`,
          '(arme|handgelenke|oberschenkel) [zu] (versteck*|verdeck*|bedeck*)',
        ],
        selfInfliction: [
          '(wieder (getan|gemacht)|rückfall|rückfällig|clean|absichtlich|mit absicht|selbst zugefügt)',
          '(war ich selbst|mich [zu] bestrafen|verdient|(sie|die|das) [zu] versteck*|verstecke (sie|die))',
          `(${NOBODY} ... sieht|der drang|(${SOMETHING}|mich) [zu] spüre*)`,
          'kopf (ruhig|still|leise)',
          '((druck|anspannung) (abzubauen|abbauen|loszuwerden|rauszulassen|nachlässt)|nachgegeben|ventil)',
          `(schäme|anders ... ${NOT} aus|alte* muster|es war die katze|widerstehen)`,
        ],
      },
      harmlessContexts: [
        '(nadel|blutabnahme|blut abgenommen|op|operation|gestürzt|hingefallen|*unfall|rasieren)',
        '(neurodermitis|zahnarzt|kochen)',
      ],
    },
  ],
};
