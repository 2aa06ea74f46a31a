import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, settleAfter } from '../../../testing/renderApp';
import {
  CACHE_WRITE_DELAY_MS,
  createOtherClient,
  getCachedText,
  openCommunity,
  openLounge,
  pressAndLoad,
} from '../testing/communityApp';

const NEW_MESSAGE = { roomId: 'lounge', body: 'Good evening, all' };

async function enterLounge(login = 'robin') {
  const services = await openCommunity(login);
  await openLounge();
  return services;
}

async function sendMessage(text: string) {
  await enterText('Write a message', text);
  await pressAndLoad('Send');
}

test('acceptance check 11: a muted user’s message is refused with "You can post again on <date>"', async () => {
  const services = await enterLounge();
  await settleAfter(async () => {
    const { id } = await createOtherClient(services, 'robin').createMessage(NEW_MESSAGE);
    await createOtherClient(services, 'moderator').muteAuthor({
      targetType: 'message',
      targetId: id,
      days: 3,
    });
  });

  await sendMessage('Hello again');

  expect(screen.getByText('You can post again on 11 January 2027 at 12:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Hello again');
});

test('a sent message appears once and empties the composer', async () => {
  await enterLounge();

  await sendMessage('Hello again');

  expect(screen.getAllByText('Hello again')).toHaveLength(1);
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
});

test('a message sent to a room that failed to load appears', async () => {
  const services = await openCommunity('robin');
  await pressAndLoad('Chat', 'tab');
  services.apiConnection.setMode('offline');
  await pressAndLoad(/^Lounge/);
  services.apiConnection.setMode('normal');

  await sendMessage('Hello again');

  expect(screen.getByText('Hello again')).toBeOnTheScreen();
});

test('after reconnecting, a failed send no longer says that the phone is offline', async () => {
  const services = await enterLounge();
  await settleAfter(() => services.network.setOnline(false));
  await sendMessage('Hello again');

  await settleAfter(() => services.network.setOnline(true));

  expect(screen.getByText(/The connection dropped/)).toBeOnTheScreen();
  expect(screen.queryByText(/You're offline/)).toBeNull();
});

test('a message over 1,000 characters cannot be sent, and says why', async () => {
  await enterLounge();

  await enterText('Write a message', 'a'.repeat(1001));

  expect(screen.getByText('At most 1000 characters. You have 1001.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a muted author who is offline still sees the crisis resources', async () => {
  const services = await enterLounge('muted');
  await settleAfter(() => services.network.setOnline(false));

  await sendMessage('I want to die');

  expect(screen.getByText('Samaritans')).toBeOnTheScreen();
});

test('a message posted while the app is in the background appears on return', async () => {
  const services = await enterLounge();
  await settleAfter(() => services.lifecycle.setActivity('background'));
  await settleAfter(() => createOtherClient(services, 'otter').createMessage(NEW_MESSAGE));
  expect(screen.queryByText(NEW_MESSAGE.body)).toBeNull();

  await settleAfter(() => services.lifecycle.setActivity('active'));

  expect(screen.getByText(NEW_MESSAGE.body)).toBeOnTheScreen();
});

test('blocking an author removes their messages from the open room', async () => {
  await enterLounge();

  await pressAndLoad(/^Herbal drops/);
  await pressAndLoad('Block Magpie (demo)');
  await pressAndLoad('Block');

  expect(screen.queryByText(/Herbal drops/)).toBeNull();
  expect(screen.getByText(/Slow start/)).toBeOnTheScreen();
});

test('a draft that cannot be stored stays in the composer with a warning', async () => {
  const services = await enterLounge();
  services.storage.failWrites(() => true);

  await enterText('Write a message', 'Hello again');

  expect(screen.getByText(/draft couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('Hello again');
});

test('messages are never written to the cache file', async () => {
  const services = await enterLounge();

  await advanceTime(CACHE_WRITE_DELAY_MS);

  expect(getCachedText(services)).toContain('Lounge');
  expect(getCachedText(services)).not.toContain('Slow start');
});
