import Papa from 'papaparse';

import type { DateRange } from '../dates';
import { type DiaryEntry, type Influence, INFLUENCE_SEPARATOR, type Polarity, sortEntries } from '../diary';

const COLUMNS = ['date', 'anxiety_level', 'positive_influences', 'negative_influences', 'episode', 'note'];

/** Covers leading whitespace, which an import may trim, and the full-width forms of the four signs. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

/** Spreadsheets may also split an unquoted field at these characters. */
const ALTERNATIVE_DELIMITER_PATTERN = /[;\t]/;

/** Papa Parse's `escapeFormulae` checks whole fields, and would miss the later labels of a list. */
function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

function joinLabels(entry: DiaryEntry, influences: readonly Influence[], polarity: Polarity): string {
  return influences
    .filter((influence) => influence.polarity === polarity && entry.influenceIds.includes(influence.id))
    .map(({ label }) => escapeFormula(label))
    .join(INFLUENCE_SEPARATOR);
}

/** Returns RFC 4180 text with a byte-order mark and one row per entry, oldest first. */
export function createDiaryCsv(entries: readonly DiaryEntry[], influences: readonly Influence[]): string {
  const rows = sortEntries(entries).map((entry) => [
    entry.date,
    String(entry.anxietyLevel),
    joinLabels(entry, influences, 'positive'),
    joinLabels(entry, influences, 'negative'),
    String(entry.episode),
    escapeFormula(entry.note),
  ]);
  const csv = Papa.unparse([COLUMNS, ...rows], {
    quotes: (field: string) => ALTERNATIVE_DELIMITER_PATTERN.test(field),
  });
  return Papa.BYTE_ORDER_MARK + csv;
}

export function getDiaryCsvFileName({ startDate, endDate }: DateRange): string {
  return `leeward-diary-${startDate}-to-${endDate}.csv`;
}
