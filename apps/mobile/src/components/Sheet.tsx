import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../hooks/useHardwareBack';
import { useThemeTokens } from '../theme';

import { Box } from './Box';
import { FadeIn } from './FadeIn';
import { HelpIconButton } from './HelpIconButton';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors, spacing } = useThemeTokens();
  const insets = useSafeAreaInsets();
  useHardwareBack(onClose);

  return (
    <Overlay>
      <FadeIn style={{ ...styles.cover, backgroundColor: colors.scrim }}>
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={[styles.fill, { minHeight: insets.top + spacing.m }]}
          />
          <FadeIn riseDistance={48} style={styles.shrink}>
            <Box
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={onClose}
              flexShrink={1}
              borderTopLeftRadius="banner"
              borderTopRightRadius="banner"
              borderTopWidth={1}
              borderColor="border"
              backgroundColor="background"
              style={{ paddingBottom: insets.bottom }}
            >
              <Row gap="none" padding="s" paddingLeft="l" paddingTop="m">
                <Text role="heading" variant="heading" flex={1}>
                  {title}
                </Text>
                <HelpIconButton />
                <IconButton icon={X} label={t('close')} onPress={onClose} />
              </Row>
              <ScrollBody>{children}</ScrollBody>
            </Box>
          </FadeIn>
        </KeyboardAvoidingView>
      </FadeIn>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0 },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
