import { DEFAULT_SETTINGS, type Meditation } from '@leeward/core';
import { fireEvent, screen } from '@testing-library/react-native';

import { CONTENT, getItem, publishContent } from '../../content/testing/publishContent';
import {
  advanceTime,
  getStoredValue,
  pressControl,
  renderApp,
  restartApp,
  settleAfter,
} from '../../testing/renderApp';

const MEDITATION = {
  ...getItem(CONTENT.meditations, 'kindness'),
  title: 'Short',
  durationS: 10,
  cues: [
    { atS: 1, text: 'First cue' },
    { atS: 5, text: 'Second cue' },
  ],
};
const NARRATION = { narrated: true, audioUrl: 'media/narrated.mp3' };

async function openList(changes: Partial<Meditation> = {}, storedValues = {}) {
  const services = await renderApp({ storedValues });
  services.audio.setDurationS(MEDITATION.durationS);
  await publishContent(services, { meditations: [{ ...MEDITATION, ...changes }] });
  await pressControl('Meditation');
  return services;
}

async function playForThreeSeconds(changes: Partial<Meditation> = {}, storedValues = {}) {
  const services = await openList(changes, storedValues);
  await pressControl(/^Short/);
  await advanceTime(3000);
  return { ...services, player: services.audio.players[0] };
}

describe('with the phone’s voice', () => {
  test('speaks each cue once and earns 10 points', async () => {
    const { speech } = await playForThreeSeconds();

    await advanceTime(8000);

    expect(speech.spokenTexts).toEqual(['First cue', 'Second cue']);
    expect(screen.getByText('+10 points')).toBeOnTheScreen();
  });

  test('ends without a vibration', async () => {
    const { haptics } = await playForThreeSeconds();

    await advanceTime(8000);

    expect(haptics.playedCues).not.toContain('finish');
  });

  test('opening Help now cuts off the cue that is being spoken', async () => {
    const { speech } = await playForThreeSeconds();
    await advanceTime(2200);
    expect(speech.isSpeaking()).toBe(true);

    fireEvent.press(screen.getByRole('button', { name: 'Help now' }));
    await advanceTime(1);

    expect(speech.isSpeaking()).toBe(false);
  });

  test('keeps the screen awake only while playing', async () => {
    const services = await playForThreeSeconds();
    expect(services.screen.isKeptAwake()).toBe(true);

    await pressControl('Pause');

    expect(services.screen.isKeptAwake()).toBe(false);
  });

  test('leaving the app pauses at the current position', async () => {
    const { lifecycle, player } = await playForThreeSeconds();

    await settleAfter(() => lifecycle.setActivity('background'));

    expect(player?.status).toEqual({ state: 'paused', positionS: 3 });
  });

  test('shows only captions when the voice is off in Settings', async () => {
    const { speech } = await playForThreeSeconds({}, { settings: { ...DEFAULT_SETTINGS, voice: false } });

    expect(screen.getByText('First cue')).toBeOnTheScreen();
    expect(speech.spokenTexts).toEqual([]);
  });

  test('points to the captions when speech fails', async () => {
    const { speech } = await playForThreeSeconds();
    speech.setFailing(true);

    await advanceTime(3000);

    expect(screen.getByText(/Follow the captions/)).toBeOnTheScreen();
  });
});

describe('with a narrated recording', () => {
  test('shows the cues as captions without speaking them', async () => {
    const { speech } = await playForThreeSeconds(NARRATION);

    expect(screen.getByText('First cue')).toBeOnTheScreen();
    expect(speech.spokenTexts).toEqual([]);
  });

  test('plays in the background with lock-screen controls', async () => {
    const { lifecycle, player } = await playForThreeSeconds(NARRATION);

    await settleAfter(() => lifecycle.setActivity('background'));

    expect(player).toMatchObject({ lockScreenTitle: 'Short', status: { state: 'playing' } });
  });

  test('earns its points when it ends behind the app lock', async () => {
    const services = await renderApp({ storedValues: { settings: { ...DEFAULT_SETTINGS, appLock: true } } });
    await publishContent(services, { meditations: [{ ...MEDITATION, ...NARRATION, durationS: 5 }] });
    await pressControl('Unlock');
    await pressControl('Meditation');
    await pressControl(/^Short/);

    await settleAfter(() => services.lifecycle.setActivity('background'));
    await advanceTime(6000);

    expect(getStoredValue(services, 'points/2027-01')).toMatchObject([{ kind: 'meditate', points: 10 }]);
  });

  test('opening Help now stops the recording', async () => {
    const { player } = await playForThreeSeconds(NARRATION);

    await pressControl('Help now');

    expect(player?.status.state).toBe('paused');
  });
});

