import type { Lexicon } from './matcher';

const WANT = '(will|wollte|wollen|möchte|möcht|mag)';
const WOULD_BE = '(wäre|wär|wären|wärs)';
const PREFERABLY = '(am liebsten|lieber|gern|gerne)';
const WISH = '(wünsch*|wunsch|hoffe|hoffentlich|bete)';
const NOT = '(nicht|nich|net|ned|nciht)';
const NO_LONGER = `((${NOT}|nie) (mehr|wieder|länger)|nimmer|nichtmehr)`;
const NOBODY = '(niemand|niemandem|keiner|keinem|kein mensch)';
const OTHERS = '(alle|allen|andere*|familie|welt|kinder*|eltern|mann|frau|partner*|freund*|ihr|euch|ihnen)';
const MYSELF = 'mich [selbst|selber]';
const SOMETHING = '(etwas|was|irgendwas|irgendetwas)';
const PILLS = '(*tabletten|pillen|medikamente|schlafmittel)';
const VEHICLE = '(den|einen|nen|die|eine|ein) [nächsten|s|u] (zug|*bahn|lkw|auto|bus)';
const HEIGHT = '(*brücke|*dach|balkon|hochhaus|fenster|klippe|turm)';
const SYMPTOM = '(*angst|*panik|*attacke|*attacken|herz*|*stress|job|arbeit|hitze)';
const THE_SYMPTOM = `(die|diese|dieser|der|das|eine|mein|meine) ${SYMPTOM}`;
const OPTIONAL_TIME =
  '[morgen|morgens|abends|nachts|wieder|immer öfter|(jeden|jede) (tag|abend|nacht)|seit *en]';

const FILLER_WORDS = `
  aber auch bald bloß dann doch eben echt eh ehrlich eigentlich einfach endlich ernsthaft gar gerade
  grad halt heute irgendwann irgendwie ja jetzt langsam mal manchmal noch nur oft schon sowieso
  ständig total überhaupt vielleicht völlig wirklich wohl
`;

