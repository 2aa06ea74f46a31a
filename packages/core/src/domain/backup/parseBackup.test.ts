import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import backup from '../../store/localData/fixtures/backup-v1.json';

import { parseBackup, readBackupFile } from './parseBackup';

const TEXT = JSON.stringify(backup);
const INDENTED_TEXT = JSON.stringify(backup, null, '\t');

function replaceSections(sections: object) {
  return JSON.stringify({ ...backup, data: { ...backup.data, ...sections } });
}

test.each([
  ['a byte-order mark', `\uFEFF${TEXT}`],
  ['indentation', INDENTED_TEXT],
  ['CRLF line ends', INDENTED_TEXT.replaceAll('\n', '\r\n')],
  ['CR line ends', INDENTED_TEXT.replaceAll('\n', '\r')],
])('accepts %s', (_description, text) => {
  expect(parseBackup(text)).toMatchObject({ backup });
});

test.each([
  ['a blank file', ' \n', 'empty'],
  ['a CSV export', 'date,anxiety_level\n2027-01-05,4', 'foreign'],
  ['the JSON of another app', '{"version":1,"data":{}}', 'foreign'],
  ['a JSON null', 'null', 'foreign'],
  ['a higher version', JSON.stringify({ ...backup, version: 99, data: [] }), 'newerVersion'],
  ['an unknown section', replaceSections({ sleep: [] }), 'newerVersion'],
])('names the cause for %s', (_description, text, cause) => {
  expect(parseBackup(text)).toEqual({ rejection: { cause } });
});

test('recognises a file that is cut off anywhere after its format marker', () => {
  fc.assert(
    fc.property(fc.integer({ min: TEXT.indexOf(','), max: TEXT.length - 1 }), (length) => {
      expect(parseBackup(TEXT.slice(0, length))).toEqual({ rejection: { cause: 'truncated' } });
    }),
  );
});

test('one invalid record rejects the whole file and is named', () => {
  const [entry] = backup.data.diary;
  expect(parseBackup(replaceSections({ diary: [entry, { ...entry, anxietyLevel: 11 }] }))).toEqual({
    rejection: { cause: 'invalid', fieldPath: 'data.diary.1.anxietyLevel' },
  });
});

test('refuses a file over 50 MB without reading it', async () => {
  const readText = vi.fn();
  expect(await readBackupFile({ sizeBytes: 50_000_001, readText })).toEqual({
    rejection: { cause: 'tooLarge' },
  });
  expect(readText).not.toHaveBeenCalled();
});

test('reports a file that cannot be read', async () => {
  const readText = () => Promise.reject(new Error('Read failed.'));
  expect(await readBackupFile({ sizeBytes: 1, readText })).toEqual({ rejection: { cause: 'unreadable' } });
});
