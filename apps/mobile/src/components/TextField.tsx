import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONTS, MAX_FONT_SCALE, useIsDarkTheme, useThemeTokens } from '../theme';

import { Box } from './Box';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves the label to screen readers, for a field whose placeholder already names it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  minHeight?: number;
  maxHeight?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  minHeight = 48,
  maxHeight,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, spacing, borderRadii } = useThemeTokens();
  const isDark = useIsDarkTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primaryText : colors.inputBorder;

  return (
    <Box gap="xs">
      {!isLabelHidden && <Text variant="bodyStrong">{label}</Text>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.body}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          minHeight,
          maxHeight,
          padding: spacing.m,
          borderWidth: 1,
          borderRadius: borderRadii.input,
          borderColor: error ? colors.danger : validBorderColor,
          backgroundColor: colors.surface,
          color: colors.text,
          fontFamily: FONTS.regular,
          fontSize: 16,
        }}
        {...inputProps}
      />
      {error !== undefined && <FieldError message={error} />}
      {hint !== undefined && error === undefined && <Text variant="caption">{hint}</Text>}
    </Box>
  );
}
