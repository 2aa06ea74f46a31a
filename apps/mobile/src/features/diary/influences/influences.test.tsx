import { buildCoffeeEntries } from '@leeward/core/src/testing/diaryFixtures';
import { createInMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { screen } from '@testing-library/react-native';

import { enterText, getStoredValue, pressControl, TODAY } from '../../../testing/renderApp';
import { openDiary } from '../testing/openDiary';

async function addInfluence(label: string) {
  await pressControl('New influence that helped');
  await enterText('Name', label);
  await pressControl('Save');
}

async function openCoffeeSheet() {
  await pressControl('Influences');
  await pressControl('Coffee');
}

test('an influence added from the entry is trimmed and selected', async () => {
  await openDiary();

  await addInfluence('  Choir   practice ');

  expect(screen.getByRole('checkbox', { name: 'Choir practice' })).toBeChecked();
});

test('a label that differs from another only in case is refused', async () => {
  await openDiary();

  await addInfluence('COFFEE');

  expect(screen.getByText('You already have an influence with this name')).toBeOnTheScreen();
});

test('stores a new label and polarity', async () => {
  const services = await openDiary();
  await openCoffeeSheet();
  await enterText('Name', 'Decaf');
  await pressControl('It helps', 'radio');

  await pressControl('Save');

  expect(getStoredValue(services, 'influences')).toContainEqual(
    expect.objectContaining({ label: 'Decaf', polarity: 'positive' }),
  );
  expect(screen.queryByText('Coffee')).not.toBeOnTheScreen();
});

test('an archived influence is not offered until it is restored', async () => {
  await openDiary();
  await openCoffeeSheet();
  await pressControl('Archive');
  await pressControl('Back');
  expect(screen.queryByRole('checkbox', { name: 'Coffee' })).not.toBeOnTheScreen();

  await openCoffeeSheet();
  await pressControl('Restore');
  await pressControl('Back');

  expect(screen.getByRole('checkbox', { name: 'Coffee' })).toBeOnTheScreen();
});

test('Undo restores a deleted influence', async () => {
  await openDiary();
  await openCoffeeSheet();
  await pressControl('Delete');
  expect(screen.queryByText('Coffee')).not.toBeOnTheScreen();

  await pressControl('Undo');

  expect(screen.getByText('Coffee')).toBeOnTheScreen();
});

test('deleting a used influence archives it and says so', async () => {
  await openDiary(buildCoffeeEntries(TODAY, [7], []));
  await openCoffeeSheet();

  await pressControl('Delete');

  expect(screen.getByText('Your entries use it, so it was archived instead')).toBeOnTheScreen();
  expect(screen.getByText('Archived')).toBeOnTheScreen();
});

test('deleting is refused while a month is unread', async () => {
  const services = createInMemoryServices();
  services.storage.failReads((key) => key === 'diary/2026-03');
  await openDiary(buildCoffeeEntries('2026-03-01', [7], []), services);
  await openCoffeeSheet();

  await pressControl('Delete');

  expect(screen.getByText(/can’t be deleted until your whole diary has loaded/)).toBeOnTheScreen();
});
