import { BREATHING_LIMITS, type BreathingField, validateBreathingField } from '@leeward/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Box } from '../../../components/Box';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { FONTS, MAX_FONT_SCALE, TOUCH_TARGET, useThemeTokens } from '../../../theme';

const STEP_BUTTON_STYLE = { color: 'primaryText', backgroundColor: 'primaryTint' } as const;

interface BreathingFieldRowProps {
  field: BreathingField;
  text: string;
  onChange: (text: string) => void;
}

/** One number of the setup form, which can be stepped or typed. */
export function BreathingFieldRow({ field, text, onChange }: BreathingFieldRowProps): ReactNode {
  const { t } = useTranslation(['breathing', 'common']);
  const { colors, borderRadii } = useThemeTokens();
  const { min, max } = BREATHING_LIMITS[field];
  const label = t(`fields.${field}`);
  const unit = field === 'rounds' ? 'Rounds' : 'Seconds';
  const value = Number.parseInt(text, 10) || 0;
  const error = validateBreathingField(field, text);
  const errorMessages = {
    notInteger: t('errors.notInteger'),
    belowMinimum: t(`errors.min${unit}`, { count: min }),
    aboveMaximum: t(`errors.max${unit}`, { count: max }),
  };

  function stepValue(change: number): void {
    onChange(String(Math.min(max, Math.max(min, value + change))));
  }

  return (
    <Box paddingVertical="xs" marginVertical="xxs" gap="xs">
      <Row flexWrap="wrap" gap="xs">
        <Text variant="label">
          {label}
          {unit === 'Seconds' && (
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE.display}>
              {' '}
              {t('secondsUnit')}
            </Text>
          )}
        </Text>
        <Row gap="none" flexGrow={1} justifyContent="flex-end">
          <IconButton
            {...STEP_BUTTON_STYLE}
            icon={Minus}
            label={t('common:decrease', { label })}
            isDisabled={value <= min}
            onPress={() => stepValue(-1)}
          />
          <TextInput
            aria-label={label}
            value={text}
            onChangeText={onChange}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_FONT_SCALE.body}
            style={[
              styles.input,
              {
                color: colors.text,
                borderRadius: borderRadii.input,
                borderColor: error ? colors.danger : colors.transparent,
              },
            ]}
          />
          <IconButton
            {...STEP_BUTTON_STYLE}
            icon={Plus}
            label={t('common:increase', { label })}
            isDisabled={value >= max}
            onPress={() => stepValue(1)}
          />
        </Row>
      </Row>
      {error && <FieldError message={errorMessages[error]} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 48,
    marginHorizontal: 2,
    minHeight: TOUCH_TARGET.regular,
    padding: 0,
    borderWidth: 1,
    fontFamily: FONTS.bold,
    fontSize: 17,
    textAlign: 'center',
  },
});
