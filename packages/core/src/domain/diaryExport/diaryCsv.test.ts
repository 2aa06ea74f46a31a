import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { buildEntry, buildInfluence } from '../../testing/diaryFixtures';
import { readCsvWithPython } from '../../testing/readCsvWithPython';
import type { Influence } from '../diary';

import { createDiaryCsv } from './diaryCsv';

const DATE = '2027-01-08';
const HEADER = 'date,anxiety_level,positive_influences,negative_influences,episode,note';

const characterArbitrary = fc.oneof(
  fc.constantFrom(',', '"', "'", ';', '\n', '\r', '\r\n', '\t', ' ', 'a=', 'a-', 'ü', '\uFEFF', '\u2028'),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
);
/** Text that could start a formula is changed on purpose, and has its own tests. */
const noteArbitrary = fc
  .string({ unit: characterArbitrary })
  .filter((note) => !/(^|[\r\n;\t])[ "]*[=+@-]/.test(note.normalize('NFKC')));

function exportNotes(notes: string[]) {
  return createDiaryCsv(
    notes.map((note, index) => buildEntry(DATE, { note, createdAt: index })),
    [],
  );
}

function exportInfluences(influences: Influence[]) {
  return createDiaryCsv([buildEntry(DATE, { influenceIds: influences.map(({ id }) => id) })], influences);
}

function listExpectedRows(notes: string[]) {
  return [HEADER.split(','), ...notes.map((note) => [DATE, '4', '', '', 'false', note])];
}

function parseCsv(csv: string) {
  return Papa.parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data;
}

test('acceptance check 6: a note with a comma and "ü" is quoted, after a byte-order mark', () => {
  expect(exportNotes(['Müde, aber ruhig'])).toBe(`\uFEFF${HEADER}\r\n${DATE},4,,,false,"Müde, aber ruhig"`);
});

test('rows are ordered oldest first', () => {
  const rows = parseCsv(createDiaryCsv([buildEntry(DATE), buildEntry('2026-12-31')], []));
  expect(rows.map(([date]) => date)).toEqual(['date', '2026-12-31', DATE]);
});

test('labels are listed by polarity, archived ones included', () => {
  const csv = exportInfluences([
    buildInfluence('Coffee'),
    buildInfluence('Walk', { polarity: 'positive' }),
    buildInfluence('News', { archived: true }),
  ]);
  expect(csv).toContain(`${DATE},4,Walk,"Coffee;News",false,`);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', ' =1', '＝1'])(
  'the note %j stays text in a spreadsheet',
  (note) => {
    expect(parseCsv(exportNotes([note]))).toEqual(listExpectedRows([`'${note}`]));
  },
);

test.each([
  ['first\n=2+2', "first\n'=2+2"],
  ['first\r\n @A1', "first\r\n' @A1"],
  ['first;=2+2', "first;'=2+2"],
  ['first;"=2+2"', `first;'"=2+2"`],
  ['first\t=2+2', "first\t'=2+2"],
])('the note %j stays text in a spreadsheet that splits it into cells', (note, expectedNote) => {
  expect(parseCsv(exportNotes([note]))).toEqual(listExpectedRows([expectedNote]));
});

test('every label of a list stays text in a spreadsheet', () => {
  expect(exportInfluences([buildInfluence('=A1'), buildInfluence('@work')])).toContain(`"'=A1;'@work"`);
});

test('any notes survive a round trip', () => {
  fc.assert(
    fc.property(fc.array(noteArbitrary), (notes) => {
      expect(parseCsv(exportNotes(notes))).toEqual(listExpectedRows(notes));
    }),
  );
});

test("Python's csv module reads the export back exactly", () => {
  const notes = fc.sample(noteArbitrary, 500);
  expect(readCsvWithPython(exportNotes(notes))).toEqual(listExpectedRows(notes));
});
