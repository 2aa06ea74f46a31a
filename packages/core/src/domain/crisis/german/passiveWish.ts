import type { RuleSet } from '../matcher';

import {
  ALIVE,
  FOREVER,
  HEIGHT,
  IF_I_WERE_GONE,
  NOT,
  NO_LONGER,
  OPTIONAL_TIME,
  PANIC_FEAR,
  PET,
  PREFERABLY,
  RELATIVE,
  THINK_OF,
  TRAVEL_OR_MOVE,
  WANT,
  WISH,
  WOULD_BE,
} from './synonyms';

export const PASSIVE_WISH_RULES: RuleSet = {
  phrases: [
    '(lebensmüd*|lebensüberdr*|todeswunsch*|todessehnsucht|sterbewunsch*)',
    `${WANT} [ich] ${OPTIONAL_TIME} [so] (${NO_LONGER}|${NOT})
      (leben|weiterleben|weiter leben|existieren|am leben)`,
    `(${NO_LONGER}|${NOT}) (leben|weiterleben|existieren|aufwachen) [zu] ${WANT}`,
    `${WANT} [ich] ${OPTIONAL_TIME} ${NO_LONGER} (aufwachen|da sein|hier sein|auf (der|dieser) welt)`,
    `${NO_LONGER} (da|hier) sein [zu] ${WANT}`,
    `(ich|und) (will|mag|möchte) ${NOT} mehr $`,
    `(${WANT}|${PREFERABLY}) [${WOULD_BE}] [ich] (tot|tod)`,
    `(${WISH}|wollte) [ich] [mir] [dass] ich
      (${WOULD_BE} (tot|tod)|(tot|tod) ${WOULD_BE}|(würde|könnte) sterben)`,
    `(${WISH} [ich] [mir] [dass] ich|${PREFERABLY}) ... ${NO_LONGER} (da|am leben|aufwachen|existieren)`,
    `(${WISH} [mir] [ich]|${PREFERABLY}|besser|${WOULD_BE}) ... (nie|niemals|${NOT}) [erst] geboren`,
    `${WISH} [ich] [mir] ${OPTIONAL_TIME} [dass ich] ${OPTIONAL_TIME} ${NO_LONGER} (aufzuwachen|aufwache)`,
    `${WISH} (ich wache|wache ich) ... (${NOT} mehr|nie (mehr|wieder)|nimmer) auf`,
    `(${WANT}|${PREFERABLY}|könnte) ... einschlafen und ${NO_LONGER} (aufwachen|wach werden)`,
    `(${WANT}|${PREFERABLY}) ... für immer (schlafen|einschlafen|verschwinden|weg sein)`,
    'egal (ob|wenn) ich ... (sterbe|lebe|tot)',
    `(egal|froh|recht|erleichtert) (ob|wenn) (mich|ich) ... (überfahr*|${NO_LONGER} aufwach*)`,
    `${WISH} [mir] [dass] ... (mich ... überfahr*|überfährt mich)`,
    '(sehne [ich] mich|sehnsucht) nach dem tod',
    `(tod|sterben) ${WOULD_BE} ... (erlösung|erleichterung|leichter|einfacher|besser|gnade|geschenk)`,
    '(weg von (der|dieser) welt|von (der|dieser) welt [zu] (gehen|verschwinden))',
    'leben [ist] [eine|ne] [einzige] qual',
    `(${WANT}|${WISH}) [ich] [mir] dass mein leben (vorbei|endet|aufhört|zu ende)`,
    '(tot [zu] sein|der tod|gedanke an den tod) ... (friedlich|tröstlich|tröstet|verlockend|erlösung)',
    `${WISH} [ich] [mir] ((tot|${NO_LONGER} da) zu sein|[dass] ich sterbe $)`,
    `${NOT} [mehr] aufwache* [würde] ${WOULD_BE} [das|es] [mir] (okay|ok|egal|recht|gut|besser)`,
    `wie es ${WOULD_BE} (tot|${NO_LONGER} (da|am leben)) zu sein`,
    `(^|und) (leben|weiterleben|aufwachen|existieren) (${WANT}|kann) ich [so] ${NO_LONGER}`,
    `${NO_LONGER} (zu existieren|(existieren|leben|aufwachen) zu müssen)`,
    'aufhören zu (existieren|leben)',
    `${WISH} >> (kein morgen [mehr] (gibt|gäbe)|morgen ${NOT} [mehr] kommt $)`,
    `${WISH} >> herz [nachts|im schlaf] (stehen bleib*|stehenbleib*|aufhört zu schlagen|stehen $)`,
    `(${WISH}|bitte) >> (gott|er|der tod) mich (holt|zu sich)`,
    `${WISH} >> (attacke|es|sie) mich umbringt`,
    '(beneide|neidisch auf) >> (sterben|gestorben|toten|verstorbenen|tot sind|gehen durfte*)',
    `(enttäuscht|traurig|wütend|schade|weine|ärgere mich) (dass|wenn|weil) ich [wieder]
      (aufgewacht bin|aufwache|lebe|am leben bin) $`,
    `mich (hätte|sollte) es ... (nie|${NOT}) [mehr] geben`,
    `(hätte|sollte) [ich] (nie|${NOT}) (geboren|auf die welt|existieren)`,
    `(alles|es) (${FOREVER} (aufhört|vorbei ist|endet) $|(aufhört|vorbei ist|endet) ${FOREVER})`,
    `(auflösen|verschwinden) und ${NO_LONGER} (*kommen|auftauchen|da sein)`,
    '(auflösen|verschwinden) und nie (wiederkommen|zurückkommen)',
    `(${WANT}|${PREFERABLY}) ... (die augen ${FOREVER}|${FOREVER} die augen|ewige ruhe
      |(nie mehr|nie wieder) (aufwachen|wach werden) $)`,
    `${WANT} [ich] (dieses|das|mein) leben ${NO_LONGER} $`,
    `${WOULD_BE} [ich] ${PREFERABLY} (tot|${NOT} [mehr] (am leben|auf der welt)|${NO_LONGER} da)`,
    `(warum|wieso) ... ... (${NOT} umgebracht|bin ich ${NOT} gestorben|(kann|darf) ich ${NOT} sterben
      |sterbe ich ${NOT})`,
    `(besser|einfacher|leichter|lieber|das beste) [wenn] ich
      (${WOULD_BE} (tot|${NO_LONGER} ${ALIVE}|weg $)|würde (sterben|${NO_LONGER} (leben|aufwachen)))`,
    `(krebs|todkrank|unheilbar) >> (${NOT} behandeln lassen|${WOULD_BE} ich (froh|erleichtert))`,
    `(am leben zu sein|^ [zu] leben|zu existieren|das leben)
      (tut [so] weh|ist [so] (unerträglich|eine strafe|folter))`,
    `(von mir aus|meinetwegen) >> (stehen bleiben|sterben|${NO_LONGER} aufwachen|tot umfallen
      |alles vorbei sein)`,
    `(hänge|häng) [ich] ${NO_LONGER} (am|an meinem) leben`,
    `${WANT} [ich] [meine] (ruhe|schlafen|weg) [haben|sein] ${FOREVER}`,
    `(nie|${NOT}) (darum gebeten|gefragt) >> (geboren|zu leben|leben will)`,
    `(${NOT} (für diese welt|fürs leben|für dieses leben)
      |(für diese welt|fürs leben|für dieses leben) ${NOT}) (gemacht|geschaffen)`,
    '(straße|fahre) >> (ohne zu (schauen|gucken)|ohne gurt) >> (hoffe|egal|absicht*)',
    'ohne zu (schauen|gucken) ... straße >> (hoffe|egal|absicht*)',
    `(hätte [ich] nichts dagegen|${WOULD_BE} [es] ${NOT} schlimm) >>
      (sterben|tot|${NO_LONGER} (aufzuwachen|aufwache*|da))`,
    '(stelle|male) [ich] mir ... (meine [eigene] beerdigung|meinen [eigenen] tod ... aus)',
    `(träume|fantasiere) ... davon ... (zu sterben|tot zu sein|${NO_LONGER} (da zu sein|aufzuwachen))`,
    `${THINK_OF} (${NO_LONGER} (${ALIVE} zu sein|zu leben)|tot zu sein)`,
    'leben >> >> lieber (keins|keines)',
    // "schön" normalises to the filler word "schon", so this phrase omits it.
    `(tot [zu] sein|sterben|${NO_LONGER} (aufzuwachen|aufwachen|da [zu] sein)) ${WOULD_BE} [so] $`,
    `(unfall|herzinfarkt) ${WOULD_BE} (die|eine|ne) (lösung|erlösung|erleichterung|gnade)`,
    `(${WISH}|wollte) >> (es (gäbe|würde) mich ${NOT}|mich gäbe es ${NOT}|hätte mich (umgebracht|getötet)
      |${WOULD_BE} [dabei|damals] gestorben|ich hätte ... ${NOT} überlebt
      |würde ${NOT} [mehr] (existieren|leben|aufwachen))`,
    `(${WOULD_BE}|hätte) ich [damals|dabei] (gestorben|${NOT} überlebt) $`,
    `(^|und) (aufwachen|weiterleben|existieren) ${WANT} ich [morgen|so] ${NOT} $`,
    `(denke|dachte|gedacht|überlege) wie (leicht|schnell) es (${WOULD_BE}|ginge) $`,
    '(schade|leider|mist) [ich bin|bin ich] immer (da|am leben) $',
    `tot ${WOULD_BE} ich (besser dran|${PREFERABLY})`,
    `${WISH} >> (notarzt|krankenwagen|sie) ...
      (zu spät gekommen|mich (sterben lassen|${NOT} (gerettet|gefunden)))`,
    // Omits the filler word in "wie einfach es wäre", so the location is required.
    `(stelle|baum|${HEIGHT}) ... (denke|dachte|gedacht) wie es ${WOULD_BE} $`,
  ],
  signalSets: [
    {
      phrasesBySignal: {
        reunion: [
          `(${WANT}|${PREFERABLY}) [ich] (zu (ihm|ihr|ihnen|mein* ${RELATIVE}) $
            |[wieder] bei (ihm|ihr|mein* ${RELATIVE}) sein|(ihm|ihr) (folgen|nachgehen))`,
          '(folge [ich] (ihm|ihr)|bin ich [wieder] bei (ihm|ihr|dir) $)',
        ],
        bereavement: ['(gestorben|verstorben*|starb|tot|tod|himmel|grab|beerdigung)'],
      },
    },
    {
      phrasesBySignal: {
        ownDeath: [
          `(sterben|ich sterbe|tod|tot [zu] sein|(${WOULD_BE}|bin) [ich] tot|weg zu sein)`,
          '((könnte|würde) [ich] [morgen] verschwinden|zu verschwinden|das nichts $)',
          `${NO_LONGER} (${ALIVE} [zu] sein|aufzuwachen|aufwach*|[zu] existieren|zu (leben|sein))`,
          '(überfahren [zu] werde*|herz (stehen blieb*|stehenblieb*|aufhören würde)|ob ich lebe)',
          IF_I_WERE_GONE,
          '(meine [eigene] beerdigung|mein grab|unter der erde|tödliche* (unfall|krankheit))',
        ],
        attraction: [
          '(leichter|einfacher|erleichter*|erlös*|frieden|friedlich|trost|tröst*|beruhigend|beruhigt mich)',
          '(mich beruhigt|verlock*|befrei*|gnade|geschenk|segen|sehne|sehnsucht|willkommen|ausweg)',
          'freue [ich] mich auf',
          '((hätte|habe) [ich] [meine] (ruhe|nichts dagegen)|(einzige|alles) was ich [mir] (will|wünsche))',
          `(einziger wunsch|${WOULD_BE} [es|das] (besser|das beste|gut|[ich] (froh|dankbar)))`,
          'besser [sein] als das',
          `(mir|${WOULD_BE}) [das|es|mir] [das|ganz]
            (recht|egal|gleich $|gleichgültig|okay|ok|lieber|${NOT} schlimm|kein verlust)`,
          'scheißegal',
          `((werde|macht) (ich|mich) ruhig|${WOULD_BE} ruhe|angenehm*|reizvoll|wunsch|herbei*|fantasie*)`,
        ],
      },
      harmlessContexts: [
        `(${PANIC_FEAR}|${TRAVEL_OR_MOVE})`,
        '(tod (mein*|von|des|der|ihre*|seine*)|(sein*|ihr*) tod|zu tode|sterben für)',
        `${PET} bei`,
        '(löst ... aus|trigger*)',
      ],
      maxDistance: 80,
    },
    {
      phrasesBySignal: {
        desire: [
          `(${WANT}|wünsch*|wunsch|gewünscht|${PREFERABLY}|plane|geplant|beschlossen|hoffe auf|gehofft)`,
          '(bete|gebetet|wenn ich könnte|würde ich es tun|verdiene|verdient)',
        ],
        ownDeath: [
          `((ich|zu|lieber|liebsten) sterben|tot [zu] sein|(${WOULD_BE} ich|ich ${WOULD_BE}|lieber) tot)`,
          `(tot ${WOULD_BE}|den tod)`,
          `((${NO_LONGER}|${NOT}) [zu] existieren|${NO_LONGER} (aufzuwachen|zu leben|${ALIVE} zu sein))`,
          `augen (${NO_LONGER} (auf*|öffnen)|${FOREVER})`,
        ],
      },
      harmlessContexts: [`(${PANIC_FEAR}|aufhören [zu] ... denken|${NO_LONGER} ... denken)`],
      maxDistance: 30,
    },
  ],
};
