import { buildEntry } from '@leeward/core/src/testing/diaryFixtures';
import { createInMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { screen } from '@testing-library/react-native';

import { enterText, pressControl, TODAY } from '../../../testing/renderApp';
import { getStoredEntries, openDiary, queryHistoryRows } from '../testing/openDiary';

const januaryEntry = buildEntry(TODAY, { anxietyLevel: 8 });
const decemberEntry = buildEntry('2026-12-30', { anxietyLevel: 2 });

async function openEditor() {
  const services = await openDiary([januaryEntry, decemberEntry]);
  await pressControl('History', 'tab');
  await pressControl(/^Anxiety 8 of 10/);
  return services;
}

test('acceptance check 12: deleting one of 2 entries leaves 1 in History and updates the chart', async () => {
  await openDiary([januaryEntry, decemberEntry]);
  await pressControl('Insights', 'tab');
  expect(screen.getByLabelText(/2 logged days, average 5\.0/)).toBeOnTheScreen();
  await pressControl('History', 'tab');

  await pressControl(/^Anxiety 8 of 10/);
  await pressControl('Delete entry');

  expect(queryHistoryRows()).toHaveLength(1);
  await pressControl('Insights', 'tab');
  expect(screen.getByLabelText(/1 logged day, average 2\.0/)).toBeOnTheScreen();
});

test('Undo restores a deleted entry', async () => {
  const services = await openEditor();
  await pressControl('Delete entry');
  expect(getStoredEntries(services)).toEqual([]);

  await pressControl('Undo');

  expect(getStoredEntries(services)).toEqual([januaryEntry]);
});

test('changing the date moves an entry to its new month', async () => {
  const services = await openEditor();
  await pressControl(/^Date,/);
  await enterText('Date', '2026-12-24');

  await pressControl('Save changes');

  expect(screen.getByText('Thursday 24 December 2026')).toBeOnTheScreen();
  expect(getStoredEntries(services)).toEqual([]);
});

test('an edit keeps the date of an entry that a time zone change put after today', async () => {
  const services = await openDiary([buildEntry('2027-01-09')]);
  await pressControl('History', 'tab');
  await pressControl(/^Anxiety 4 of 10/);
  await enterText('Note', 'Landed');

  await pressControl('Save changes');

  expect(getStoredEntries(services)).toMatchObject([{ date: '2027-01-09', note: 'Landed' }]);
});

test('leaving an edited entry asks first, and discarding stores nothing', async () => {
  const services = await openEditor();
  await enterText('Note', 'Unsaved');

  await pressControl('Back');
  await pressControl('Discard');

  expect(queryHistoryRows()).toHaveLength(2);
  expect(getStoredEntries(services)).toEqual([januaryEntry]);
});

test('one invalid month is reported and the other months are shown', async () => {
  const services = createInMemoryServices();
  services.storage.values.set('diary/2026-11', '{"version":1,"data":[{');
  await openDiary([januaryEntry, decemberEntry], services);

  await pressControl('History', 'tab');

  expect(screen.getByText('Some of your data is damaged')).toBeOnTheScreen();
  expect(queryHistoryRows()).toHaveLength(2);
});

test('History shows a skeleton until the diary has loaded', async () => {
  const services = createInMemoryServices();
  jest.spyOn(services.storage, 'getAllKeys').mockReturnValue(new Promise(() => undefined));
  await openDiary([januaryEntry], services);

  await pressControl('History', 'tab');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

describe('when reads fail', () => {
  async function openUnreadableHistory() {
    const services = createInMemoryServices();
    services.storage.failReads((key) => key.startsWith('diary/'));
    await openDiary([januaryEntry], services);
    await pressControl('History', 'tab');
    return services;
  }

  test('History reports the failure instead of an empty diary', async () => {
    await openUnreadableHistory();

    expect(screen.getByText('Some of your data couldn’t be loaded')).toBeOnTheScreen();
    expect(screen.queryByText('No entries yet')).not.toBeOnTheScreen();
  });

  test('Retry shows the entries once storage responds', async () => {
    const { storage } = await openUnreadableHistory();
    storage.failReads(null);

    await pressControl('Retry');

    expect(queryHistoryRows()).toHaveLength(1);
  });
});
