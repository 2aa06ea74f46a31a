import {
  type BreathingSettings,
  formatClockDuration,
  getBreathingDurationS,
  getRoundDurationS,
  sampleBreathCurve,
} from '@leeward/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import { MOON_COLOR } from '../../../components/artwork/palettes';
import { Box } from '../../../components/Box';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useDescribePattern } from '../../../hooks/useDescribePattern';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { GRADIENTS, useThemeTokens } from '../../../theme';

const HEIGHT = 64;
const TOP_Y = 4;
const BASELINE_Y = 54;

function getCurvePoints(settings: BreathingSettings, width: number): string {
  const widthPerSecond = width / getRoundDurationS(settings);
  return sampleBreathCurve(settings)
    .map(({ timeS, volume }) => `${timeS * widthPerSecond},${BASELINE_Y - volume * (BASELINE_Y - TOP_Y)}`)
    .join(' ');
}

/** Previews one round. The line is flat while the form is invalid and `settings` is null. */
export function BreathCurve({ settings }: { settings: BreathingSettings | null }): ReactNode {
  const { t } = useTranslation('breathing');
  const { colors } = useThemeTokens();
  const describePattern = useDescribePattern();
  const [{ width }, onLayout] = useLayoutSize();
  const points = settings ? getCurvePoints(settings, width) : `0,${BASELINE_Y} ${width},${BASELINE_Y}`;

  return (
    <Box onLayout={onLayout} borderRadius="card" backgroundColor="primary" overflow="hidden">
      <LinearGradient
        colors={GRADIENTS.banner}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Row alignItems="flex-start" paddingHorizontal="l" paddingTop="m" paddingBottom="xs">
        <Text variant="overline" color="onPrimary" flex={1}>
          {settings ? describePattern(settings) : t('checkValues')}
        </Text>
        {settings && (
          <Text variant="overline" color="onPrimary">
            {t('duration', { duration: formatClockDuration(getBreathingDurationS(settings)) })}
          </Text>
        )}
      </Row>
      <Box aria-hidden>
        <Svg width={width} height={HEIGHT}>
          <Polygon points={`0,${HEIGHT} ${points} ${width},${HEIGHT}`} fill={colors.gradientHighlight} />
          <Polyline points={points} fill="none" stroke={MOON_COLOR} strokeWidth={3} strokeLinejoin="round" />
        </Svg>
      </Box>
    </Box>
  );
}
