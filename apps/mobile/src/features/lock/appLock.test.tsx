import { DEFAULT_SETTINGS } from '@leeward/core';
import { createInMemoryServices, type InMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Linking, Platform } from 'react-native';

import { advanceTime, enterText, pressControl, renderApp, settleAfter } from '../../testing/renderApp';

const TRANSITION_MS = 2000;

function renderLockedApp() {
  return renderApp({ storedValues: { settings: { ...DEFAULT_SETTINGS, appLock: true } } });
}

async function renderUnlockedApp() {
  const services = await renderLockedApp();
  await pressControl('Unlock');
  return services;
}

async function leaveAndReturn({ lifecycle }: InMemoryServices) {
  await settleAfter(() => lifecycle.setActivity('background'));
  await settleAfter(() => lifecycle.setActivity('active'));
}

async function openContactFormFromHelp() {
  await pressControl('Help now');
  await pressControl('Emergency and crisis lines');
  await pressControl(/^Add a trusted contact/);
  await advanceTime(TRANSITION_MS);
}

function queryLockMessage() {
  return screen.queryByText('Leeward is locked');
}

describe('at launch', () => {
  test('does not mount private content', async () => {
    await renderLockedApp();
    expect(queryLockMessage()).toBeOnTheScreen();
    expect(screen.queryByLabelText('Settings', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('unreadable settings count as locked', async () => {
    const services = createInMemoryServices();
    services.storage.failReads((key) => key === 'settings');
    await renderApp({ services });
    expect(screen.getByText(/Leeward is locked to be safe/)).toBeOnTheScreen();
  });

  test('Help now works while storage hangs', async () => {
    const services = createInMemoryServices();
    services.storage.getItem = () => new Promise(() => undefined);
    await renderApp({ services });
    expect(screen.getAllByRole('button')).toHaveLength(1);
    await pressControl('Help now');
    expect(screen.getByText('Talk-down')).toBeOnTheScreen();
  });

  test('going back from leeward://help leads to the lock screen, without a prompt', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('leeward://help');
    const { authentication } = await renderLockedApp();
    await pressControl('Close');
    await advanceTime(TRANSITION_MS);
    expect(queryLockMessage()).toBeOnTheScreen();
    expect(authentication.promptCount).toBe(0);
  });
});

describe('unlocking', () => {
  test.each([
    ['before', ['result', 'active']],
    ['after', ['active', 'result']],
  ])('succeeds when the prompt result arrives %s the app is active', async (_order, events) => {
    const { authentication, lifecycle } = await renderLockedApp();
    authentication.setNextOutcome('pending');
    await pressControl('Unlock');
    await settleAfter(() => lifecycle.setActivity('background'));
    for (const event of events) {
      await settleAfter(() =>
        event === 'result' ? authentication.resolvePrompt('success') : lifecycle.setActivity('active'),
      );
    }
    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  test.each(['cancelled', 'failed'] as const)(
    'a %s prompt stays locked and does not reopen',
    async (outcome) => {
      const services = await renderLockedApp();
      services.authentication.setNextOutcome(outcome);
      await pressControl('Unlock');
      await leaveAndReturn(services);
      expect(queryLockMessage()).toBeOnTheScreen();
      expect(services.authentication.promptCount).toBe(1);
    },
  );

  test('the prompt and its Cancel button are in the chosen language', async () => {
    const settings = { ...DEFAULT_SETTINGS, appLock: true, locale: 'de' };
    const { authentication } = await renderApp({ storedValues: { settings } });
    const authenticate = jest.spyOn(authentication, 'authenticate');
    await pressControl('Entsperren');
    expect(authenticate).toHaveBeenCalledWith({
      promptMessage: 'Leeward entsperren',
      cancelLabel: 'Abbrechen',
    });
  });

  test('a phone whose passcode was removed unlocks with a notice', async () => {
    const { authentication } = await renderLockedApp();
    authentication.setAvailable(false);
    await pressControl('Unlock');
    expect(queryLockMessage()).not.toBeOnTheScreen();
    expect(screen.getByText(/no passcode any more/)).toBeOnTheScreen();
  });
});

describe('leaving the app', () => {
  test('the app switcher is covered while unlocked', async () => {
    const services = await renderUnlockedApp();
    expect(services.screen.isPrivacyEnabled()).toBe(true);
  });

  test('becoming inactive does not lock', async () => {
    const { lifecycle } = await renderUnlockedApp();
    await settleAfter(() => lifecycle.setActivity('inactive'));
    expect(queryLockMessage()).not.toBeOnTheScreen();
  });

  test('locking dismisses the keyboard', async () => {
    const services = await renderUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await leaveAndReturn(services);
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('the Android back button leaves the app instead of closing a hidden screen', async () => {
    const services = await renderUnlockedApp();
    await pressControl('Settings');
    const addListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await leaveAndReturn(services);
    await settleAfter(() => addListener.mock.lastCall?.[1]());
    expect(exitApp).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  test('typed text is hidden while locked and returns after unlocking', async () => {
    const services = await renderUnlockedApp();
    await openContactFormFromHelp();
    await enterText('Name', 'Sam');
    await leaveAndReturn(services);
    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
    await pressControl('Unlock');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });
});

describe('the help flow while locked', () => {
  test.each([
    ['Start', 'I feel better'],
    [/^Quick breathing/, 'Breathe in'],
    ['Emergency and crisis lines', 'Call 999'],
  ])('%s works without a prompt', async (controlName, expectedText) => {
    const { authentication } = await renderLockedApp();
    await pressControl('Help now');
    await pressControl(controlName);
    await advanceTime(TRANSITION_MS);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(authentication.promptCount).toBe(0);
  });

  test('logging the episode asks to unlock, and Back returns to the talk-down', async () => {
    const { authentication } = await renderLockedApp();
    authentication.setNextOutcome('cancelled');
    for (const name of ['Help now', 'Start', 'I feel better', 'Log this episode?']) await pressControl(name);
    await advanceTime(TRANSITION_MS);
    expect(authentication.promptCount).toBe(1);
    expect(queryLockMessage()).toBeOnTheScreen();
    await pressControl('Back');
    expect(screen.getByText('You rode it out.')).toBeOnTheScreen();
  });

  test('the trusted contact form opens after one prompt', async () => {
    const { authentication } = await renderLockedApp();
    await openContactFormFromHelp();
    expect(authentication.promptCount).toBe(1);
    expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
  });
});
