import { countWords } from './text';

export interface TalkDownState {
  /** `completed` follows the last step; `relieved` follows "I feel better". */
  status: 'playing' | 'paused' | 'completed' | 'relieved';
  stepIndex: number;
  stepCount: number;
}

export type TalkDownAction = 'pause' | 'resume' | 'next' | 'reportRelief' | 'restart';

/** Reading is slow during an attack: 120 words a minute. */
const READING_MS_PER_WORD = 500;

export function startTalkDown(stepCount: number): TalkDownState {
  return { status: 'playing', stepIndex: 0, stepCount };
}

export function hasTalkDownEnded({ status }: TalkDownState): boolean {
  return status === 'completed' || status === 'relieved';
}

export function reduceTalkDown(state: TalkDownState, action: TalkDownAction): TalkDownState {
  if (action === 'restart') return startTalkDown(state.stepCount);
  if (hasTalkDownEnded(state)) return state;

  switch (action) {
    case 'pause':
      return { ...state, status: 'paused' };
    case 'resume':
      return { ...state, status: 'playing' };
    case 'reportRelief':
      return { ...state, status: 'relieved' };
    case 'next':
      return state.stepIndex + 1 < state.stepCount
        ? { ...state, stepIndex: state.stepIndex + 1 }
        : { ...state, status: 'completed' };
  }
}

/** Returns the delay before the next step. A step that was not spoken also gets time to be read. */
export function getStepDelayMs(step: { text: string; pauseS: number }, wasSpoken: boolean): number {
  const readingMs = wasSpoken ? 0 : countWords(step.text) * READING_MS_PER_WORD;
  return readingMs + step.pauseS * 1000;
}
