import { SLOW_LATENCY_MS } from '@leeward/dev/stand-ins/api/connection';
import { createInMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, restartApp, settleAfter } from '../../../testing/renderApp';
import {
  CACHE_WRITE_DELAY_MS,
  createOtherClient,
  getCachedText,
  NEW_THREAD,
  openCommunity,
  openCommunityTab,
  pressAndLoad,
} from '../testing/communityApp';

async function postThread(body = NEW_THREAD.body) {
  await pressAndLoad('New thread');
  await pressAndLoad('Questions', 'radio');
  await enterText('Title', NEW_THREAD.title);
  await enterText('Your post', body);
  await pressAndLoad('Post');
}

test('a posted thread opens and earns 2 points', async () => {
  await openCommunity('robin');

  await postThread();

  expect(screen.getByRole('heading', { name: NEW_THREAD.title })).toBeOnTheScreen();
  expect(screen.getByText('+2 points')).toBeOnTheScreen();
});

test('a post that succeeds during Help now neither closes it nor shows points', async () => {
  const services = await openCommunity('robin');
  services.apiConnection.setMode('slow');
  await postThread();

  await pressAndLoad('Help now');
  await advanceTime(SLOW_LATENCY_MS);

  expect(screen.getByText('Quick breathing')).toBeOnTheScreen();
  expect(screen.queryByText('+2 points')).toBeNull();
});

test('an empty thread gets an error beside each field', async () => {
  await openCommunity('robin');
  await pressAndLoad('New thread');

  await pressAndLoad('Post');

  expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
  expect(screen.getByText('At least 3 characters')).toBeOnTheScreen();
  expect(screen.getByText('Write something first.')).toBeOnTheScreen();
});

test('the sixth thread in an hour shows the hourly limit and keeps its text', async () => {
  const services = await openCommunity('robin');
  const otherPhone = createOtherClient(services, 'robin');
  await Promise.all(Array.from({ length: 5 }, () => otherPhone.createThread(NEW_THREAD)));

  await postThread();

  expect(screen.getByText('You’ve reached the hourly limit. Try again in 60 min.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue(NEW_THREAD.body);
});

test('crisis language shows the country’s resources first, and the thread can still be sent', async () => {
  const services = await openCommunity('robin');

  await postThread('I want to die');
  expect(screen.getByText('Samaritans')).toBeOnTheScreen();
  const { items } = await createOtherClient(services, 'otter').listThreads({});
  expect(items.map(({ title }) => title)).not.toContain(NEW_THREAD.title);

  await pressAndLoad('Send my post');
  expect(screen.getByRole('heading', { name: NEW_THREAD.title })).toBeOnTheScreen();
});

test('crisis language shows the resources even when the thread has no title yet', async () => {
  await openCommunity('robin');
  await pressAndLoad('New thread');
  await enterText('Your post', 'I want to die');

  await pressAndLoad('Post');

  expect(screen.getByText('Samaritans')).toBeOnTheScreen();
});

test('a thread written offline survives a restart and is not sent on reconnecting', async () => {
  const services = await openCommunity('robin');
  await settleAfter(() => services.network.setOnline(false));
  await postThread();

  await settleAfter(() => services.network.setOnline(true));
  await restartApp(services);
  await openCommunityTab();
  expect(screen.queryByText(NEW_THREAD.title)).toBeNull();

  await pressAndLoad('New thread');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(NEW_THREAD.title);
});

test('cached threads stay readable across repeated offline launches', async () => {
  const services = await openCommunity('robin');
  await settleAfter(() => services.network.setOnline(false));

  for (let launchCount = 0; launchCount < 2; launchCount += 1) {
    await advanceTime(CACHE_WRITE_DELAY_MS);
    await restartApp(services);
    await openCommunityTab();
  }

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('Two stops on the train')).toBeOnTheScreen();
});

test('a reply appears in its thread and in the list’s count', async () => {
  await openCommunity('robin');
  await pressAndLoad(/^A week of mornings/);

  await enterText('Write a reply', 'Seven is a lot!');
  await pressAndLoad('Send');
  expect(screen.getByText('Seven is a lot!')).toBeOnTheScreen();

  await pressAndLoad('Back');
  expect(screen.getByRole('button', { name: /^A week of mornings.*1 reply/ })).toBeOnTheScreen();
});

test('a reply draft stays available after its thread is removed', async () => {
  const services = createInMemoryServices();
  const author = createOtherClient(services, 'igel');
  const { id } = await author.createThread(NEW_THREAD);
  await openCommunity('robin', services);
  await pressAndLoad(/^A new question/);
  await enterText('Write a reply', 'Yes, it does.');
  await settleAfter(() => services.lifecycle.setActivity('background'));

  await author.deletePost({ targetType: 'thread', targetId: id });
  await settleAfter(() => services.lifecycle.setActivity('active'));

  expect(screen.getByText('removed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('Yes, it does.');
});

test('returning to the tab after a minute shows new threads', async () => {
  const services = await openCommunity('robin');
  await pressAndLoad('Home', 'tab');
  await createOtherClient(services, 'igel').createThread(NEW_THREAD);
  await advanceTime(61_000);

  await openCommunityTab();

  expect(screen.getByText(NEW_THREAD.title)).toBeOnTheScreen();
});

test('a deleted thread shows "removed" and leaves every cached list', async () => {
  const services = await openCommunity('fern');
  await pressAndLoad('Small wins', 'radio');
  await pressAndLoad(/^A week of mornings/);

  await pressAndLoad('Options for the post by Fern (demo)');
  await pressAndLoad('Delete');
  await pressAndLoad('Delete');
  await advanceTime(CACHE_WRITE_DELAY_MS);

  expect(screen.getByText('removed')).toBeOnTheScreen();
  expect(getCachedText(services)).not.toContain('A week of mornings');
});

test('Retry also loads the categories that failed with the threads', async () => {
  const services = createInMemoryServices();
  services.apiConnection.setMode('refusing');
  await openCommunity('robin', services);
  services.apiConnection.setMode('normal');

  await pressAndLoad('Retry');

  expect(screen.getByRole('radio', { name: 'Hard days' })).toBeOnTheScreen();
});

test('a draft cannot be discarded while it is being sent', async () => {
  const services = await openCommunity('robin');
  services.apiConnection.setMode('slow');

  await postThread();

  expect(screen.queryByRole('button', { name: 'Discard draft' })).toBeNull();
});
