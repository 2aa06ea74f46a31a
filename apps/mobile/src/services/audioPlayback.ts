import { type AudioStatus, createAudioPlayer } from 'expo-audio';

import type { AudioSession } from './audioSession';
import type { AudioPlayerOptions, MediaSource, PlaybackStatus } from './types';
import { createWatchdog } from './watchdog';

export const LOAD_TIMEOUT_MS = 15_000;
/** iOS emits no error for a stream that stalls or breaks off. */
export const STALL_TIMEOUT_MS = 15_000;
const STATUS_INTERVAL_MS = 250;

/** Plays one source on one native player and translates its events into `PlaybackStatus`. */
export class AudioPlayback {
  // Without keepAudioSessionActive, iOS deactivates the shared session after a pause and silences speech.
  private readonly player = createAudioPlayer(null, {
    keepAudioSessionActive: true,
    updateInterval: STATUS_INTERVAL_MS,
  });
  // A load error is a single event, so the listener is added before the source.
  private readonly subscription = this.player.addListener('playbackStatusUpdate', (status) =>
    this.handleStatus(status),
  );
  private readonly watchdog = createWatchdog(() => this.reportFailure());
  private readonly releaseBackgroundPlayback: (() => void) | null;

  private state: PlaybackStatus['state'] | 'released' = 'loading';
  /** `play` lasts until the native player confirms it; `pause` lasts until the next `play`. */
  private command: 'play' | 'pause' | null = null;
  private positionS = 0;
  private isLoaded = false;
  private pendingSeek = Promise.resolve();

  constructor(
    private readonly session: AudioSession,
    private readonly options: AudioPlayerOptions,
  ) {
    this.releaseBackgroundPlayback = this.hasLockScreenControls ? session.retainBackgroundPlayback() : null;
  }

  load(source: MediaSource): void {
    this.watchdog.restart(LOAD_TIMEOUT_MS);
    this.reportState('loading');
    try {
      this.player.replace(source);
    } catch {
      this.reportFailure();
    }
  }

  play(): void {
    if (this.isTerminated) return;
    if (this.state === 'finished') this.seekPlayer(0);
    this.command = 'play';
    if (this.isLoaded) void this.startPlayer();
  }

  pause(): void {
    if (this.isTerminated || this.state === 'finished') return;
    this.command = 'pause';
    if (this.isLoaded) this.stopPlayer('paused');
  }

  seekTo(positionS: number): void {
    if (this.isTerminated) return;
    if (!this.isLoaded) {
      this.positionS = Math.max(0, positionS);
      return;
    }
    this.seekPlayer(positionS);
    if (this.state === 'finished') this.reportState('paused');
  }

  release(): void {
    this.state = 'released';
    this.watchdog.cancel();
    this.subscription.remove();
    this.releaseBackgroundPlayback?.();
    this.player.pause();
    if (this.hasLockScreenControls) this.player.clearLockScreenControls();
    // `remove` only unregisters the player from the module; `release` frees it.
    this.player.remove();
    this.player.release();
  }

  private get hasLockScreenControls(): boolean {
    return this.options.lockScreenTitle !== undefined;
  }

  private get isTerminated(): boolean {
    return this.state === 'failed' || this.state === 'released';
  }

  private async startPlayer(): Promise<void> {
    this.watchdog.restart(STALL_TIMEOUT_MS);
    await Promise.all([this.session.configureAudioMode(), this.pendingSeek]);
    if (this.isTerminated || this.command === 'pause') return;
    try {
      if (this.hasLockScreenControls) {
        this.player.setActiveForLockScreen(true, { title: this.options.lockScreenTitle });
      }
      // Throws on iOS when the audio session cannot be activated, for example during a call.
      this.player.play();
    } catch {
      this.reportFailure();
    }
  }

  private stopPlayer(state: 'paused' | 'finished' | 'failed'): void {
    this.watchdog.cancel();
    // Also needed at the end of the source, where Android would otherwise resume after a seek.
    this.player.pause();
    this.reportState(state);
  }

  private seekPlayer(positionS: number): void {
    const durationS = this.player.duration > 0 ? this.player.duration : Infinity;
    this.positionS = Math.min(Math.max(0, positionS), durationS);
    // The iOS tolerances default to infinity.
    this.pendingSeek = this.player.seekTo(this.positionS, 0, 0).catch(() => this.reportFailure());
  }

  private handleStatus(status: AudioStatus): void {
    if (this.isTerminated) return;
    if (typeof status.error === 'string') this.reportFailure();
    else if (this.isLoaded) this.handleProgress(status);
    else if (status.isLoaded) this.handleLoaded();
  }

  private handleLoaded(): void {
    this.isLoaded = true;
    this.watchdog.cancel();
    if (this.positionS > 0) this.seekPlayer(this.positionS);
    if (this.command === 'play') void this.startPlayer();
    else this.reportState('paused');
  }

  private handleProgress(status: AudioStatus): void {
    const hasAdvanced = status.currentTime !== this.positionS;
    this.positionS = status.currentTime;

    if (status.didJustFinish) {
      this.command = null;
      this.stopPlayer('finished');
    } else if (status.isBuffering) {
      if (this.state === 'playing' || this.command === 'play') this.reportState('loading');
    } else if (status.playing) {
      this.handlePlaying(hasAdvanced);
    } else if (this.command !== 'play' && this.state !== 'finished') {
      this.watchdog.cancel();
      this.reportState('paused');
    }
  }

  private handlePlaying(hasAdvanced: boolean): void {
    // On return to the foreground the module resumes its players, even one that the app has since paused.
    if (this.command === 'pause' && !this.hasLockScreenControls) {
      this.player.pause();
      return;
    }
    this.command = null;
    if (hasAdvanced || this.state !== 'playing') this.watchdog.restart(STALL_TIMEOUT_MS);
    this.reportState('playing');
  }

  private reportFailure(): void {
    if (!this.isTerminated) this.stopPlayer('failed');
  }

  private reportState(state: PlaybackStatus['state']): void {
    this.state = state;
    this.options.onStatus({ state, positionS: this.positionS });
  }
}
