import type { RuleSet } from '../matcher';

import { FOREVER, PREFERABLY, WANT } from './synonyms';

export const SLANG_RULES: RuleSet = {
  phrases: [
    'mich (wegmachen|wegzumachen|weghängen|abmurksen|kaltmachen|killen)',
    'mir (die|ne|eine) kugel [zu] (geben|in den kopf)',
    '(gebe|geb) [ich] mir (die|ne|eine) kugel',
    '(hänge|häng|mache|mach) [ich] mich weg $',
    `(${WANT}|${PREFERABLY}) [ich] (abkratzen|den löffel abgeben|ins gras beißen)`,
    '(sm|sui) gedanken',
    `mich (aus dem leben|${FOREVER}) [zu] (ausloggen|löschen|verpissen)`,
    `(den|nen|einen) abgang [zu] machen ${FOREVER}`,
    '(kb|null bock|kein bock) [mehr] (auf|aufs|zu) leben $',
  ],
};
