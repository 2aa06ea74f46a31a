import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@leeward/core';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Box } from '../../../../components/Box';
import { Row } from '../../../../components/Row';
import { Text } from '../../../../components/Text';
import { useIsDarkTheme } from '../../../../theme';

/** Draws one cell per digit beneath a single input, so that autofill, paste and screen readers work as usual. */
export function CodeInput({ code, onChange }: { code: string; onChange: (code: string) => void }): ReactNode {
  const { t } = useTranslation('account');
  const isFocused = useIsFocused();
  const isDark = useIsDarkTheme();

  return (
    <Box>
      <Row aria-hidden gap="s">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <Box
            key={index}
            flex={1}
            height={60}
            alignItems="center"
            justifyContent="center"
            borderRadius="input"
            borderWidth={index === code.length ? 2 : 1}
            borderColor={index === code.length ? 'primaryText' : 'inputBorder'}
            backgroundColor="surface"
          >
            <Text variant="title">{code[index]}</Text>
          </Box>
        ))}
      </Row>
      <TextInput
        aria-label={t('code.label')}
        value={code}
        onChangeText={(text) => onChange(normalizeSignInCode(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus={isFocused}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        caretHidden
        style={styles.input}
      />
    </Box>
  );
}

// iOS delivers no touches to a view whose opacity is below 0.01.
const styles = StyleSheet.create({
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent' },
});
