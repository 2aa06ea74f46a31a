import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Animated, Easing } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useIsMotionReduced } from '../../providers/MotionProvider';

const PERIOD_COUNT = 3;

interface WaveProps {
  color: string;
  /** The width of one period, which is also the visible width. */
  width: number;
  height: number;
  amplitude: number;
  /** The horizontal offset as a fraction of one period. */
  phase: number;
  periodMs: number;
}

/** One layer of water. It drifts by exactly one period per loop, so the loop has no seam. */
export function Wave({ color, width, height, amplitude, phase, periodMs }: WaveProps): ReactNode {
  const isFocused = useIsFocused();
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(0));
  const translateX = useMemo(
    () => progress.interpolate({ inputRange: [0, 1], outputRange: [0, -width] }),
    [progress, width],
  );

  useEffect(() => {
    if (!isFocused || isMotionReduced) return;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: periodMs,
        easing: Easing.linear,
        useNativeDriver: true,
      }),
    );
    progress.setValue(0);
    animation.start();
    return () => animation.stop();
  }, [progress, periodMs, isFocused, isMotionReduced]);

  const period = `q ${width / 4} ${-2 * amplitude} ${width / 2} 0 t ${width / 2} 0 `;
  return (
    <Animated.View
      style={{ position: 'absolute', bottom: 0, left: -phase * width, transform: [{ translateX }] }}
    >
      <Svg width={width * PERIOD_COUNT} height={height}>
        <Path d={`M 0 ${amplitude} ${period.repeat(PERIOD_COUNT)} V ${height} H 0 Z`} fill={color} />
      </Svg>
    </Animated.View>
  );
}
