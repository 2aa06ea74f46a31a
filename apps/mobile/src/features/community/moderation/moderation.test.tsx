import { createInMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, settleAfter } from '../../../testing/renderApp';
import { createOtherClient, NEW_THREAD, openCommunity, pressAndLoad } from '../testing/communityApp';

function pressFirstButton(name: string) {
  const [button] = screen.getAllByRole('button', { name });
  return settleAfter(() => button && fireEvent.press(button));
}

test('acceptance check 10: a thread reported by 3 users shows "removed" and is in the queue', async () => {
  const services = createInMemoryServices();
  const { id } = await createOtherClient(services, 'igel').createThread(NEW_THREAD);
  for (const login of ['otter', 'fern', 'pebble']) {
    await createOtherClient(services, login).createReport({
      targetType: 'thread',
      targetId: id,
      reason: 'harm',
    });
  }

  await openCommunity('robin', services);
  expect(screen.getByText('removed')).toBeOnTheScreen();
  expect(screen.queryByText(NEW_THREAD.title)).toBeNull();

  screen.unmount();
  await openCommunity('moderator', services);
  await pressAndLoad(/^Moderation queue/);
  expect(screen.getByText(NEW_THREAD.title)).toBeOnTheScreen();
  expect(screen.getByText('Harm · 3')).toBeOnTheScreen();
});

test('a report reaches the queue with its reason', async () => {
  const services = await openCommunity('robin');
  await pressAndLoad(/^A week of mornings/);

  await pressAndLoad('Options for the post by Fern (demo)');
  await pressAndLoad('Report');
  await pressAndLoad(/^Abuse/, 'radio');
  await pressAndLoad('Send report');

  const { items } = await createOtherClient(services, 'moderator').listQueue({});
  expect(items.at(-1)).toMatchObject({
    title: 'A week of mornings',
    reasons: [{ reason: 'abuse', count: 1 }],
  });
});

test('a moderator pins a thread from its menu', async () => {
  await openCommunity('moderator');
  await pressAndLoad(/^A week of mornings/);

  await pressAndLoad('Options for the post by Fern (demo)');
  await pressAndLoad('Pin to the top');
  await pressAndLoad('Back');

  expect(screen.getByRole('button', { name: 'A week of mornings, Pinned' })).toBeOnTheScreen();
});

test('Dismiss takes a post out of the queue', async () => {
  await openCommunity('moderator');
  await pressAndLoad('Moderation queue, 2 to review');

  await pressFirstButton('Dismiss');

  expect(screen.queryByText('My drops end panic in three days')).toBeNull();
  expect(screen.getByText('Herbal drops, half price this week only.')).toBeOnTheScreen();
});

test('Mute applies the number of days that was entered', async () => {
  await openCommunity('moderator');
  await pressAndLoad(/^Moderation queue/);

  await pressFirstButton('Mute');
  await enterText('Number of days', '12');
  await pressAndLoad('Mute for 12 days');

  expect(screen.getByText('Muted until 20 January 2027 at 12:00')).toBeOnTheScreen();
});

test('the queue offers no Mute for the moderator’s own post', async () => {
  const services = createInMemoryServices();
  const { id } = await createOtherClient(services, 'moderator').createThread(NEW_THREAD);
  await createOtherClient(services, 'otter').createReport({
    targetType: 'thread',
    targetId: id,
    reason: 'spam',
  });
  await openCommunity('moderator', services);

  await pressAndLoad('Moderation queue, 3 to review');

  expect(screen.getAllByRole('button', { name: 'Mute' })).toHaveLength(2);
});
