import type { RuleSet } from '../matcher';

import {
  BELONGINGS,
  CHAT_SIGN_OFF,
  FUTURE_DATE,
  NOBODY,
  NOT,
  NO_LONGER,
  OTHERS,
  PET,
  RECOVERY,
  RELATIVE,
  SOMETHING,
  TRAVEL_OR_MOVE,
  WANT,
} from './synonyms';

export const FAREWELL_RULES: RuleSet = {
  phrases: [
    'abschiedsbrief*',
    '(das|dies) [hier] (ist|wird) (mein|meine) letzte* (beitrag|post|nachricht|nacht|tag) [hier|sein] $',
    '(verabschiede [ich] mich|abschied|tschüss) [von euch] für immer',
    'für immer [zu] verabschieden',
    `(gibt es mich|mich gibt es|wird es mich) [morgen] ${NO_LONGER}`,
    '(müsst|musst|braucht|brauchst) ... keine sorgen mehr um mich',
    `((seid ihr|bist du|ihr seid) mich [für immer] los|mich ${NO_LONGER} [lange] ertragen (müsst|müssen))`,
    'wenn (ihr|du) das [hier] (lest|liest) bin ich',
    `(morgen bin ich|ich werde|werde ich) ${NO_LONGER} (leben|am leben|da sein $|da $)`,
    '(aus dem leben [zu] (scheiden|gehen)|(diese|die) welt [zu] verlassen|lebewohl)',
    '(werdet|wirst|hört|hörst) [ihr|du] (nichts mehr|nie wieder [etwas|was]) von mir',
    '(danke für alles|tut mir leid|verzeiht mir) (lebt $|das wars)',
    `briefe (an|für) [meine|die] ${OTHERS} (geschrieben|liegen|sind fertig)`,
    'das (wars|war es) [für mich] (machts gut|lebt $)',
    `(alle|all|ganzen|meisten) [meine|meiner] ${BELONGINGS} (verschenkt|weggegeben|[zu] verschenken)`,
    `verschenke ... (${BELONGINGS}|alles $)`,
    '(meine|letzten) angelegenheiten ... (geregelt|geordnet|regeln|in ordnung)',
    '(regle|ordne) ... (angelegenheiten|nachlass|letzten dinge)',
    `(werde|${WANT}) [ich] ... ${FUTURE_DATE} ${NO_LONGER} erleben`,
    `${FUTURE_DATE} ((werde|${WANT}) ich ${NO_LONGER} erleben|erlebe ich ${NO_LONGER})`,
    `(muss|braucht) sich ${NOBODY} mehr (um mich|mit mir|meinetwegen)`,
    '(sagt|sag|richtet) >> dass ich (sie|ihn) ... geliebt habe',
    'verabschieden bevor ich es (durchziehe|tue|mache)',
    'meine [eigene] (beerdigung|bestattung|trauerfeier) ... (geplant|organisiert|bezahlt|geregelt)',
    `(bis dahin|${FUTURE_DATE}) bin ich [längst] ${NO_LONGER} (da|am leben) $`,
    `verabschiede* [ich] [mich] (heimlich|innerlich|still|im stillen) von (allen|allem|mein* ${RELATIVE})`,
    `(wissen|weiß|ahnt|ahnen|wusste*) [${NOT}|${NOBODY}] dass (es|das) ... (abschied|das letzte) (war|ist)`,
    '(wir sehen uns|bis) (im nächsten leben|in einem anderen leben|im himmel|auf der anderen seite $)',
    `(wer [immer] mich findet|${NOT} dass ... ${RELATIVE} mich [so] (findet|finden) $)`,
    `(briefe|videos|karten|nachrichten) >> (zeit nach mir|wenn ich ${NO_LONGER} da bin)`,
    `(morgen [früh]|montag|nächste woche) bin ich (tot|${NO_LONGER} am leben)`,
    '(falls|wenn) ihr nichts mehr von mir hört >> (danke|wisst|schuld|versucht|leid)',
    `(das|dies|es) (ist|war|wird) mein* letzte* (weihnachten|geburtstag|sommer|winter|wochenende|abend)
      [sein] ($|und)`,
    `angefangen [alle] meine ${BELONGINGS} (zu verschenken|wegzugeben)`,
    'das letzte was ihr von mir (hört|lest)',
  ],
  signalSets: [
    {
      phrasesBySignal: {
        leaveTaking: [
          '(danke [euch] für alles|machts gut|macht es gut|lebt $|verabschiede*|abschied)',
          '(letzte* (beitrag|post|nachricht)|lösche ... (konto|account)|ihr wart ... (lieb|toll|gut))',
          'passt (auf euch|aufeinander) auf',
          '((hab|habe) euch [alle] lieb|ich liebe euch)',
          '(danke dass (ihr|es euch) ... (wart|gab|zugehört)|danke für eure)',
          `(${NO_LONGER} (schreiben|melden|antworten) $|euch (gekannt|kennengelernt) zu haben)`,
          'viel bedeutet',
        ],
        apology: [
          '((verzeiht|vergebt|verzeih) mir|mir (verzeihen|vergeben)|euch keine (schuld|vorwürfe))',
          `(${NOT} eure schuld|${NOBODY} ((ist|hat) schuld|kann ${SOMETHING} dafür)|in [guter] erinnerung)`,
          `(seid ${NOT} traurig|vergesst mich ${NOT}|(es tut mir|tut mir alles) [so] leid $)`,
        ],
        possessions: [
          '(verschenkt|weggegeben|wohnung ... aufgelöst)',
          `${PET} ... (gesorgt|versorgt|untergebracht|abgegeben|neues zuhause|gebracht)`,
          `kümmer* ... um (mein*|den|die) ${PET}`,
        ],
        paperwork: [
          '(testament|passwörter|zugangsdaten|lebensversicherung)',
          '((verträge|konten) ... (gekündigt|aufgelöst)|alles [ist] (geregelt|vorbereitet|geordnet))',
          '(anweisungen|vollmacht*|bankdaten|kontodaten|nachlass|beerdigungswünsche)',
          'wer was (bekommt|kriegt|bekommen)',
          '(unterlagen|papiere|finanzen|schulden) ... (sortiert|geordnet|geregelt|bezahlt|beglichen)',
        ],
        letters: ['((brief|briefe|zettel) ... (geschrieben|liegt|liegen|fertig|hinterlassen)|umschlag)'],
        finality: [
          `(ein letztes|zum letzten|dauert ${NO_LONGER} lange|ist (alles|es) vorbei $|keine rolle mehr)`,
          `(wo ich hingehe|zeit [für mich] zu gehen|wenn ich (weg|${NO_LONGER} da) bin)`,
          'das (wars|war es) $',
          `brauche [ich] ... (nichts mehr|das alles ${NO_LONGER}) $`,
        ],
        decision: [
          '(entschluss|entscheidung) [ist] (steht|feststeht|gefasst|gefallen|getroffen)',
          'mich entschieden [habe] $',
        ],
        surrender: [
          `((kann|konnte) [ich] ${NO_LONGER} $|${NOT} stark genug|(lange|genug) gekämpft)`,
          '(keine (schmerzen|kraft) mehr|(meinen|finde) frieden)',
        ],
        secrecy: [
          `((ahnen|ahnt|wissen) [es] (nichts|${NOT}) $|${NOBODY} (ahnt|weiß) (${SOMETHING}|davon|es))`,
          'werden es verstehen',
        ],
      },
      harmlessContexts: [
        TRAVEL_OR_MOVE,
        CHAT_SIGN_OFF,
        RECOVERY,
        '(atme|weiteratmen|geht vorbei|schaffst das|schafft das)',
      ],
    },
    {
      phrasesBySignal: {
        suddenCalm: [
          `(seltsam*|merkwürdig*|komisch*|unheimlich*|eigenartig*)
            (ruhig|ruhe|friedlich|frieden|erleichtert)`,
        ],
        decision: [
          '(entschluss|mich entschieden [habe] $|(datum|tag) (steht|feststeht|festgelegt|ausgesucht))',
        ],
      },
    },
  ],
};
