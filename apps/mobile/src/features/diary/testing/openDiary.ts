import type { DiaryEntry } from '@leeward/core';
import { partitionByMonth } from '@leeward/core/src/testing/diaryFixtures';
import type { InMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { screen } from '@testing-library/react-native';

import { getStoredValue, pressControl, renderApp } from '../../../testing/renderApp';

export async function openDiary(entries: DiaryEntry[] = [], services?: InMemoryServices) {
  const runningServices = await renderApp({ services, storedValues: partitionByMonth(entries, 'diary/') });
  await pressControl('Diary', 'tab');
  return runningServices;
}

export function getStoredEntries(services: InMemoryServices, month = '2027-01') {
  return getStoredValue(services, `diary/${month}`) ?? [];
}

export function queryHistoryRows() {
  return screen.queryAllByLabelText(/^Anxiety \d+ of 10/);
}
