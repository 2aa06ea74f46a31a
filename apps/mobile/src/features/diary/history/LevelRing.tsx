import { MAX_ANXIETY_LEVEL } from '@leeward/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Box } from '../../../components/Box';
import { Text } from '../../../components/Text';
import { MAX_FONT_SCALE, useThemeTokens } from '../../../theme';

const SIZE = 44;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 19.5, strokeWidth: 4.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function LevelRing({ level }: { level: number }): ReactNode {
  const { colors } = useThemeTokens();
  return (
    <Box width={SIZE} height={SIZE} alignItems="center" justifyContent="center">
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.controlTint} />
        {level > 0 && (
          <Circle
            {...RING}
            stroke={colors.primaryText}
            strokeLinecap="round"
            strokeDasharray={[(level / MAX_ANXIETY_LEVEL) * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        )}
      </Svg>
      <Text variant="cardTitle" maxFontSizeMultiplier={MAX_FONT_SCALE.compact}>
        {level}
      </Text>
    </Box>
  );
}
