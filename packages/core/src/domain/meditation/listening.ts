import type { Meditation } from '../content';

export const SKIP_INTERVAL_S = 15;

const MIN_LISTENED_FRACTION = 0.8;
/** Position events can arrive late or in bursts. A larger lead over the clock is a seek. */
const EVENT_DELAY_TOLERANCE_S = 2;

export interface PlaybackEvent {
  state: 'loading' | 'playing' | 'paused' | 'finished' | 'failed';
  positionS: number;
  /** The monotonic time at which the event arrived. */
  timeMs: number;
}

export interface ListeningSession extends PlaybackEvent {
  /** Stays true while a playing stream buffers. */
  isPlaying: boolean;
  /** Seconds of audio that were played rather than skipped. */
  listenedS: number;
}

export const INITIAL_LISTENING_SESSION: ListeningSession = {
  state: 'loading',
  positionS: 0,
  timeMs: 0,
  isPlaying: false,
  listenedS: 0,
};

export function applyPlaybackEvent(session: ListeningSession, event: PlaybackEvent): ListeningSession {
  const { state, timeMs } = event;
  // A player that is loading or has failed may report position 0, which would lose the listener's position.
  if (state === 'loading') return { ...session, state };
  if (state === 'failed') return { ...session, state, isPlaying: false };

  // Comparing with the clock also detects seeks from the lock screen, of which the app is not told.
  const advanceS = event.positionS - session.positionS;
  const maxAdvanceS = (timeMs - session.timeMs) / 1000 + EVENT_DELAY_TOLERANCE_S;
  const wasPlayed = session.isPlaying && advanceS > 0 && advanceS <= maxAdvanceS;
  return {
    ...event,
    isPlaying: state === 'playing',
    listenedS: session.listenedS + (wasPlayed ? advanceS : 0),
  };
}

export function isListenComplete({ state, listenedS }: ListeningSession, durationS: number): boolean {
  return state === 'finished' && listenedS >= durationS * MIN_LISTENED_FRACTION;
}

/** Returns the cue that started last, or undefined before the first one. */
export function findCurrentCue(
  cues: Meditation['cues'],
  positionS: number,
): Meditation['cues'][number] | undefined {
  return cues.findLast(({ atS }) => atS <= positionS);
}
