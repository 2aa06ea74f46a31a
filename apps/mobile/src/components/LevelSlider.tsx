import { MAX_ANXIETY_LEVEL } from '@leeward/core';
import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet } from 'react-native';

import { useServices } from '../providers/contexts';
import { TOUCH_TARGET } from '../theme';

import { Box } from './Box';
import { Row } from './Row';
import { Text } from './Text';

const THUMB_SIZE = 30;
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

/** A labelled scale that takes a tap or a drag. The native slider handles touches, above a drawn track. */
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
        <Text
          aria-hidden
          variant="title"
          color={valueText ? 'primaryText' : 'textMuted'}
          style={styles.value}
        >
          {valueText ?? '–'}
        </Text>
      </Row>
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
      >
        <SliderTrack fraction={value === null ? null : value / maximum} />
        <Box aria-hidden style={styles.touchLayer}>
          <Slider
            tapToSeek
            value={value ?? 0}
            maximumValue={maximum}
            step={step}
            onValueChange={selectValue}
            // Choosing 0 on an unset scale does not change the native value, so only this event fires.
            onSlidingComplete={selectValue}
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            thumbTintColor="transparent"
            style={styles.slider}
          />
        </Box>
      </Box>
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
  value: { minWidth: TOUCH_TARGET.regular, fontSize: 40, lineHeight: 46, textAlign: 'right' },
  trackArea: { position: 'absolute', top: 0, bottom: 0, left: THUMB_SIZE / 2, right: THUMB_SIZE / 2 },
  track: { height: TRACK_HEIGHT, marginHorizontal: -TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, marginLeft: -THUMB_SIZE / 2, borderWidth: 3 },
  // iOS sends no touches to a view whose opacity is below 0.01.
  touchLayer: { opacity: 0.02, overflow: 'hidden' },
  // The native view keeps its intrinsic height, about 18 dp on Android; scaling makes it fill the target.
  slider: { height: TOUCH_TARGET.regular, transform: [{ scaleY: 3 }] },
});
