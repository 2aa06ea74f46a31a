import type { Meditation } from '@leeward/core';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Moon } from '../../../../components/artwork/Moon';
import { MOON_COLOR } from '../../../../components/artwork/palettes';
import { Water } from '../../../../components/artwork/Water';
import { Box } from '../../../../components/Box';

import { SCENES, STARS } from './scenes';

const STATIC_WAVE_PATHS = [
  'M0 57Q20 63 45 57T100 56V100H0Z',
  'M0 69Q25 61 52 68T100 67V100H0Z',
  'M0 79Q22 75 48 81T100 78V100H0Z',
];

interface MeditationArtworkProps {
  palette: Meditation['palette'];
  moonSize: number;
  isAnimated?: boolean;
}

/** Fills its parent with a moon over water. */
export const MeditationArtwork = memo(function MeditationArtwork({
  palette,
  moonSize,
  isAnimated = false,
}: MeditationArtworkProps): ReactNode {
  const { sky, water, moon, hasStars } = SCENES[palette];
  return (
    // In a low frame the wave troughs dip below the sky, so the horizon colour continues behind them.
    <Box aria-hidden pointerEvents="none" style={[StyleSheet.absoluteFill, { backgroundColor: sky.at(-1) }]}>
      <LinearGradient colors={sky} style={styles.sky} />
      {hasStars && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {STARS.map(({ x, y, radius }) => (
            <Circle key={x} cx={`${x}%`} cy={`${y}%`} r={radius} fill={MOON_COLOR} opacity={0.7} />
          ))}
        </Svg>
      )}
      <Box position="absolute" left={`${moon.x}%`} top={`${moon.y}%`} style={{ margin: -moonSize / 2 }}>
        <Moon size={moonSize} />
      </Box>
      {isAnimated ? (
        <Water colors={water} top="56%" />
      ) : (
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          {STATIC_WAVE_PATHS.map((path, index) => (
            <Path key={path} d={path} fill={water[index]} />
          ))}
        </Svg>
      )}
    </Box>
  );
});

const styles = StyleSheet.create({ sky: { height: '66%' } });
