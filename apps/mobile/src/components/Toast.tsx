import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE } from '../theme';

import { Box } from './Box';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const ICONS = { success: Check, award: Sparkles, error: CircleAlert };

/** Keeps the header's Help now button and back button uncovered. */
const SIDE_MARGIN = 52;

export interface ToastContent {
  kind: keyof typeof ICONS;
  /** A toast can outlast the app lock, so it never quotes the user's data. */
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Toast({
  kind,
  message,
  action,
  onDismiss,
}: ToastContent & { onDismiss: () => void }): ReactNode {
  const insets = useSafeAreaInsets();

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Box
      position="absolute"
      top={insets.top}
      left={SIDE_MARGIN}
      right={SIDE_MARGIN}
      marginTop="xs"
      alignItems="center"
      pointerEvents={action ? 'box-none' : 'none'}
    >
      <FadeIn riseDistance={-12} style={{ maxWidth: '100%' }}>
        <Row
          flexWrap="wrap"
          gap="none"
          minHeight={48}
          padding="xs"
          borderRadius="card"
          backgroundColor="toast"
        >
          <Row gap="s" maxWidth="100%" minHeight={40} paddingHorizontal="m" paddingVertical="xs">
            <Icon icon={ICONS[kind]} color="onGradientMuted" size={18} />
            <Text
              variant="bodyStrong"
              color="onPrimary"
              flexShrink={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE.display}
            >
              {message}
            </Text>
          </Row>
          {action && (
            <Button
              variant="translucent"
              size="small"
              flexGrow={1}
              label={action.label}
              onPress={runAction}
            />
          )}
        </Row>
      </FadeIn>
    </Box>
  );
}
