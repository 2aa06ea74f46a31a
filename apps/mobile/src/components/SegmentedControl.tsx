import type { ReactNode } from 'react';

import { useIsCompact } from '../hooks/useIsCompact';
import { MAX_FONT_SCALE } from '../theme';

import { Card } from './Card';
import { PressableBox } from './PressableBox';
import { Text } from './Text';

/** With more options, the padding shrinks so that the labels fit on one line. */
const MAX_REGULAR_OPTION_COUNT = 3;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const isCompact = useIsCompact();
  const isDense = options.length > MAX_REGULAR_OPTION_COUNT;

  return (
    <Card role="tablist" flexDirection="row" padding="xxs" borderRadius="button">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableBox
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            flexGrow={1}
            flexShrink={1}
            justifyContent="center"
            paddingHorizontal={isDense ? 'xxs' : 's'}
            borderRadius="input"
            backgroundColor={isSelected ? 'primary' : 'transparent'}
          >
            <Text
              variant={isDense && isCompact ? 'tab' : 'bodyStrong'}
              color={isSelected ? 'onPrimary' : 'textMuted'}
              textAlign="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
            >
              {option.label}
            </Text>
          </PressableBox>
        );
      })}
    </Card>
  );
}
