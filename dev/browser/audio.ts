import type {
  AudioPlayer,
  AudioPlayerOptions,
  AudioService,
  PlaybackStatus,
} from '@leeward/mobile/src/services/types';

const LOAD_TIMEOUT_MS = 10_000;
const STATUS_EVENTS = ['canplay', 'playing', 'pause', 'waiting', 'timeupdate', 'seeked', 'ended', 'error'];

function getPlaybackState(element: HTMLAudioElement): PlaybackStatus['state'] {
  if (element.error) return 'failed';
  if (element.ended) return 'finished';
  if (element.readyState < element.HAVE_FUTURE_DATA) return 'loading';
  return element.paused ? 'paused' : 'playing';
}

function createPlayer({ onStatus }: AudioPlayerOptions): AudioPlayer {
  const element = new Audio();
  let lastState: PlaybackStatus['state'] | null = null;
  let loadTimer: ReturnType<typeof setTimeout> | undefined;

  const reportState = (state: PlaybackStatus['state']): void => {
    // The end of a track fires three events, but is reported once.
    if (lastState === 'failed' || (lastState === 'finished' && state === 'finished')) return;
    if (state !== lastState) {
      clearTimeout(loadTimer);
      if (state === 'loading') loadTimer = setTimeout(() => reportState('failed'), LOAD_TIMEOUT_MS);
      if (state === 'failed') element.pause();
    }
    lastState = state;
    onStatus({ state, positionS: element.currentTime });
  };
  const handleEvent = (): void => reportState(getPlaybackState(element));
  STATUS_EVENTS.forEach((eventName) => element.addEventListener(eventName, handleEvent));

  return {
    load: (source) => {
      lastState = null;
      // In a web bundle, a required audio asset is already its URL.
      element.src = String(source);
      reportState('loading');
    },
    play: () => {
      element.play().catch((error: unknown) => {
        const wasInterrupted = error instanceof DOMException && error.name === 'AbortError';
        if (!wasInterrupted) reportState('failed');
      });
    },
    pause: () => element.pause(),
    seekTo: (positionS) => {
      element.currentTime = positionS;
    },
    release: () => {
      clearTimeout(loadTimer);
      STATUS_EVENTS.forEach((eventName) => element.removeEventListener(eventName, handleEvent));
      element.removeAttribute('src');
      element.load();
    },
  };
}

export const browserAudio: AudioService = { createPlayer };
