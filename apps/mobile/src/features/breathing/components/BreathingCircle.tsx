import { type BreathingSettings, getRoundDurationS, sampleBreathCurve } from '@leeward/core';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useMemo } from 'react';
import { Animated, StyleSheet, useWindowDimensions } from 'react-native';

import { Box } from '../../../components/Box';
import { Text } from '../../../components/Text';
import { useIsMotionReduced } from '../../../providers/MotionProvider';
import { GRADIENTS } from '../../../theme';

const MARKER_SIZE = 14;

interface BreathingCircleProps {
  settings: BreathingSettings;
  /** Seconds into the current round. */
  roundClock: Animated.Value;
  remainingS: number;
}

/** An orb that swells with the breath, inside a ring whose marker travels once per round. */
export function BreathingCircle({ settings, roundClock, remainingS }: BreathingCircleProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const window = useWindowDimensions();
  const size = Math.min(window.width * 0.82, window.height * 0.44);

  const { scale, opacity, rotate } = useMemo(() => {
    const samples = sampleBreathCurve(settings);
    const volume = roundClock.interpolate({
      inputRange: samples.map((sample) => sample.timeS),
      outputRange: samples.map((sample) => sample.volume),
    });
    return {
      scale: volume.interpolate({ inputRange: [0, 1], outputRange: [0.55, 1] }),
      opacity: volume.interpolate({ inputRange: [0, 1], outputRange: [0.45, 1] }),
      rotate: roundClock.interpolate({
        inputRange: [0, getRoundDurationS(settings)],
        outputRange: ['0deg', '360deg'],
      }),
    };
  }, [roundClock, settings]);

  return (
    <Box
      aria-hidden
      width={size}
      height={size}
      alignSelf="center"
      alignItems="center"
      justifyContent="center"
    >
      <Box
        style={StyleSheet.absoluteFill}
        borderRadius="full"
        borderWidth={2}
        borderColor="gradientHighlight"
      />
      {!isMotionReduced && (
        <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
          <Box
            alignSelf="center"
            top={1 - MARKER_SIZE / 2}
            width={MARKER_SIZE}
            height={MARKER_SIZE}
            borderRadius="full"
            backgroundColor="info"
          />
        </Animated.View>
      )}
      <Animated.View
        style={[StyleSheet.absoluteFill, isMotionReduced ? { opacity } : { transform: [{ scale }] }]}
      >
        <Box style={styles.outerHalo} borderRadius="full" backgroundColor="primary" opacity={0.18} />
        <Box style={styles.innerHalo} borderRadius="full" backgroundColor="primary" opacity={0.28} />
        <LinearGradient
          colors={GRADIENTS.orb}
          start={{ x: 0.1, y: 0 }}
          end={{ x: 0.9, y: 1 }}
          style={[styles.orb, { borderRadius: size }]}
        />
      </Animated.View>
      <Text variant="countdown">{remainingS}</Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  outerHalo: { position: 'absolute', inset: '4%' },
  innerHalo: { position: 'absolute', inset: '10%' },
  orb: { position: 'absolute', inset: '16%' },
});
