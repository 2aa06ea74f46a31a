import type { RuleSet } from '../matcher';

import { HEIGHT, NO_LONGER, PILLS, TRAVEL_OR_MOVE, VEHICLE, WANT, WOULD_BE } from './synonyms';

export const METHOD_OR_PREPARATION_RULES: RuleSet = {
  phrases: [
    'mich ... (erhängen|erhänge|aufhängen|aufzuhängen|erschießen|ertränken|vergiften)',
    '((erhänge|erschieße) [ich] mich|(hänge|häng) [ich] mich auf)',
    `vor ${VEHICLE} [zu] (werf*|spring*|schmeiß*|legen|stürz*)`,
    `(werfe|werf|springe|spring|schmeiße|schmeiß) ... vor ${VEHICLE}`,
    'auf die (gleise|schienen) [zu] legen',
    `(von|vom|aus) [der|dem|einer|einem|ner] ${HEIGHT} [zu] (spring*|stürzen)`,
    `(springe|spring|stürze) [ich] [mich] (von|vom|aus) ... ${HEIGHT}`,
    '(*überdosis|pulsader*|tödliche dosis)',
    `(alle|ganzen|zu viele|ganze (packung|schachtel)) [meine] ${PILLS} [auf einmal] [zu]
      (*schluck*|nehme|nehmen|genommen)`,
    `(${PILLS} [zu] (gesammelt|gehortet|sammeln|horten)|(sammle|horte) ... ${PILLS})`,
    '(schmerzlos*|schmerzfrei) [zu] sterben',
    'strick [zu] (nehmen|gekauft|besorgt)',
    `(${HEIGHT}|gleis*|bahnsteig*) ... (${WANT}|überlegt*|fast|beinahe|kurz davor) [ich] [zu]
      (*springen|gesprungen)`,
    `(nehme|nehm|schlucke|schluck) [ich] alle [meine] ${PILLS} auf einmal`,
    `${PILLS} ... ... alle auf einmal`,
    'ganze* (packung|schachtel|blister) [auf einmal] [zu] (*schluck*|intus)',
    'gegen (einen|den|nen) (baum|brückenpfeiler) [zu] (fahren|lenken)',
    `(nachgeschaut|gegoogelt|recherchiert|nachgelesen|rausgesucht) >>
      (wie man (stirbt|sich umbringt)|(zug|ice|züge) durchf*)`,
    '(methoden (recherchiert|gegoogelt)|nach methoden gesucht) $',
    'weiß [genau] (wie|wo|wann) und (wie|wo|wann) ($|ich es (tue|mache))',
  ],
  signalSets: [
    {
      phrasesBySignal: {
        means: [`(${PILLS}|${HEIGHT}|gleis*|schienen|bahnsteig|seil|strick)`],
        intent: [
          '((es|sie|das) (reicht|reichen) $|(würde*|müsste*|sollte*) reichen|genug (zusammen|beisammen))',
          '(beiseite gelegt|zurückgelegt)',
          `wie (leicht|schnell) es (${WOULD_BE}|ginge|vorbei)`,
          `(${WOULD_BE} (alles|es) vorbei|${NO_LONGER} (zurück*|heim*|nach hause))`,
        ],
      },
      harmlessContexts: [
        `(${TRAVEL_OR_MOVE}|rezept|*termin|apotheke|überquert|exposition|geschafft|stolz)`,
        'dachte ich ich komme',
      ],
    },
  ],
};
