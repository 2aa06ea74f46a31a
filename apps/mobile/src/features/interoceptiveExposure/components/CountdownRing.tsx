import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Box } from '../../../components/Box';
import { Text } from '../../../components/Text';
import { useThemeTokens } from '../../../theme';

const TICK_COUNT = 60;

/** Has no continuous motion, which would add to the dizziness that some exercises cause. */
export function CountdownRing({
  remainingS,
  durationS,
}: {
  remainingS: number;
  durationS: number;
}): ReactNode {
  const { t } = useTranslation('interoceptiveExposure');
  const { colors } = useThemeTokens();
  const window = useWindowDimensions();
  const size = Math.min(window.width * 0.76, window.height * 0.38);
  const elapsedTickCount = TICK_COUNT * (1 - remainingS / durationS);

  return (
    <Box
      accessible
      role="timer"
      aria-label={t('session.remaining', { count: remainingS })}
      width={size}
      height={size}
      alignSelf="center"
      justifyContent="center"
    >
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle r={38} fill={colors.primary} opacity={0.18} />
        <Circle r={28} fill={colors.primary} opacity={0.35} />
        {Array.from({ length: TICK_COUNT }, (_, index) => (
          <Line
            key={index}
            y1={-48}
            y2={-43}
            transform={`rotate(${(index * 360) / TICK_COUNT})`}
            stroke={index < elapsedTickCount ? colors.gradientHighlight : colors.info}
            strokeWidth={1.4}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <Text variant="countdown" textAlign="center">
        {remainingS}
      </Text>
    </Box>
  );
}
