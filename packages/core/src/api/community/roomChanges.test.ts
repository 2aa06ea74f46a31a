import { expect, test, vi } from 'vitest';

import { fetchRoomChanges } from './roomChanges';

test('polling continues from each page’s sequence while there are more changes', async () => {
  const listMessages = vi
    .fn()
    .mockResolvedValueOnce({ items: [], sequence: 105, hasMoreChanges: true })
    .mockResolvedValueOnce({ items: [], sequence: 120, hasMoreChanges: false });

  const pages = await fetchRoomChanges({ listMessages }, 'lounge', 5);

  expect(listMessages.mock.calls.map(([, query]) => query.after)).toEqual([5, 105]);
  expect(pages.map(({ sequence }) => sequence)).toEqual([105, 120]);
});
