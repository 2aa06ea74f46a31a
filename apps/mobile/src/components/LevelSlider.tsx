import { MAX_ANXIETY_LEVEL } from '@leeward/core';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useSliderGesture } from '../hooks/useSliderGesture';
import { useServices } from '../providers/contexts';
import { TOUCH_TARGET } from '../theme';

import { Box } from './Box';
import { Row } from './Row';
import { Text } from './Text';

const THUMB_SIZE = 30;
/** The distance from either edge of the slider to the end of its scale. */
export const SCALE_INSET = THUMB_SIZE / 2;
const TRACK_HEIGHT = 10;
const TICK_INTERVAL_COUNT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LevelSliderProps {
  label: string;
  /** Puts the value into words, or prompts for one while `value` is null. */
  description?: string;
  /** Null until the user has chosen. */
  value: number | null;
  onChange: (value: number) => void;
  minimumLabel: string;
  maximumLabel: string;
  /** The scale starts at 0. */
  maximum?: number;
  step?: number;
  /** Follows the number, as "%" does. */
  unit?: string;
}

function SliderTrack({ fraction }: { fraction: number | null }): ReactNode {
  const offset = `${(fraction ?? 0) * 100}%` as const;
  return (
    <Box pointerEvents="none" justifyContent="center" style={styles.trackArea}>
      <Box backgroundColor="controlTint" style={styles.track} />
      <Row position="absolute" left={-2} right={-2} gap="none" justifyContent="space-between">
        {Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, tickIndex) => (
          <Box
            key={tickIndex}
            width={4}
            height={4}
            borderRadius="full"
            backgroundColor="primaryText"
            opacity={0.7}
          />
        ))}
      </Row>
      <Box position="absolute" width={offset}>
        <Box backgroundColor="primary" style={styles.track} />
      </Box>
      <Box
        position="absolute"
        left={offset}
        borderRadius="full"
        borderColor={fraction === null ? 'inputBorder' : 'primary'}
        backgroundColor="inverse"
        style={styles.thumb}
      />
    </Box>
  );
}

/**
 * A labelled scale that takes a tap or a drag. It does not use the native slider, which on iOS ignores
 * the position of a tap on its thumb and maps other taps without the inset, selecting 1 at the mark for 0.
 */
export function LevelSlider({
  label,
  description,
  value,
  onChange,
  minimumLabel,
  maximumLabel,
  maximum = MAX_ANXIETY_LEVEL,
  step = 1,
  unit = '',
}: LevelSliderProps): ReactNode {
  const { haptics } = useServices();
  const valueText = value === null ? undefined : `${value}${unit}`;

  function selectValue(rawValue: number): void {
    const nextValue = Math.min(maximum, Math.max(0, Math.round(rawValue / step) * step));
    if (nextValue === value) return;
    haptics.playCue('selection');
    onChange(nextValue);
  }

  const [gesture, onLayout] = useSliderGesture(SCALE_INSET, (fraction) => selectValue(fraction * maximum));

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    selectValue((value ?? 0) + (nativeEvent.actionName === 'increment' ? step : -step));
  }

  return (
    <Box>
      <Row>
        <Box flex={1}>
          <Text variant="cardTitle">{label}</Text>
          {description !== undefined && <Text variant="caption">{description}</Text>}
        </Box>
        <Text aria-hidden variant="title" color="primaryText" style={styles.value}>
          {valueText}
        </Text>
      </Row>
      <GestureDetector gesture={gesture}>
        <Box
          accessible
          // `role="slider"` does not set the adjustable trait on iOS.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={maximum}
          aria-valuenow={value ?? 0}
          aria-valuetext={[valueText, description].filter(Boolean).join(', ')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={adjustValue}
          onLayout={onLayout}
          height={TOUCH_TARGET.regular}
        >
          <SliderTrack fraction={value === null ? null : value / maximum} />
        </Box>
      </GestureDetector>
      <Row justifyContent="space-between" alignItems="flex-start">
        <Text variant="caption" flexShrink={1}>
          {minimumLabel}
        </Text>
        <Text variant="caption" flexShrink={1} textAlign="right">
          {maximumLabel}
        </Text>
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({
  // The minimum size keeps the track in position when the first value appears.
  value: { minWidth: TOUCH_TARGET.regular, minHeight: 46, fontSize: 40, lineHeight: 46, textAlign: 'right' },
  trackArea: { position: 'absolute', top: 0, bottom: 0, left: SCALE_INSET, right: SCALE_INSET },
  track: { height: TRACK_HEIGHT, marginHorizontal: -TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, marginLeft: -THUMB_SIZE / 2, borderWidth: 3 },
});
