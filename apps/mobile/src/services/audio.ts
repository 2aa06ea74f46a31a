import { AudioPlayback } from './audioPlayback';
import type { AudioSession } from './audioSession';
import type { AudioPlayer, AudioPlayerOptions, AudioService } from './types';

/** Native events do not name their source, so each `load` gets its own native player. */
function createPlayer(session: AudioSession, options: AudioPlayerOptions): AudioPlayer {
  let playback: AudioPlayback | null = null;
  let isReleased = false;

  function releasePlayback(): void {
    playback?.release();
    playback = null;
  }

  return {
    load(source) {
      if (isReleased) return;
      releasePlayback();
      try {
        playback = new AudioPlayback(session, options);
      } catch {
        options.onStatus({ state: 'failed', positionS: 0 });
        return;
      }
      playback.load(source);
    },
    play: () => playback?.play(),
    pause: () => playback?.pause(),
    seekTo: (positionS) => playback?.seekTo(positionS),
    release() {
      isReleased = true;
      releasePlayback();
    },
  };
}

export function createAudioService(session: AudioSession): AudioService {
  return { createPlayer: (options) => createPlayer(session, options) };
}
