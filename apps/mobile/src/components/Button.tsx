import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, TOUCH_TARGET, useThemeTokens } from '../theme';

import { Icon } from './Icon';
import { PressableBox } from './PressableBox';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary', border: 'transparent' },
  secondary: { background: 'controlTint', foreground: 'primaryText', border: 'transparent' },
  outline: { background: 'transparent', foreground: 'text', border: 'inputBorder' },
  text: { background: 'transparent', foreground: 'primaryText', border: 'transparent' },
  danger: { background: 'dangerTint', foreground: 'danger', border: 'transparent' },
  inverse: { background: 'inverse', foreground: 'onInverse', border: 'transparent' },
  translucent: { background: 'gradientHighlight', foreground: 'onPrimary', border: 'transparent' },
  shaded: { background: 'gradientShade', foreground: 'onPrimary', border: 'transparent' },
} satisfies Record<string, Record<string, ColorName>>;

const SIZES = {
  small: { minHeight: TOUCH_TARGET.regular, textVariant: 'bodyStrong' },
  regular: { minHeight: 52, textVariant: 'label' },
  large: { minHeight: TOUCH_TARGET.large, textVariant: 'cardTitle' },
} as const;

const MAX_LABEL_SCALE = 1.5;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `inverse`, `translucent` and `shaded` are for use on a gradient. */
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** The button's share of the spare width in a row. */
  flexGrow?: number;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isIconFilled,
  isDisabled = false,
  isBusy = false,
  flexGrow,
}: ButtonProps): ReactNode {
  const { colors } = useThemeTokens();
  const { background, foreground, border } = VARIANTS[variant];

  return (
    <PressableBox
      aria-label={label}
      aria-busy={isBusy}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      flexGrow={flexGrow}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="s"
      minHeight={SIZES[size].minHeight}
      maxWidth="100%"
      paddingHorizontal="l"
      paddingVertical="s"
      borderRadius="button"
      borderWidth={1}
      borderColor={border}
      backgroundColor={background}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} size={20} isFilled={isIconFilled} />}
      <Text
        variant={SIZES[size].textVariant}
        color={foreground}
        textAlign="center"
        flexShrink={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </PressableBox>
  );
}