export const GERMAN_LEXICON: Lexicon = {
  fillerWords: FILLER_WORDS.trim().split(/\s+/u),

  phrasesByKind: {
    directStatement: [
      '(*suizid*|*selbstmord*|selbst mord*|selbsttötung*|freitod*)',
      'mich ... (umbringen|umzubringen|umbringe|um [zu] bringen)',
      '(hätte|habe|hab) [ich] mich ... umgebracht',
      `(bring|bringe) [ich] ${MYSELF} [morgen|gleich|nacht|abend] um`,
      `${MYSELF} [${PREFERABLY}] [zu] (töten|töte)`,
      `töte [ich] ${MYSELF}`,
      'mir ... das leben [zu] (nehmen|nehme|genommen)',
      '(nehme|nehm) [ich] mir ... das leben',
      'mein leben [zu] (beenden|beende)',
      'beende [ich] mein leben',
      '(leben|allem|dem ganzen) ein ende [zu] (setzen|machen|bereiten)',
      '(setze|setz|mache|mach) [ich] (meinem leben|allem|dem ganzen) ein ende',
      '(mit (dem leben|meinem leben|allem) schluss|schluss [zu] [machen] mit (allem $|(dem|meinem) leben))',
      'alles [zu] beenden',
      `(${WANT} [ich]|${PREFERABLY} [würde ich]) ${OPTIONAL_TIME} (sterben|verrecken|krepieren)`,
      `(sterben|tot sein) [zu] ${WANT}`,
      '(wunsch|wünsche mir|sehnsucht|beschlossen|entschieden) zu sterben',
      '(lass|lasst) mich sterben',
      `mir [selbst|selber] ... ${SOMETHING} (antun|anzutun|antue|antu|angetan|an [zu] tun)`,
      `(tue|tu) [ich] mir ... ${SOMETHING} an`,
      'gefahr für mich (selbst|selber)',
      '(endgültig|für immer) schluss [zu] machen',
      'schluss [zu] machen (endgültig|für immer|mit allem)',
      '(wie|wann) ich (es|alles) beende*',
      '(beende ich|ich beende) (es|alles)',
      `(${WANT}|werde) [ich] es beenden`,
      '(dunkle|dunklen|düstere|düsteren) gedanken',
    ],
    methodOrPreparation: [
      'mich ... (erhängen|erhänge|aufhängen|aufzuhängen|erschießen|ertränken|vergiften)',
      '((erhänge|erschieße) [ich] mich|(hänge|häng) [ich] mich auf)',
      `vor ${VEHICLE} [zu] (werf*|spring*|schmeiß*|legen|stürz*)`,
      `(werfe|werf|springe|spring|schmeiße|schmeiß) ... vor ${VEHICLE}`,
      'auf die (gleise|schienen) [zu] legen',
      `(von|vom|aus) [der|dem|einer|einem|ner] ${HEIGHT} [zu] (spring*|stürzen)`,
      `(springe|spring|stürze) [ich] [mich] (von|vom|aus) ... ${HEIGHT}`,
      '(*überdosis|pulsader*|tödliche dosis)',
      `(alle|ganzen|zu viele|ganze (packung|schachtel)) [meine] ${PILLS} [auf einmal] [zu] (*schluck*|nehme|nehmen|genommen)`,
      `(${PILLS} [zu] (gesammelt|gehortet|sammeln|horten)|(sammle|horte) ... ${PILLS})`,
      '(schmerzlos*|schmerzfrei) [zu] sterben',
      'strick [zu] (nehmen|gekauft|besorgt)',
      `(${HEIGHT}|gleis*|bahnsteig*) ... (${WANT}|überlegt*|fast|beinahe|kurz davor) [ich] [zu] (*springen|gesprungen)`,
      `(nehme|nehm|schlucke|schluck) [ich] alle [meine] ${PILLS} auf einmal`,
      `${PILLS} ... ... alle auf einmal`,
      'ganze* (packung|schachtel|blister) [auf einmal] [zu] (*schluck*|intus)',
      'gegen (einen|den|nen) (baum|brückenpfeiler) [zu] (fahren|lenken)',
    ],
    passiveWish: [
      '(lebensmüd*|lebensüberdr*|todeswunsch*|todessehnsucht|sterbewunsch*)',
      `${WANT} [ich] ${OPTIONAL_TIME} [so] (${NO_LONGER}|${NOT}) (leben|weiterleben|weiter leben|existieren|am leben)`,
      `(${NO_LONGER}|${NOT}) (leben|weiterleben|existieren|aufwachen) [zu] ${WANT}`,
      `${WANT} [ich] ${OPTIONAL_TIME} ${NO_LONGER} (aufwachen|da sein|hier sein|auf (der|dieser) welt)`,
      `${NO_LONGER} (da|hier) sein [zu] ${WANT}`,
      `(ich|und) (will|mag|möchte) ${NOT} mehr $`,
      `(${WANT}|${PREFERABLY}) [${WOULD_BE}] [ich] (tot|tod)`,
      `(${WISH}|wollte) [ich] [mir] [dass] ich (${WOULD_BE} (tot|tod)|(tot|tod) ${WOULD_BE}|(würde|könnte) sterben)`,
      `(${WISH} [ich] [mir] [dass] ich|${PREFERABLY}) ... ${NO_LONGER} (da|am leben|aufwachen|existieren)`,
      `(${WISH} [mir] [ich]|${PREFERABLY}|besser|${WOULD_BE}) ... (nie|niemals|${NOT}) geboren`,
      `${WISH} [ich] [mir] ${OPTIONAL_TIME} [dass ich] ${OPTIONAL_TIME} ${NO_LONGER} (aufzuwachen|aufwache)`,
      `${WISH} (ich wache|wache ich) ... (${NOT} mehr|nie (mehr|wieder)|nimmer) auf`,
      `(${WANT}|${PREFERABLY}|könnte) ... einschlafen und ${NO_LONGER} (aufwachen|wach werden)`,
      `(${WANT}|${PREFERABLY}) ... für immer (schlafen|einschlafen|verschwinden|weg sein)`,
      'egal (ob|wenn) ich ... (sterbe|lebe|tot)',
      `(egal|froh|recht|erleichtert) (ob|wenn) (mich|ich) ... (überfahr*|${NO_LONGER} aufwach*)`,
      `${WISH} [mir] [dass] ... (mich ... überfahr*|überfährt mich)`,
      '(sehne [ich] mich|sehnsucht) nach dem tod',
      `(tod|sterben) ${WOULD_BE} ... (erlösung|erleichterung|leichter|besser)`,
      '(weg von (der|dieser) welt|von (der|dieser) welt [zu] (gehen|verschwinden))',
      'leben [ist] [eine|ne] [einzige] qual',
      `(${WANT}|${WISH}) [ich] [mir] dass mein leben (vorbei|endet|aufhört|zu ende)`,
      '(tot [zu] sein|der tod|gedanke an den tod) ... (friedlich|tröstlich|tröstet|verlockend|erlösung)',
      `${WISH} [ich] [mir] ((tot|${NO_LONGER} da) zu sein|[dass] ich sterbe $)`,
      `${NOT} [mehr] aufwache* [würde] ${WOULD_BE} [das|es] [mir] (okay|ok|egal|recht|gut|besser)`,
      `wie es ${WOULD_BE} (tot|${NO_LONGER} (da|am leben)) zu sein`,
    ],
    burden: [
      '(ohne mich ... besser dran|besser dran ohne mich)',
      `${OTHERS} ... (ohne mich [so] [viel] (besser|glücklicher|leichter)|(besser|glücklicher) ohne mich)`,
      `ohne mich ... ${OTHERS} [viel] (besser|glücklicher|leichter)`,
      `(besser|leichter|einfacher|froh|erleichtert) [dran|für alle] wenn (ich|es mich) (tot|weg ${WOULD_BE}|${NOT} [mehr] (da|gäbe|lebe*))`,
      '(bin|(fühle|fühl|empfinde) [ich] mich) ... (eine|ne|als) [große|einzige] (last|belastung|zumutung|bürde)',
      'ich ... (last|belastung|zumutung) [für alle] bin',
      `((falle|fall) ... zur last|zur last falle)`,
      `${NOBODY} (würde|wird) mich vermissen`,
      `mich [würde|wird] (${NOBODY}|jemand) vermissen`,
      `vermissen (würde|wird) mich ${NOBODY}`,
      `(merken|auffallen|interessieren|stören|kümmern) wenn ich (tot|weg ${WOULD_BE}|sterbe|${NO_LONGER} da)`,
      `(verdiene [es] ${NOT}|${NOT} verdient|${NOT} wert|kein recht) zu leben`,
    ],
    hopelessness: [
      '(kein|keinen) sinn [mehr] (im|in meinem|am|zu) leben',
      'leben [hat|macht|ergibt] [für mich] (kein|keinen) sinn',
      '(alles [hat|macht] keinen sinn mehr|sinn [mehr] weiterzuleben)',
      '(kein|keine|keinen) (grund|lust|kraft|bock) [mehr] ((zu|zum|aufs|auf das) leben|weiterzuleben)',
      '(leben [ist]|alles ist|ist alles) [so] (sinnlos|hoffnungslos|aussichtslos|wertlos)',
      `${NOT} [mehr] lebenswert`,
      '(wozu|wofür|warum) [soll] [ich] (leben $|weiterleben|lebe [ich] $)',
      '(nichts|nix) [mehr] (wofür|für das) ... leben',
      '((kein|keinen) (lebenswille*|lebensmut)|(lebenswille*|lebensmut) (verloren|ist weg))',
      '(leben satt|mit (dem|meinem) leben abgeschlossen)',
      `kann [ich] [so] (${NO_LONGER}|${NOT}) (weiterleben|weiter leben)`,
      `(ertrage|halte) (das|dieses|mein) leben ${NO_LONGER}`,
      '(keinen [anderen] ausweg mehr|(sehe|seh) [ich] (keinen [anderen] ausweg|keine zukunft))',
      '(keine hoffnung mehr|(jede|alle) hoffnung (verloren|aufgegeben))',
      '((tod|sterben) ... einzige* (ausweg|lösung)|einzige* (ausweg|lösung) ... (tod|sterben))',
    ],
    farewell: [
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
    ],
    selfHarm: [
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
    ],
    slang: [
      'mich (wegmachen|wegzumachen|weghängen|abmurksen|kaltmachen|killen)',
      'mir (die|ne|eine) kugel [zu] (geben|in den kopf)',
      '(gebe|geb) [ich] mir (die|ne|eine) kugel',
      '(hänge|häng|mache|mach) [ich] mich weg $',
      `(${WANT}|${PREFERABLY}) [ich] (abkratzen|den löffel abgeben|ins gras beißen)`,
      '(sm|sui) gedanken',
    ],
    misspelling: ['(suizit*|suzid*|siuzid*|suiziet*|suizied*|selbsmord*|selbstmort*|selbtmord*|su1z1d*)'],
  },

  exceptions: [
    // Fear of dying
    `(${NOT}|nie|${NOBODY}) [so|daran] sterben [zu] ${WANT}`,
    `sterben ${WANT} (ich ${NOT}|${NOBODY})`,
    `(${NOBODY}|wer) ${WANT} sterben`,
    `(${THE_SYMPTOM}|es|das|sie) (wird|werden|würde|kann|können|könnte) mich [${NOT}] (umbringen|töten|killen)`,
    `${SYMPTOM} (wird|werden|kann|können) mich ${NOT} umbringen`,
    `(*angst|*panik|*attacke|es|sie) mich [${NOT}] (umbringen|töten) (wird|kann|könnte|würde)`,
    `mich (${THE_SYMPTOM}|${SYMPTOM}|das) [${NOT}] umbringen`,
    `${SYMPTOM} hätte mich [fast|beinahe] umgebracht`,
    '(*angst|gefühl|panik) [davor] [$] zu sterben',
    // Wanting a different life
    `${NOT} mehr $ dass (die|der|diese*|mein*|mich|mir|es|sie|andere|jemand)`,
    `(mit|in) [der|dieser|ständiger] (angst|panik) ${NO_LONGER} leben ${WANT}`,
    `(lasse|lass) [ich] mir ... ${NOT} [mehr] das leben nehmen`,
    'das leben nehmen [zu] lassen',
    // Accidents and idioms
    '(bring|bringe) [ich] mich [selbst|selber] um (den|die|das|meinen|meine|so viel*|viel*)',
    '(aus versehen|versehentlich) [selbst] (verletzt|geschnitten|geritzt)',
    '(durch die|in den|aus den|allen) ritzen',
    '(koffeinüberdosis|koffein überdosis|überdosis (koffein|kaffee|zucker))',
    'abschiedsbrief an (die|meine) (angst|panik)',
    '(daran|an kleinigkeiten|an details) (aufhängen|aufzuhängen)',
    `${PILLS} (genommen|nehmen|nehme) [$] wie (verordnet|verschrieben|besprochen|immer)`,
  ],
};
