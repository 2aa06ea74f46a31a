import type { RuleSet } from '../matcher';

import {
  ALIVE,
  FOREVER,
  MYSELF,
  NOBODY,
  NOT,
  NO_LONGER,
  OPTIONAL_TIME,
  PET,
  PILLS,
  PREFERABLY,
  RECOVERY,
  RELATIVE,
  SOMETHING,
  THINK_OF,
  TRAVEL_OR_MOVE,
  WANT,
  WOULD_BE,
} from './synonyms';

export const DIRECT_STATEMENT_RULES: RuleSet = {
  phrases: [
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
    `(umbringen|töten) (${WANT}|könnte|könnt|werde|sollte|würde) ich mich`,
    `(^|und) (sterben|tot sein) (${WANT}|würde) ich ($|${PREFERABLY})`,
    `(für nichts|${NOT} für mich) [mehr] garantieren`,
    `(bin|fühle) ... vor mir [selbst|selber] ${NOT} [mehr] sicher`,
    `(bevor|dass) ich [nacht|nachts|abend|gleich|wieder] (eine dummheit|${SOMETHING} (dummes|endgültiges))
      (mache|tue|tu|begehe)`,
    `einzige* grund ... (warum|dass|weshalb|wieso) ich (lebe|(da|am leben) bin|es ${NOT} (tue|getan|mache))`,
    `(lebe|bleibe|halte) [ich] (wegen|für) [mein*|der|die|den|des] (${RELATIVE}|${PET}|andere*)
      ($|weiter|am leben|durch)`,
    `(${WOULD_BE} ich|ich ${WOULD_BE}) (längst|lange) (tot|${NO_LONGER} ${ALIVE})`,
    'leider ... (überlebt|gerettet|rechtzeitig gefunden)',
    '(bereue|schade|wütend) >> (überlebt|gerettet)',
    // "hält" normalises to the filler word "halt", so these phrases omit that verb.
    `(mein|meine) (${RELATIVE}|${PET}) [halten] mich (davon ab $|am leben|hier $)`,
    'einzige (was|das) mich (davon abhält $|abhält|am leben|hier $)',
    '(meinem|dem|diesem) (leiden|leid|elend|dasein) ein ende [zu] (setzen|machen|bereiten)',
    '(setze|setz|mache|mach|bereite) [ich] ... (leiden|leid|elend|dasein) ... ein ende',
    `(denke|gedanke*|überlege*) >> ((${FOREVER}|freiwillig) zu gehen|zu gehen [also] (ganz|${FOREVER}) $)`,
    `(traue|trau) [ich] mir ... (selbst|selber) ${NOT} [mehr] ($|über den weg)`,
    '(nach|seit|bei) meinem (ersten|letzten|zweiten) versuch >> (intensiv*|gefunden|überlebt|geschlossene*)',
    `(diesmal|dieses) ... (findet|rettet|stoppt) mich ${NOBODY}`,
    '(gedanke*|denke ... (daran|dran|darüber nach)) schluss zu machen $',
    `(mache|mach|tue|tu) [ich] (nacht|gleich|abend) (${SOMETHING} (dummes|endgültiges)|eine dummheit)`,
    `${NOT} (versprechen|garantieren) dass ich ... ((da|hier|am leben) bin|lebe|mir nichts)`,
    `(versucht [habe|hab]|vor|beschlossen|plane|plan|davor|${THINK_OF}) (es|das alles|das ganze) zu beenden
      $`,
    `dass (es|das) (vorbei ist|aufhört|endet) ${NOT} >> (alles|mein leben|das leben) $`,
    `(tod|sterben) (ist|bleibt|${WOULD_BE}|scheint|erscheint|als) ...
      (einzige*|letzte*|beste*|option|lösung)`,
    `(tu|tue|mache|mach) (es|das) ${NOT} weil ... (mich finden|daran zerbrech*|${NOT} verkraft*)`,
    `keine angst [mehr] (vor dem|vorm) (tod|sterben) >>
      (wünsche|hoffe|sehne|(vor dem|vorm) (leben|weiterleben))`,
    'mich ... (aus dem weg [zu] räumen|aus der welt [zu] schaffen|auslöschen|auszulöschen)',
    `das leben [zu] nehmen (${WANT}|werde|würde|könnte|habe|hab) ich mir`,
  ],
  signalSets: [
    {
      phrasesBySignal: {
        thoughts: ['(die|diese|diesen|den|solche|schlimme*|gewisse*|finstere*) (gedanken|impulse*)'],
        risk: [
          `(${NOT} [mehr] sicher vor|(sollte|darf) ... ${NOT} allein*|in die tat)`,
          '((sie|das|es) (umsetze*|umzusetzen)|nachgebe*|nachzugeben|konkret|konkreter|notfallvertrag)',
          `(${PILLS}|messer|scharfe*) ... (weggeschlossen|wegschließen|weggenommen|versteck*)`,
        ],
      },
    },
    {
      phrasesBySignal: {
        deterrent: [
          `(hindert mich|mich [davon] (ab $|abhält|zurück $)|(kann|könnte) ... ${NOT} antun)`,
          'hätte ich es [längst] (getan|gemacht)',
        ],
        aftermath: [
          '(mich (finden|findet|fände)|ohne (mutter|mama|vater|papa) auf*|zurückzulassen|zurücklassen)',
          '(meinem grab|mich beerdigen)',
          `gedanke an (mein*|die) (${RELATIVE}|${PET})`,
          `(ohne (mein*|die) (${RELATIVE}|${PET})|(${RELATIVE}|${PET}) ${NOT} ${WOULD_BE})`,
        ],
      },
    },
    {
      phrasesBySignal: {
        euphemism: [
          '(wie|wann|wo) ich es (mache|tue|tun werde|machen (werde|würde)|tun würde) $',
          '(bereit zu gehen|(es|das) (durchzuziehen|durchziehe*)|ziehe [ich] es durch)',
          '((letzte*|einzige*|anderen) ausweg|ihr wisst was ich meine|letzten schritt|eine dummheit)',
          '(es (fast|beinahe) getan|nacht ist es (so weit|soweit))',
        ],
        severity: [
          '(krisendienst|*seelsorge|geschlossene*|intensivstation|frieden (gemacht|geschlossen))',
          `(${FOREVER}|am ende meiner|kein zurück|mich findet|kann ${NO_LONGER} $)`,
        ],
      },
      harmlessContexts: [`(${TRAVEL_OR_MOVE}|${RECOVERY}|exposition|aufzug|kino|stau)`],
    },
  ],
};
