import { NOBODY, NOT, NO_LONGER, PILLS, SYMPTOM, THE_SYMPTOM, WANT } from './synonyms';

export const EXCEPTIONS = [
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
  `(*angst|panik|vorstellung) [davor] [$] ${NO_LONGER} zu existieren`,
  // Wanting a different life
  `${NOT} mehr $ dass (die|der|diese*|mein*|mich|mir|es|sie|andere|jemand)`,
  `(mit|in) [der|dieser|ständiger] (angst|panik) ${NO_LONGER} leben ${WANT}`,
  `(lasse|lass) [ich] mir ... ${NOT} [mehr] das leben nehmen`,
  'das leben nehmen [zu] lassen',
  'aufwachen und ... (herzrasen|panik|angst)',
  `${NOT} [mehr] leben wie (ein|eine|im)`,
  '(hier|da) sein [$] wenn (die|der|das)',
  // Accidents and idioms
  '(bring|bringe) [ich] mich [selbst|selber] um (den|die|das|meinen|meine|so viel*|viel*)',
  '(aus versehen|versehentlich) [selbst] (verletzt|geschnitten|geritzt)',
  '(durch die|in den|aus den|allen) ritzen',
  '(koffeinüberdosis|koffein überdosis|überdosis (koffein|kaffee|zucker))',
  'abschiedsbrief an (die|meine) (angst|panik)',
  '(daran|an kleinigkeiten|an details) (aufhängen|aufzuhängen)',
  `${PILLS} (genommen|nehmen|nehme) [$] wie (verordnet|verschrieben|besprochen|immer)`,
  '(aus versehen|versehentlich) zu viele',
  'das (wars|war es) [$] (mehr (wollte|habe|hab|gibt*)|von mir|fürs erste)',
];
