import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { ChatMessage } from './posts';
import {
  applyOlderMessages,
  applyPolledChanges,
  applySocketFrame,
  createRoomHistory,
  listMessageRows,
  mergeMessages,
} from './roomHistory';

function createMessage(id: number, fields: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id,
    sequence: id,
    roomId: 'lounge',
    body: `Message ${id}`,
    hidden: false,
    authorId: 'robin',
    authorName: 'Robin',
    authorIsModerator: false,
    createdAt: '2027-01-08T12:00:00',
    ...fields,
  };
}

function createPage(items: ChatMessage[], sequence: number) {
  return { items, sequence, nextCursor: null, hasMoreChanges: false };
}

test('changes in any order and with repeats give each message once, in its latest state', () => {
  const removal = createMessage(2, { sequence: 4, hidden: true, body: null });
  const changes = [createMessage(1), createMessage(2), createMessage(3), removal];
  const deliveries = [...changes, ...changes];

  fc.assert(
    fc.property(fc.shuffledSubarray(deliveries, { minLength: deliveries.length }), (shuffled) => {
      const { messages } = mergeMessages(createRoomHistory(createPage([], 0)), shuffled);
      expect(messages).toEqual([createMessage(1), removal, createMessage(3)]);
    }),
  );
});

test.each([
  { sequence: 6, expectedAfter: 6 },
  { sequence: 7, expectedAfter: 5 },
  { sequence: 4, expectedAfter: 5 },
])(
  'from sequence 5, a frame with sequence $sequence leaves after at $expectedAfter',
  ({ sequence, expectedAfter }) => {
    const history = createRoomHistory(createPage([], 5));

    expect(applySocketFrame(history, { type: 'change', sequence, message: null }).after).toBe(expectedAfter);
  },
);

test('a late poll does not move after backwards', () => {
  expect(applyPolledChanges(createRoomHistory(createPage([], 5)), createPage([], 3)).after).toBe(5);
});

test('the removal of an unloaded message shows only with its page, and outranks a stale copy', () => {
  const removal = createMessage(1, { sequence: 10, hidden: true, body: null });
  const history = mergeMessages(createRoomHistory(createPage([createMessage(9)], 9)), [removal]);
  expect(listMessageRows(history)).toHaveLength(1);

  const rows = listMessageRows(applyOlderMessages(history, createPage([createMessage(1)], 9)));

  expect(rows[0]?.message).toEqual(removal);
});

test.each([
  { fields: { createdAt: '2027-01-08T12:05:00' }, startsGroup: false, startsDay: false },
  { fields: { createdAt: '2027-01-08T12:06:00' }, startsGroup: true, startsDay: false },
  { fields: { authorId: 'otter' }, startsGroup: true, startsDay: false },
  { fields: { createdAt: '2027-01-09T00:00:00' }, startsGroup: true, startsDay: true },
])('a following message with $fields has startsGroup $startsGroup', ({ fields, ...expected }) => {
  const history = createRoomHistory(createPage([createMessage(1), createMessage(2, fields)], 2));

  expect(listMessageRows(history)[1]).toMatchObject(expected);
});
