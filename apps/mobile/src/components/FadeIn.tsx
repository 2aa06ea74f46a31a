import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';

import { useIsMotionReduced } from '../providers/MotionProvider';

interface FadeInProps extends PropsWithChildren {
  durationMs?: number;
  /** The distance in dp that the content rises while it fades in. */
  riseDistance?: number;
  style?: ViewStyle;
}

/** Fades its children in on mount. Change its `key` to fade in new content. */
export function FadeIn({ durationMs = 200, riseDistance = 0, style, children }: FadeInProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(0));
  const [translateY] = useState(() =>
    opacity.interpolate({ inputRange: [0, 1], outputRange: [isMotionReduced ? 0 : riseDistance, 0] }),
  );

  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: durationMs, useNativeDriver: true }).start();
  }, [opacity, durationMs]);

  return <Animated.View style={[style, { opacity, transform: [{ translateY }] }]}>{children}</Animated.View>;
}
