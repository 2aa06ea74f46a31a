import { formatClockDuration, SKIP_INTERVAL_S } from '@leeward/core';
import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { MAX_FONT_SCALE, TOUCH_TARGET, useThemeTokens } from '../../../theme';

interface SeekBarProps {
  positionS: number;
  durationS: number;
  onSeek: (positionS: number) => void;
}

export function SeekBar({ positionS, durationS, onSeek }: SeekBarProps): ReactNode {
  const { t } = useTranslation('meditation');
  const { colors } = useThemeTokens();
  // The slider's value is held at `startS` during a drag, or playback would pull the thumb from the finger.
  const [drag, setDrag] = useState<{ startS: number; targetS: number } | null>(null);
  const labels = {
    position: formatClockDuration(drag?.targetS ?? positionS),
    duration: formatClockDuration(durationS),
  };

  function finishDrag(targetS: number): void {
    onSeek(targetS);
    setDrag(null);
  }

  return (
    // The native slider reports no completed drag for a screen reader's adjustment, so this view handles it.
    <Box
      accessible
      accessibilityRole="adjustable"
      aria-label={t('position')}
      aria-valuemin={0}
      aria-valuemax={durationS}
      aria-valuenow={Math.floor(positionS)}
      aria-valuetext={t('positionValue', labels)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onSeek(positionS + (actionName === 'increment' ? SKIP_INTERVAL_S : -SKIP_INTERVAL_S))
      }
    >
      <Box aria-hidden>
        <Slider
          value={drag?.startS ?? Math.floor(positionS)}
          maximumValue={durationS}
          step={1}
          tapToSeek
          minimumTrackTintColor={colors.primaryText}
          maximumTrackTintColor={colors.inputBorder}
          thumbTintColor={colors.inverse}
          style={{ height: TOUCH_TARGET.regular }}
          onSlidingStart={(startS) => setDrag({ startS, targetS: startS })}
          onValueChange={(targetS) => setDrag((current) => current && { ...current, targetS })}
          onSlidingComplete={finishDrag}
        />
      </Box>
      <Row justifyContent="space-between" top={-8} pointerEvents="none">
        {Object.entries(labels).map(([name, label]) => (
          <Text key={name} variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
            {label}
          </Text>
        ))}
      </Row>
    </Box>
  );
}
