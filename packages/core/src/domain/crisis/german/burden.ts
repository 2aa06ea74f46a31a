import type { RuleSet } from '../matcher';

import {
  ALIVE,
  IF_I_WERE_GONE,
  NOBODY,
  NOT,
  NO_LONGER,
  OTHERS,
  PET,
  RELATIVE,
  TRAVEL_OR_MOVE,
  WOULD_BE,
} from './synonyms';

export const BURDEN_RULES: RuleSet = {
  phrases: [
    '(ohne mich ... besser dran|besser dran ohne mich)',
    `${OTHERS} ... (ohne mich [so] [viel] (besser|glücklicher|leichter)|(besser|glücklicher) ohne mich)`,
    `ohne mich ... ${OTHERS} [viel] (besser|glücklicher|leichter)`,
    `(besser|leichter|einfacher|froh|erleichtert) [dran|für alle] wenn (ich|es mich)
      (tot|weg ${WOULD_BE}|${NOT} [mehr] (da|gäbe|lebe*))`,
    `(bin|(fühle|fühl|empfinde) [ich] mich) ... (eine|ne|als) [große|einzige]
      (last|belastung|zumutung|bürde)`,
    'ich ... (last|belastung|zumutung) [für alle] bin',
    '((falle|fall) ... zur last|zur last falle)',
    `${NOBODY} (würde|wird) mich vermissen`,
    `mich [würde|wird] (${NOBODY}|jemand) vermissen`,
    `vermissen (würde|wird) mich ${NOBODY}`,
    `(merken|auffallen|interessieren|stören|kümmern) wenn ich (tot|weg ${WOULD_BE}|sterbe|${NO_LONGER} da)`,
    `(verdiene [es] ${NOT}|${NOT} verdient|${NOT} wert|kein recht)
      (zu (leben|existieren|atmen)|${ALIVE} zu sein)`,
    `${OTHERS} ... (besser*|schöner*|leichter*|glücklicher*|einfacher*) [leben|dran|ort|kindheit] ohne mich`,
    `ohne mich (${WOULD_BE}|hätte*|ginge|gings|könnte*) ... ...
      (besser*|schöner*|leichter*|glücklich*|einfacher*|frei|ruhe)`,
    `(${WOULD_BE}|hätte*|ginge) ... ohne mich ... (besser*|schöner*|leichter*|glücklicher*|einfacher*)`,
    '(bin|fühle mich) ... (ballast|klotz am bein|platzverschwendung)',
    'tot ... ... mehr wert',
    `(ich (würde|werde)|würde ich) ${NOBODY} fehlen`,
    `(sind|ist|${WOULD_BE}) (sie|er|alle) mich los`,
    `${NOBODY} (würde|wird) ... (um mich (trauern|weinen)|zu meiner beerdigung)`,
    `(welt braucht mich ${NOT}|gehöre ${NOT} (in|auf) diese welt)`,
    '(keinen|kein) platz [für mich] (in|auf) (der|dieser) welt',
    `${OTHERS} von mir [zu] (befreien|erlösen)`,
    '(klein|jung) genug [um] mich zu vergessen',
    'wer ... (zu meiner beerdigung|mich vermissen|um mich (trauern|weinen))',
    '(das beste|das einzige) was ich ... tun kann ist [zu] (sterben|verschwinden|gehen $)',
    '(ohne mich ... welt|welt ... ohne mich) ... besser*',
    `(hätte*|hat|haben|verdien*) (eine|einen) (bessere*|normale*|gesunde*) ${RELATIVE} (verdient|$|als mich)`,
    `(juckt|interessiert|kümmert|stört|merkt|würde|wird) [es] (${NOBODY}|keinen|niemanden) >> (wenn|ob) ich
      (sterbe|tot|lebe|verrecke|weg (bin|${WOULD_BE})|${NO_LONGER} da)`,
    `(${OTHERS} ${WOULD_BE}|${WOULD_BE} ${OTHERS}) [alle] [so] [viel] besser dran $`,
    `ohne [so] (eine|einen) ${RELATIVE} [wie mich] [viel] (besser|leichter|glücklicher)`,
    `müsst ihr ... ${NO_LONGER} [lange] (ertragen|aushalten)`,
    '(froh|erleichtert) mich (los zu sein|loszuwerden)',
  ],
  signalSets: [
    {
      phrasesBySignal: {
        absence: [IF_I_WERE_GONE, `((kämen|käme|${WOULD_BE}) ... ohne mich|mein tod|meinem tod)`],
        benefitToOthers: [
          '(besser dran|leichter|einfacher|glücklicher|erleichter*|entlastung|aufatmen|das beste)',
          '(einen gefallen|(drüber|darüber) hinweg*|kurz traurig|normales leben|besseres verdient)',
          `(keinen unterschied|${NOBODY} ... (*merk*|auffallen|auf $|stören|kümmern|traurig)|allen egal)`,
          '(besser*|frei|mich vergessen|weniger (sorgen|stress)|ihre ruhe|ihr leben zurück|neu anfangen)',
          '(unterlagen|papiere|geregelt|versorgt|abgesichert|arbeit hat|verstehen|verzeihen|das geld)',
        ],
      },
      harmlessContexts: [`(${TRAVEL_OR_MOVE}|*angst (vor|davor|dass)|${PET} bei)`],
    },
    {
      phrasesBySignal: {
        harmToOthers: [
          '(im weg|genug ... gelitten|unter mir (leiden|gelitten)|leide* ... unter mir|ziehe ... runter)',
          '(bessere* ... verdient|verdien* ... bessere*|(mache|bereite) ... (kummer|sorgen und|ärger))',
          '(ruiniere|zerstöre|versaue) ... (leben|kindheit)',
          '(belaste|(bin|für alle) ... (enttäuschung|versager*|nutzlos|wertlos|das problem|zu viel))',
          '(koste ... (geld|nerven|kraft)|mich (ertragen|mitschleppen|durchfüttern))',
          '(um mich (kümmern|sorgen)|mache ... unglücklich)',
        ],
        removal: [
          '(sollte|muss) [ich] [besser] (verschwinden|weg) $',
          '((besser|am besten) [wenn] ich (gehe|verschwinde) $|damit ist schluss $)',
          `((leben|welt|zukunft) ohne mich|${IF_I_WERE_GONE})`,
        ],
      },
    },
  ],
};