describe('player', () => {
  test('seeking to the end earns no points', async () => {
    const services = await playForThreeSeconds();

    await pressControl('Forward 15 seconds');
    await advanceTime(1000);

    expect(screen.getByText('That’s the end.')).toBeOnTheScreen();
    expect(getStoredValue(services, 'points/2027-01')).toBeUndefined();
  });

  test('a screen reader can seek', async () => {
    const { player } = await playForThreeSeconds();

    fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(player?.status.positionS).toBe(0);
  });

  test('captions can be hidden', async () => {
    await playForThreeSeconds();

    await pressControl('Hide captions');

    expect(screen.queryByText('First cue')).not.toBeOnTheScreen();
  });

  test('Play continues where a phone call interrupted', async () => {
    const { player } = await playForThreeSeconds();
    await settleAfter(() => player?.pause());

    await pressControl('Play');

    expect(player?.status).toEqual({ state: 'playing', positionS: 3 });
  });

  test('Retry continues where the audio failed', async () => {
    const { player } = await playForThreeSeconds();
    await settleAfter(() => player?.failPlayback());
    expect(screen.getByText('Couldn’t load audio')).toBeOnTheScreen();

    await pressControl('Retry');

    expect(player?.status).toEqual({ state: 'playing', positionS: 3 });
  });

  test('closing releases the player', async () => {
    const { player } = await playForThreeSeconds();

    await pressControl('Close');
    await advanceTime(1000);

    expect(player?.isReleased).toBe(true);
  });

  test('an update does not change a running meditation', async () => {
    const services = await playForThreeSeconds();

    await publishContent(services, { meditations: [] });
    await advanceTime(3000);

    expect(screen.getByText('Second cue')).toBeOnTheScreen();
  });
});

describe('downloads', () => {
  async function downloadMeditation(behaviour: 'complete' | 'fail' | 'hang' = 'complete') {
    const services = await openList();
    services.files.setDownloadBehaviour(behaviour);
    await pressControl('Download: Short');
    await advanceTime(1000);
    return services;
  }

  test('a download is listed and plays after an offline launch', async () => {
    const services = await downloadMeditation();

    await settleAfter(() => services.network.setOnline(false));
    await restartApp(services);
    await pressControl('Meditation');
    await pressControl(/^Short.*Downloaded/);

    expect(services.audio.players[0]?.status.state).toBe('playing');
  });

  test('offline, a meditation without a download is marked and does not play', async () => {
    const { network } = await openList();
    await settleAfter(() => network.setOnline(false));

    await pressControl(/^Short.*Needs a connection/);

    expect(screen.getByText('Couldn’t load audio')).toBeOnTheScreen();
  });

  test('a running download shows its progress until it is cancelled', async () => {
    await downloadMeditation('hang');
    expect(screen.getByText('Downloading 50%')).toBeOnTheScreen();

    await pressControl('Cancel download: Short');

    expect(screen.queryByText(/download/i)).not.toBeOnTheScreen();
  });

  test('says when a download fails', async () => {
    await downloadMeditation('fail');

    expect(screen.getByText(/^Couldn’t download/)).toBeOnTheScreen();
  });

  test('Remove deletes the file', async () => {
    const { files } = await downloadMeditation();

    await pressControl('Remove download: Short');
    await pressControl('Remove');

    expect(await files.listFileNames('meditations')).toEqual([]);
  });

  test('a new recording is offered, not downloaded unasked', async () => {
    const services = await downloadMeditation();

    await publishContent(services, { meditations: [{ ...MEDITATION, ...NARRATION }] });
    await advanceTime(1000);

    expect(screen.getByText('New recording to download')).toBeOnTheScreen();
    expect(services.files.downloadedUrls).toHaveLength(1);
  });

  test('a download survives a launch at which the content cache is unreadable', async () => {
    const services = await openList({ id: 'added-by-an-editor' });
    await pressControl('Download: Short');
    await advanceTime(1000);

    services.files.failReads((key) => key === 'content/en.json');
    await restartApp(services);

    expect(await services.files.listFileNames('meditations')).toHaveLength(1);
  });

  test('a broken stream continues offline from a download that finished meanwhile', async () => {
    const { network, player } = await playForThreeSeconds();
    await pressControl('Download: Short');
    await advanceTime(1000);
    await settleAfter(() => network.setOnline(false));
    await settleAfter(() => player?.failPlayback());
    expect(screen.getByText(/^This meditation is on your phone/)).toBeOnTheScreen();

    await pressControl('Retry');

    expect(player?.status).toEqual({ state: 'playing', positionS: 4 });
  });
});
