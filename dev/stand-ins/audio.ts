import type {
  AudioPlayer,
  AudioPlayerOptions,
  AudioService,
  MediaSource,
  PlaybackStatus,
} from '@leeward/mobile/src/services/types';

export const AUDIO_LOAD_DURATION_MS = 50;
const STATUS_INTERVAL_MS = 500;
const DEFAULT_DURATION_S = 5;

interface AudioSettings {
  durationS: number;
  shouldFailLoad: (source: MediaSource) => boolean;
}

export class InMemoryAudioPlayer implements AudioPlayer {
  readonly lockScreenTitle: string | undefined;
  source: MediaSource | null = null;
  status: PlaybackStatus = { state: 'loading', positionS: 0 };
  isReleased = false;

  private readonly onStatus: AudioPlayerOptions['onStatus'];
  private readonly settings: AudioSettings;
  private shouldPlay = false;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor({ lockScreenTitle, onStatus }: AudioPlayerOptions, settings: AudioSettings) {
    this.lockScreenTitle = lockScreenTitle;
    this.onStatus = onStatus;
    this.settings = settings;
  }

  load = (source: MediaSource): void => {
    this.source = source;
    this.shouldPlay = false;
    this.setStatus({ state: 'loading', positionS: 0 });
  };

  play = (): void => {
    this.shouldPlay = true;
    if (this.status.state === 'paused') this.setStatus({ state: 'playing' });
  };

  /** A test may also call this to simulate an interruption such as a phone call. */
  pause = (): void => {
    this.shouldPlay = false;
    if (this.status.state === 'playing') this.setStatus({ state: 'paused' });
  };

  seekTo = (positionS: number): void => {
    const { state } = this.status;
    this.setStatus({
      state: state === 'finished' ? 'paused' : state,
      positionS: Math.min(Math.max(positionS, 0), this.settings.durationS),
    });
  };

  release = (): void => {
    clearTimeout(this.timer);
    this.isReleased = true;
  };

  /** Simulates a stall or an error during playback. */
  failPlayback = (): void => this.setStatus({ state: 'failed' });

  private finishLoading(source: MediaSource): void {
    if (this.settings.shouldFailLoad(source)) this.failPlayback();
    else this.setStatus({ state: this.shouldPlay ? 'playing' : 'paused' });
  }

  private advancePosition(): void {
    const { durationS } = this.settings;
    const positionS = Math.min(this.status.positionS + STATUS_INTERVAL_MS / 1000, durationS);
    this.setStatus({ state: positionS < durationS ? 'playing' : 'finished', positionS });
  }

  private setStatus(changes: Partial<PlaybackStatus>): void {
    const { source } = this;
    if (this.isReleased || source === null) return;
    this.status = { ...this.status, ...changes };

    clearTimeout(this.timer);
    if (this.status.state === 'loading') {
      this.timer = setTimeout(() => this.finishLoading(source), AUDIO_LOAD_DURATION_MS);
    } else if (this.status.state === 'playing') {
      this.timer = setTimeout(() => this.advancePosition(), STATUS_INTERVAL_MS);
    }
    this.onStatus(this.status);
  }
}

export interface InMemoryAudio extends AudioService {
  players: InMemoryAudioPlayer[];
  /** Sets the length of every track. */
  setDurationS: (durationS: number) => void;
  /** Fails every load whose source matches `predicate`; null restores loading. */
  failLoads: (predicate: ((source: MediaSource) => boolean) | null) => void;
}

/** While `isOnline` returns false, an HTTP URI fails to load. */
export function createInMemoryAudio(isOnline: () => boolean = () => true): InMemoryAudio {
  const players: InMemoryAudioPlayer[] = [];
  let failurePredicate: ((source: MediaSource) => boolean) | null = null;
  const settings: AudioSettings = {
    durationS: DEFAULT_DURATION_S,
    shouldFailLoad: (source) =>
      (String(source).startsWith('http') && !isOnline()) || (failurePredicate?.(source) ?? false),
  };

  return {
    players,
    setDurationS: (durationS) => {
      settings.durationS = durationS;
    },
    failLoads: (predicate) => {
      failurePredicate = predicate;
    },
    createPlayer: (options) => {
      const player = new InMemoryAudioPlayer(options, settings);
      players.push(player);
      return player;
    },
  };
}
