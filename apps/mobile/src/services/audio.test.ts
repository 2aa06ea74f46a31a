import { createAudioService } from './audio';
import { LOAD_TIMEOUT_MS, STALL_TIMEOUT_MS } from './audioPlayback';
import { createAudioSession } from './audioSession';
import { audioModule, getNativePlayer, resetAudioModule, SOURCE_DURATION_S } from './testing/expoAudioMock';
import { flushPromises } from './testing/flushPromises';
import type { PlaybackStatus } from './types';

jest.mock('expo-audio', () => jest.requireActual('./testing/expoAudioMock'));

const URI = 'https://leeward.example/media/breath.m4a';

function createLoadingPlayer(lockScreenTitle?: string) {
  const statuses: PlaybackStatus[] = [];
  const session = createAudioSession();
  const player = createAudioService(session).createPlayer({
    onStatus: (status) => statuses.push(status),
    lockScreenTitle,
  });
  player.load(URI);
  return {
    player,
    nativePlayer: getNativePlayer(),
    session,
    statuses,
    getState: () => statuses.at(-1)?.state,
  };
}

async function finishLoading() {
  getNativePlayer().finishLoading();
  await flushPromises();
}

async function createPlayingPlayer(lockScreenTitle?: string) {
  const context = createLoadingPlayer(lockScreenTitle);
  context.player.play();
  await finishLoading();
  return context;
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAudioModule();
});

afterEach(() => jest.clearAllTimers());

describe('loading', () => {
  test.each([URI, 7])('passes the source %j to the native player', (source) => {
    createLoadingPlayer().player.load(source);
    expect(getNativePlayer().source).toBe(source);
  });

  test('reports loading, then paused', async () => {
    const { statuses } = createLoadingPlayer();
    await finishLoading();
    expect(statuses.map(({ state }) => state)).toEqual(['loading', 'paused']);
  });

  test('applies a seek and a play that were requested before the source loaded', async () => {
    const { player, statuses } = createLoadingPlayer();
    player.seekTo(42);
    player.play();
    await finishLoading();
    expect(statuses).toEqual([
      { state: 'loading', positionS: 0 },
      { state: 'playing', positionS: 42 },
    ]);
  });

  test('stays failed after the event that follows a load error', () => {
    audioModule.missingSources = [URI];
    const { nativePlayer, getState } = createLoadingPlayer();
    nativePlayer.emitStatus();
    expect(getState()).toBe('failed');
  });

  test('fails when the source never loads', () => {
    const { getState } = createLoadingPlayer();
    jest.advanceTimersByTime(LOAD_TIMEOUT_MS);
    expect(getState()).toBe('failed');
  });

  test('recovers from a failure on the next load', async () => {
    const { player, getState } = createLoadingPlayer();
    jest.advanceTimersByTime(LOAD_TIMEOUT_MS);
    player.load(URI);
    player.play();
    await finishLoading();
    expect(getState()).toBe('playing');
  });

  test('ignores a late event of the previous source', async () => {
    const { player, nativePlayer, getState } = await createPlayingPlayer();
    player.load('file:///documents/content/next.m4a');
    nativePlayer.advanceTo(SOURCE_DURATION_S);
    expect(getState()).toBe('loading');
  });
});

