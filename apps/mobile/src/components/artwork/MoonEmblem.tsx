import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsDarkTheme } from '../../theme';
import { Box } from '../Box';

import { Moon } from './Moon';
import { SKY_COLORS, WATER_COLORS } from './palettes';
import { Water } from './Water';

export function MoonEmblem({ size }: { size: number }): ReactNode {
  const palette = useIsDarkTheme() ? 'dusk' : 'day';
  return (
    <Box aria-hidden width={size} height={size} borderRadius="full" overflow="hidden" alignItems="center">
      <LinearGradient colors={SKY_COLORS[palette]} style={StyleSheet.absoluteFill} />
      <Box top={size * 0.22}>
        <Moon size={size * 0.64} />
      </Box>
      <Water colors={WATER_COLORS[palette]} top="58%" />
    </Box>
  );
}
