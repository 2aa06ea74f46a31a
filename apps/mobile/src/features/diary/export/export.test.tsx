import { buildDailyEntries } from '@leeward/core/src/testing/diaryFixtures';
import { createInMemoryServices, type InMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressControl, restartApp, TODAY } from '../../../testing/renderApp';
import { openDiary } from '../testing/openDiary';

async function openExport(services = createInMemoryServices()) {
  await openDiary(buildDailyEntries(TODAY, [{ note: 'Müde, aber ruhig' }, {}, {}, {}]), services);
  await pressControl('Export');
  return services;
}

async function pickDate(label: string, date: string) {
  await pressControl(new RegExp(`^${label},`));
  await enterText(label, date);
}

function getAttachedCsv({ files, mail }: InMemoryServices) {
  return files.getTextByUri(mail.composedMails[0]?.attachmentUri ?? '');
}

test('acceptance check 6: a note with a comma and "ü" is attached quoted, with a byte-order mark', async () => {
  const services = await openExport();

  await pressControl('Export by e-mail');

  expect(getAttachedCsv(services)).toMatch(/^\uFEFFdate,.*,"Müde, aber ruhig"$/s);
});

test('acceptance check 7: without a mail account the share sheet opens with the CSV', async () => {
  const { files, mail, sharing } = await openExport();
  mail.setAccountAvailable(false);

  await pressControl('Export by e-mail');

  expect(sharing.sharedFiles).toEqual([{ uri: expect.stringMatching(/\.csv$/), mimeType: 'text/csv' }]);
  expect(files.getTextByUri(sharing.sharedFiles[0]?.uri ?? '')).toContain('Müde');
});

test('Share opens the share sheet even with a mail account', async () => {
  const { mail, sharing } = await openExport();

  await pressControl('Share');

  expect(sharing.sharedFiles).toHaveLength(1);
  expect(mail.composedMails).toEqual([]);
});

test('the share sheet does not open over Help now', async () => {
  const { sharing } = await openExport();

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await pressControl('Help now');

  expect(sharing.sharedFiles).toEqual([]);
});

test('both ends of a custom range are included', async () => {
  const services = await openExport();
  await pickDate('From', '2027-01-06');
  await pickDate('To', '2027-01-07');

  await pressControl('Export by e-mail');

  expect(getAttachedCsv(services)?.match(/^2027-\d+-\d+/gm)).toEqual(['2027-01-06', '2027-01-07']);
});

test('an empty range shows "No entries in this range" and offers no export', async () => {
  await openExport();

  await pickDate('To', '2026-11-01');

  expect(screen.getByText('No entries in this range')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Export by e-mail|Share/ })).not.toBeOnTheScreen();
});

test('a failed file write is shown and opens no composer', async () => {
  const { files, mail } = await openExport();
  files.failWrites(() => true);

  await pressControl('Export by e-mail');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(mail.composedMails).toEqual([]);
});

test('a failing share sheet is reported', async () => {
  const { sharing } = await openExport();
  sharing.setFailing(true);

  await pressControl('Share');

  expect(screen.getByText(/The share sheet didn’t open/)).toBeOnTheScreen();
});

test('the export is disabled while the influence labels are unreadable', async () => {
  const services = createInMemoryServices();
  services.storage.failReads((key) => key === 'influences');

  await openExport(services);

  expect(screen.getByRole('button', { name: 'Export by e-mail' })).toBeDisabled();
});

test('the file is removed at the next launch', async () => {
  const services = await openExport();
  await pressControl('Share');
  expect(await services.files.listFileNames('exports')).toHaveLength(1);

  await restartApp(services);

  expect(await services.files.listFileNames('exports')).toEqual([]);
});
