import { createBox } from '@shopify/restyle';
import type { ComponentProps, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet } from 'react-native';

import { type Theme, TOUCH_TARGET } from '../theme';

const RestylePressable = createBox<Theme, PressableProps>(Pressable);

export type PressableBoxProps = Omit<ComponentProps<typeof RestylePressable>, 'style' | 'onPress'> & {
  'aria-label': string;
  onPress: () => void;
};

/** The base of every control: a labelled target of at least 44 dp that shows when it is pressed. */
export function PressableBox({ onPress, ...props }: PressableBoxProps): ReactNode {
  return (
    <RestylePressable
      role="button"
      minHeight={TOUCH_TARGET.regular}
      minWidth={TOUCH_TARGET.regular}
      style={({ pressed }) => [pressed && styles.pressed, props.disabled && styles.disabled]}
      onPress={() => onPress()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
