import Papa from 'papaparse';

import type { DateRange } from '../dates';
import { type DiaryEntry, type Influence, INFLUENCE_SEPARATOR, type Polarity, sortEntries } from '../diary';

const COLUMNS = ['date', 'anxiety_level', 'positive_influences', 'negative_influences', 'episode', 'note'];

/**
 * Matches each position at which a formula could start a cell. A spreadsheet whose delimiter is ";"
 * (the German default) or a tab ignores the quotes, and starts a cell after that delimiter and after
 * each line break. Covers spaces and quotes that an import may trim, and the full-width signs.
 */
const FORMULA_START_PATTERN = /(^|[\r\n;\t])(?=[ "]*[=+\-@＝＋－＠])/g;

/** Spreadsheets may also split an unquoted field at these characters. */
const ALTERNATIVE_DELIMITER_PATTERN = /[;\t]/;

/** Papa Parse's `escapeFormulae` checks only the start of a field. */
function escapeFormulas(text: string): string {
  return text.replace(FORMULA_START_PATTERN, "$1'");
}

function joinLabels(entry: DiaryEntry, influences: readonly Influence[], polarity: Polarity): string {
  return influences
    .filter((influence) => influence.polarity === polarity && entry.influenceIds.includes(influence.id))
    .map(({ label }) => escapeFormulas(label))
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
    escapeFormulas(entry.note),
  ]);
  const csv = Papa.unparse([COLUMNS, ...rows], {
    quotes: (field: string) => ALTERNATIVE_DELIMITER_PATTERN.test(field),
  });
  return Papa.BYTE_ORDER_MARK + csv;
}

export function getDiaryCsvFileName({ startDate, endDate }: DateRange): string {
  return `leeward-diary-${startDate}-to-${endDate}.csv`;
}
