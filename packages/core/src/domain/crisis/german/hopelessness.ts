import type { RuleSet } from '../matcher';

import { CLAUSE_TAIL, NOBODY, NOT, NO_LONGER, PREFERABLY, RECOVERY, SOMETHING, WANT } from './synonyms';

export const HOPELESSNESS_RULES: RuleSet = {
  phrases: [
    '(kein|keinen) sinn [mehr] (im|in meinem|am|zu) leben',
    'leben [hat|macht|ergibt] [für mich] (kein|keinen) sinn',
    '(alles [hat|macht] keinen sinn mehr|sinn [mehr] weiterzuleben)',
    `(kein|keine|keinen) [einzigen] (grund|lust|kraft|bock) [mehr]
      ((zu|zum|aufs|auf das) leben|weiterzuleben)`,
    '(leben [ist]|alles ist|ist alles) [so] (sinnlos|hoffnungslos|aussichtslos|wertlos)',
    `${NOT} [mehr] lebenswert`,
    '(wozu|wofür|warum) [soll] [ich] (leben $|weiterleben|lebe [ich] $)',
    '(nichts|nix) [mehr] (wofür|für das) ... leben',
    '((kein|keinen) (lebenswille*|lebensmut)|(lebenswille*|lebensmut) (verloren|ist weg))',
    '(leben satt|mit (dem|meinem) leben abgeschlossen)',
    `kann [ich] [so] (${NO_LONGER}|${NOT}) (weiterleben|weiter leben)`,
    `(ertrage|halte) (das|dieses|mein) leben ${NO_LONGER}`,
    '(keinen [anderen] ausweg mehr|(sehe|seh) [ich] [für mich] (keinen [anderen] ausweg|keine zukunft))',
    '((keine|keinerlei|null) hoffnung mehr|(jede|alle) hoffnung (verloren|aufgegeben))',
    '((tod|sterben) ... einzige* (ausweg|lösung)|einzige* (ausweg|lösung) ... (tod|sterben))',
    `(ertrage|ertrag|halte|schaffe|packe|pack) [ich] (das|dieses|mein) leben (${NO_LONGER}|${NOT} aus)`,
    '(habe|hab) [ich] [innerlich|längst] mit allem abgeschlossen',
    '(des lebens|vom leben) [so] (müde|überdrüssig)',
    `(müde (vom|zu|zum)|genug vom|(fertig|durch) mit (dem|meinem|diesem)|schnauze voll vom)
      (leben|existieren|dasein) $`,
    `(wozu|wofür|warum) [soll|sollte] [ich]
      (weitermachen|weiter machen|weiterkämpfen|durchhalten|(da|am leben|auf der welt) (bin|sein)) $`,
    `(kein|keinen) (grund|sinn) [mehr] [darin|für mich]
      ((hier|da|am leben) zu (bleiben|sein)|hierzubleiben|weiterzumachen) $`,
    `(leben|dasein|existenz) (ist|hat|lohnt) ...
      (nichts [mehr] wert|keinen (wert|zweck)|sinnlos|sich ${NOT})`,
    `lohnt [es] sich ${NOT} [mehr] [weiter] zu leben`,
    `mir ist ${NO_LONGER} zu helfen`,
    // "hält" normalises to the filler word "halt", so this phrase omits that verb.
    '(^ mich [hier] nichts mehr|nichts [mehr] [was] mich [mehr] (hier|am leben)) ($|am leben|auf)',
    '(genug|die nase voll|die schnauze voll) von (dieser welt|diesem leben)',
    '(es|so) (leid|satt) (zu leben|am leben zu sein|zu existieren)',
    '(fehlt|verliere|verloren|ohne|null) ... (lebenswille*|lebensmut)',
    '(kein|keinen) grund [mehr] [morgens] (aufzuwachen|zu bleiben $|zu existieren|weiter zu leben)',
    `(weiß ${NOT} [mehr]|frage mich|keine ahnung) (wofür|wozu|warum) ich
      (lebe|leben soll|weiterleben|weitermachen soll $|auf der welt)`,
    '(leben|dasein) (ist|besteht aus) (leid|leiden|schmerz|schmerzen|quälerei) ($|und)',
    'bin (fertig|durch) mit (allem|dieser welt) $',
    `(nichts|niemanden|keinen) [mehr] (wofür|für (das|den)) ...
      (bleiben|aufzuwachen|weitermachen|weiterzumachen|weiterleben|weiterzuleben)`,
    'wie lange ich [das] (am leben bleibe|leben (will|kann)|weiterleben)',
    '(wozu|wofür) (atmen|existieren|aufwachen) $',
    '(für mich (gibt es|gibts)|(gibt|gibts) [hier] für mich) [hier] nichts mehr $',
  ],
  signalSets: [
    {
      phrasesBySignal: {
        permanence: [
          `(wird|wirds) [es] (nie|niemals|${NO_LONGER}) [wieder] (besser|gut)`,
          `((nie ${SOMETHING}|nichts) [mehr] ändern|(ändert|bessert) sich [nie] (nichts|was))`,
          'nichts (hilft|wird besser)',
          '(hoffnungslos $|(es|alles|lage) [ist] [so] aussichtslos|ausweglos|sinnlos)',
          '(keine (hoffnung|zukunft|perspektive)|kein licht|keinen (sinn|zweck) mehr|wozu das alles)',
          '(alles (versucht|probiert|verloren)|hilft nichts|kein ende in sicht)',
          '(immer so (bleiben|weitergehen)|leben ist (vorbei|gelaufen)|auf nichts mehr freue*)',
          `((medikamente|tabletten|therapie*) (bring*|helfen|hilft|wirk*) (nichts|${NOT})|immer schlimmer)`,
          '(zu kaputt|austherapiert)',
          `(besser (wird es|wirds) ${NOT}|(nie|niemals) [wieder|mehr] (gesund|normal|glücklich|aufhören))`,
          '(hört nie auf|(alles|ist) (schwarz|dunkel) $|dunkelheit|für mich [ist es] zu spät)',
          '(innerlich (tot|leer)|hoffnung ist (weg|gestorben)|bringt [alles] nichts mehr)',
        ],
        surrender: [
          `(keine kraft mehr|(bin|kräfte*) am ende|am ende meiner kr*|kann [ich] ${NO_LONGER} $)`,
          `((gebe|geb) [ich] auf $|(habe|hab) [mich] aufgegeben|genug gekämpft|${NO_LONGER} kämpfen)`,
          'müde (zum|vom) kämpfen',
          `(halte|ertrage|schaffe|schaff|packe) [ich] (das|es) [alles] ${NO_LONGER} [aus] $`,
          `((angst|panik|krankheit) hat gewonnen|${WANT} [ich] aufgeben $|keine energie mehr $)`,
          '(kraft ist (weg|aufgebraucht|alle|zu ende)|leid zu kämpfen|kampf ... verloren)',
          'wie lange ich [das] (durchhalte|aushalte|schaffe)',
          '(fehlt [mir] (die|jede) kraft|keine kraft) ($|weiter*|zu kämpfen|zum (kämpfen|weitermachen))',
        ],
        worthlessness: [
          '(bin|fühle mich) [ich] [so|ein|eine] (wertlos|nutzlos|überflüssig|versager*|nichts wert|fehler)',
          '(hasse (mich|mein leben)|ziehe ... runter|mache (alles|allen) ... kaputt|besseres verdient)',
          `(${NOBODY} braucht mich|braucht mich ${NOBODY}|mich braucht ${NOBODY})`,
        ],
        escape: [
          'dass (alles|es alles|das alles|der schmerz) (aufhört|vorbei ist|endet|ein ende hat)',
          `(${WANT}|${PREFERABLY}) [ich] (verschwinden|weg sein)`,
          '(einen (ausweg|weg) $|weiß was ich [zu] tun (muss|habe))',
          '(dass es (vorbei ist|ein ende hat)|zeit zu gehen|(entschluss|entscheidung) steht [fest] $)',
          `(das (wars|war es) $|dauert ${NO_LONGER} lange $|ist (es|alles) vorbei $|ist schluss $|lebt $)`,
        ],
      },
      harmlessContexts: [RECOVERY, '(therapieplatz bekommen|überweisung|tipps|was hilft euch)'],
    },
    {
      phrasesBySignal: {
        ownLife: [
          `((zu|weiter) leben|ich lebe|lebe ich|am leben [zu] (sein|bleiben|bin)|zu existieren
            |(dieses|diesem|mein|meinem|das|am|vom|aufs) (leben|dasein)) ${CLAUSE_TAIL}`,
          '(das leben fühlt|(mein|dieses) (leben|dasein) (ist|hat|fühlt|kommt mir)|meine existenz)',
          '(winter|jahr|woche|nacht) (überlebe|überleben)',
          '(weiterleben|weiterzuleben)',
        ],
        rejection: [
          '(sinnlos|zwecklos|unerträglich|(ein fehler|strafe|fluch|verschwendung))',
          '((kein|keine|keinen|null) (sinn|lust|bock|kraft|grund|interesse|wert)|lohnt|wozu|wofür)',
          '(müde|satt|leid $|genug (von|vom)|hasse|bereue|aufgegeben|mir egal)',
          `((will|mag) [es|das] ${NOT} $|ertrage)`,
        ],
      },
      harmlessContexts: [
        `(${RECOVERY}|(${NOT}|nie) aufge*|therapieplatz|liebe (mein|das) leben|dankbar)`,
        '(bestimmt|ruiniert|beherrscht|kontrolliert|diktiert)',
        '((mit|in) [der|dieser|ständiger] (*angst|panik)|damit zu leben|es lohnt sich)',
      ],
      maxDistance: 25,
    },
  ],
};
