import { type BreathingPhase, type BreathingSettings, getRoundDurationS } from '@leeward/core';
import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

/**
 * Returns the seconds into the current round as a value that advances on the native thread.
 * It is set from the session timer at each phase change, so the two cannot drift apart.
 */
export function useRoundClock(
  settings: BreathingSettings,
  runningPhase: BreathingPhase | undefined,
  getElapsedMs: () => number,
): Animated.Value {
  const [roundClock] = useState(() => new Animated.Value(0));
  const roundDurationS = getRoundDurationS(settings);

  useEffect(() => {
    if (!runningPhase) return;
    const roundElapsedS = (getElapsedMs() / 1000) % roundDurationS;
    const animation = Animated.timing(roundClock, {
      toValue: roundDurationS,
      duration: (roundDurationS - roundElapsedS) * 1000,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    roundClock.setValue(roundElapsedS);
    animation.start();
    return () => animation.stop();
  }, [roundClock, roundDurationS, runningPhase, getElapsedMs]);

  return roundClock;
}