describe('playing', () => {
  test('sets every field of the audio mode', async () => {
    await createPlayingPlayer();
    expect(audioModule.mode).toEqual({
      allowsBackgroundRecording: false,
      allowsRecording: false,
      interruptionMode: 'doNotMix',
      playsInSilentMode: true,
      shouldPlayInBackground: false,
      shouldRouteThroughEarpiece: false,
    });
  });

  test('keeps the audio session active for speech that follows', () => {
    expect(createLoadingPlayer().nativePlayer.options.keepAudioSessionActive).toBe(true);
  });

  test('fails when the native play call throws', async () => {
    const { player, nativePlayer, getState } = createLoadingPlayer();
    nativePlayer.play.mockImplementation(() => {
      throw new Error('Session activation failed.');
    });
    player.play();
    await finishLoading();
    expect(getState()).toBe('failed');
  });

  test('stays silent when pause follows play at once', async () => {
    const { player, nativePlayer } = createLoadingPlayer();
    await finishLoading();
    player.play();
    player.pause();
    await flushPromises();
    expect(nativePlayer.play).not.toHaveBeenCalled();
  });

  test('resumes when a playing event from before the pause arrives late', async () => {
    const { player, nativePlayer } = await createPlayingPlayer();
    player.pause();
    player.play();
    nativePlayer.emitStatus({ playing: true });
    await flushPromises();
    expect(nativePlayer.playing).toBe(true);
  });

  test('reports loading, then failed, for a stalled stream', async () => {
    const { nativePlayer, statuses } = await createPlayingPlayer();
    nativePlayer.advanceTo(12);
    nativePlayer.startBuffering();
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);
    expect(statuses.slice(-2)).toEqual([
      { state: 'loading', positionS: 12 },
      { state: 'failed', positionS: 12 },
    ]);
  });

  test('does not time out while the position advances', async () => {
    const { nativePlayer, getState } = await createPlayingPlayer();
    for (let positionS = 1; positionS <= 60; positionS += 1) {
      jest.advanceTimersByTime(1000);
      nativePlayer.advanceTo(positionS);
    }
    expect(getState()).toBe('playing');
  });

  test('reports an interruption as a pause at the same position, without timing out', async () => {
    const { nativePlayer, statuses } = await createPlayingPlayer();
    nativePlayer.advanceTo(30);
    nativePlayer.setPlaying(false);
    await jest.advanceTimersByTimeAsync(2 * STALL_TIMEOUT_MS);
    expect(statuses.at(-1)).toEqual({ state: 'paused', positionS: 30 });
  });

  test('pauses again when the module resumes a player that the app paused', async () => {
    const { player, nativePlayer } = await createPlayingPlayer();
    player.pause();
    nativePlayer.setPlaying(true);
    await flushPromises();
    expect(nativePlayer.playing).toBe(false);
  });

  test.each([
    [-5, 0],
    [20, 20],
    [999, SOURCE_DURATION_S],
  ])('seeks from a target of %d s to exactly %d s', async (targetS, expectedS) => {
    const { player, nativePlayer } = await createPlayingPlayer();
    player.seekTo(targetS);
    expect(nativePlayer.seekTo).toHaveBeenCalledWith(expectedS, 0, 0);
  });
});

describe('finishing', () => {
  test('reports finished once and stays finished', async () => {
    const { nativePlayer, statuses } = await createPlayingPlayer();
    nativePlayer.advanceTo(SOURCE_DURATION_S);
    nativePlayer.emitStatus();
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
    expect(statuses.map(({ state }) => state)).toEqual(['loading', 'playing', 'finished']);
  });

  test('replays from the start', async () => {
    const { player, nativePlayer, statuses } = await createPlayingPlayer();
    nativePlayer.advanceTo(SOURCE_DURATION_S);
    player.play();
    await flushPromises();
    expect(statuses.at(-1)).toEqual({ state: 'playing', positionS: 0 });
  });

  test('release stops, unregisters and frees the native player', async () => {
    const { player, nativePlayer } = await createPlayingPlayer('Meditation');
    player.release();
    expect(nativePlayer).toMatchObject({
      playing: false,
      lockScreenTitle: null,
      isRegistered: false,
      isReleased: true,
    });
  });

  test('ignores every call after release', async () => {
    const { player, statuses } = await createPlayingPlayer();
    const statusCount = statuses.length;
    player.release();
    player.pause();
    player.load(URI);
    player.release();
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
    expect(statuses).toHaveLength(statusCount);
  });
});

describe('with a lock-screen title', () => {
  test('shows the lock-screen controls', async () => {
    const { nativePlayer } = await createPlayingPlayer('Meditation');
    expect(nativePlayer.lockScreenTitle).toBe('Meditation');
  });

  test('keeps background playback when speech configures the audio mode', async () => {
    const { session } = await createPlayingPlayer('Meditation');
    await session.configureAudioMode();
    expect(audioModule.mode.shouldPlayInBackground).toBe(true);
  });

  test('ends background playback after release', async () => {
    const { player, session } = await createPlayingPlayer('Meditation');
    player.release();
    await session.configureAudioMode();
    expect(audioModule.mode.shouldPlayInBackground).toBe(false);
  });

  test('resumes from the lock screen after a pause in the app', async () => {
    const { player, nativePlayer, getState } = await createPlayingPlayer('Meditation');
    player.pause();
    nativePlayer.setPlaying(true);
    await flushPromises();
    expect(getState()).toBe('playing');
  });
});
