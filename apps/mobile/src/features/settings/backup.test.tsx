import { DEFAULT_SETTINGS } from '@leeward/core';
import backup from '@leeward/core/src/store/localData/fixtures/backup-v1.json';
import type { InMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, settleAfter } from '../../testing/renderApp';

const BACKUP_TEXT = JSON.stringify(backup);
const DECEMBER_ENTRIES = backup.data.diary.slice(0, 1);

async function navigateToBackup() {
  await pressControl('Settings');
  await pressControl(/^Backup and restore/);
}

async function openBackup(storedValues = {}) {
  const services = await renderApp({ storedValues });
  await navigateToBackup();
  return services;
}

async function openBackupWithLock() {
  const services = await renderApp({ storedValues: { settings: { ...DEFAULT_SETTINGS, appLock: true } } });
  await pressControl('Unlock');
  await navigateToBackup();
  return services;
}

async function chooseFile({ documents }: InMemoryServices, text = BACKUP_TEXT, sizeBytes?: number) {
  documents.setNextDocument(text, sizeBytes);
  await pressControl('Restore from a file');
}

function listSharedBackups({ sharing, files }: InMemoryServices) {
  return sharing.sharedFiles.map(({ uri }) => JSON.parse(files.getTextByUri(uri) ?? ''));
}

test('shares a file with the diary', async () => {
  const services = await openBackup({ 'diary/2026-12': DECEMBER_ENTRIES });
  await pressControl('Make a backup');
  expect(listSharedBackups(services)).toMatchObject([
    { isComplete: true, data: { diary: DECEMBER_ENTRIES } },
  ]);
});

test('asks before sharing an incomplete backup', async () => {
  const services = await openBackup({ 'diary/2026-11': 'invalid', 'diary/2026-12': DECEMBER_ENTRIES });
  await pressControl('Make a backup');
  expect(listSharedBackups(services)).toEqual([]);
  await pressControl('Back up the rest');
  expect(listSharedBackups(services)).toMatchObject([
    { isComplete: false, data: { diary: DECEMBER_ENTRIES } },
  ]);
});

test('reports a file that cannot be written', async () => {
  const { files } = await openBackup();
  files.failWrites(() => true);
  await pressControl('Make a backup');
  expect(screen.getByText(/Couldn’t make the backup/)).toBeOnTheScreen();
});

test('the share sheet waits until the app is unlocked', async () => {
  const { files, lifecycle, sharing } = await openBackupWithLock();
  files.writeText = () => {
    lifecycle.setActivity('background');
    return Promise.resolve();
  };
  await pressControl('Make a backup');
  await settleAfter(() => lifecycle.setActivity('active'));
  expect(sharing.sharedFiles).toHaveLength(0);
  await pressControl('Unlock');
  expect(sharing.sharedFiles).toHaveLength(1);
});

test('a lock while the share sheet is open does not open it a second time', async () => {
  const { lifecycle, sharing } = await openBackupWithLock();
  const shareFile = jest.spyOn(sharing, 'shareFile').mockReturnValue(new Promise(jest.fn()));
  await pressControl('Make a backup');
  await settleAfter(() => lifecycle.setActivity('background'));
  await settleAfter(() => lifecycle.setActivity('active'));
  await pressControl('Unlock');
  expect(shareFile).toHaveBeenCalledTimes(1);
});

test('says what a backup holds before it writes anything', async () => {
  const services = await openBackup();
  await chooseFile(services);
  expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(/Diary entries3.*Points30/);
  expect([...services.storage.values.keys()]).toEqual([]);
});

test('shows restored data without a restart', async () => {
  await chooseFile(await openBackup());
  await pressControl('Restore');
  await pressControl('Done');
  expect(screen.getByRole('button', { name: /^30 points/ })).toBeOnTheScreen();
});

test('a chosen file survives the lock that the picker causes on Android', async () => {
  const services = await openBackupWithLock();
  await chooseFile(services);
  await settleAfter(() => services.lifecycle.setActivity('background'));
  await settleAfter(() => services.lifecycle.setActivity('active'));
  await pressControl('Unlock');
  await pressControl('Restore');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});

test.each([
  [/cut off/, BACKUP_TEXT.slice(0, 500), 500],
  [/larger than 50 MB/, BACKUP_TEXT, 60_000_000],
])('a rejected file gets the message %s', async (expectedMessage, text, sizeBytes) => {
  await chooseFile(await openBackup(), text, sizeBytes);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('says why it does not restore over damaged data', async () => {
  await chooseFile(await openBackup({ 'diary/2026-11': 'invalid' }));
  await pressControl('Restore');
  expect(screen.getByText(/data on this phone can’t be read/)).toBeOnTheScreen();
});

test('reports a restore that stops part-way', async () => {
  const services = await openBackup();
  services.storage.failWrites((key) => key.startsWith('points/'));
  await chooseFile(services);
  await pressControl('Restore');
  expect(screen.getByText('The restore stopped part-way')).toBeOnTheScreen();
});
