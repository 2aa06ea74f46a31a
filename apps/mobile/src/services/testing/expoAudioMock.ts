import type { AudioMode, AudioPlayerOptions, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import type { MediaSource } from '../types';

export const SOURCE_DURATION_S = 180;

/** Like the native player, it reports `error` and `didJustFinish` on a single event only. */
class MockAudioPlayer {
  source: MediaSource | null = null;
  duration = 0;
  currentTime = 0;
  playing = false;
  lockScreenTitle: string | null = null;
  isRegistered = true;
  isReleased = false;
  private listener: ((status: Partial<AudioStatus>) => void) | null = null;

  constructor(readonly options: AudioPlayerOptions) {}

  play = jest.fn(() => this.setPlaying(true));

  seekTo = jest.fn(async (positionS: number) => {
    if (this.duration === 0) return;
    this.currentTime = positionS;
    await Promise.resolve();
    this.emitStatus();
  });

  pause() {
    this.setPlaying(false);
  }

  addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void) {
    this.listener = listener;
    return { remove: () => (this.listener = null) };
  }

  replace(source: MediaSource) {
    this.source = source;
    if (audioModule.missingSources.includes(source)) this.emitStatus({ error: 'Source error' });
  }

  setActiveForLockScreen(_isActive: boolean, { title }: { title: string }) {
    this.lockScreenTitle = title;
  }

  clearLockScreenControls() {
    this.lockScreenTitle = null;
  }

  remove() {
    this.isRegistered = false;
  }

  release() {
    this.isReleased = true;
  }

  finishLoading() {
    this.duration = SOURCE_DURATION_S;
    this.emitStatus();
  }

  /** Also stands for the system: an interruption, lock-screen controls or a return to the foreground. */
  setPlaying(playing: boolean) {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released.');
    if (this.playing === playing) return;
    this.playing = playing;
    void Promise.resolve().then(() => this.emitStatus());
  }

  advanceTo(positionS: number) {
    const didJustFinish = positionS === this.duration;
    this.currentTime = positionS;
    if (didJustFinish) this.playing = false;
    this.emitStatus({ didJustFinish });
  }

  startBuffering() {
    this.emitStatus({
      isBuffering: true,
      playing: Platform.OS === 'android',
      isLoaded: Platform.OS === 'ios',
    });
  }

  emitStatus(overrides: Partial<AudioStatus> = {}) {
    this.listener?.({
      currentTime: this.currentTime,
      didJustFinish: false,
      error: null,
      isBuffering: false,
      isLoaded: this.duration > 0,
      playing: this.playing,
      ...overrides,
    });
  }
}

function createInitialState() {
  return {
    mode: {} as Partial<AudioMode>,
    players: [] as MockAudioPlayer[],
    missingSources: [] as MediaSource[],
  };
}

export const audioModule = createInitialState();

export function resetAudioModule() {
  Object.assign(audioModule, createInitialState());
}

export function getNativePlayer() {
  const player = audioModule.players.at(-1);
  if (player === undefined) throw new Error('createAudioPlayer has not been called.');
  return player;
}

export function createAudioPlayer(_source: null, options: AudioPlayerOptions) {
  audioModule.players.push(new MockAudioPlayer(options));
  return getNativePlayer();
}

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  await Promise.resolve();
  if (Platform.OS === 'ios' && mode.shouldPlayInBackground && !mode.playsInSilentMode) {
    throw new Error('shouldPlayInBackground requires playsInSilentMode.');
  }
  audioModule.mode = mode;
}
