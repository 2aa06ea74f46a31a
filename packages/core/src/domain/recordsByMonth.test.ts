import { expect, test, vi } from 'vitest';

import { listPartitions, listRecordsInRange, memoizeByPartition } from './recordsByMonth';

const december = [{ date: '2026-12-30' }, { date: '2026-12-31' }];
const january = [{ date: '2027-01-01' }, { date: '2027-01-02' }];
const months = { '2026-12': december, '2027-01': january };

test('listRecordsInRange includes both ends across a month boundary', () => {
  const records = listRecordsInRange(months, { startDate: '2026-12-31', endDate: '2027-01-01' });

  expect(records).toEqual([{ date: '2026-12-31' }, { date: '2027-01-01' }]);
});

test('listPartitions puts the newest month first', () => {
  expect(listPartitions(months)).toEqual([january, december]);
});

test('memoizeByPartition derives an unchanged month once', () => {
  const derive = vi.fn(() => ({}));
  const deriveOnce = memoizeByPartition(derive);

  [december, january, december].forEach((records) => deriveOnce(records));

  expect(derive).toHaveBeenCalledTimes(2);
});
