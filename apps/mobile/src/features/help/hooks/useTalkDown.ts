import { getStepDelayMs, hasTalkDownEnded, reduceTalkDown, startTalkDown } from '@leeward/core';
import type { Locale, TalkDownAction, TalkDownScript, TalkDownState } from '@leeward/core';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLocalMediaSource } from '../../../content/useContent';
import { useKeepAwake } from '../../../hooks/useKeepAwake';
import { useOnInterruption } from '../../../hooks/useOnInterruption';
import { useRecordActivity } from '../../../hooks/useRecordActivity';
import { useServices } from '../../../providers/contexts';
import { startNarration } from '../narration';

/** Presents each step of `script` by voice or as timed text, and advances without any input. */
export function useTalkDown(
  script: TalkDownScript,
  locale: Locale,
  isMuted: boolean,
): [TalkDownState, (action: TalkDownAction) => void] {
  const services = useServices();
  const recordActivity = useRecordActivity();
  const [state, dispatch] = useReducer(reduceTalkDown, script.steps.length, startTalkDown);
  const isPlaying = state.status === 'playing';
  const hasEnded = hasTalkDownEnded(state);
  const step = script.steps[state.stepIndex];
  const recording = useLocalMediaSource(step?.audioUrl ?? null);

  useKeepAwake(isPlaying);
  useOnInterruption(() => dispatch('pause'));

  useEffect(() => {
    if (!isPlaying || !step) return;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const onEnd = (wasSpoken: boolean): void => {
      if (!wasSpoken) AccessibilityInfo.announceForAccessibility(step.text);
      timeout = setTimeout(() => dispatch('next'), getStepDelayMs(step, wasSpoken));
    };
    const narration = { text: step.text, locale, recording, onEnd, onInterruption: () => dispatch('pause') };

    let cancelNarration: (() => void) | undefined;
    if (isMuted) onEnd(false);
    else cancelNarration = startNarration(services, narration);

    return () => {
      cancelNarration?.();
      clearTimeout(timeout);
    };
  }, [services, step, locale, recording, isPlaying, isMuted]);

  const recordCompletion = useEffectEvent(() =>
    recordActivity({ kind: 'talkdown', refId: script.id }, { feedback: 'none' }),
  );
  useEffect(() => {
    if (hasEnded) void recordCompletion();
  }, [hasEnded]);

  return [state, dispatch];
}
