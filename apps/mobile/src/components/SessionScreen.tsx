import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHardwareBack } from '../hooks/useHardwareBack';
import { GRADIENTS, TOUCH_TARGET } from '../theme';

import { Box } from './Box';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Screen } from './Screen';

interface SessionScreenProps extends PropsWithChildren {
  headerCenter?: ReactNode;
  headerAction?: ReactNode;
  /** Handles Close and Android's back button. Defaults to leaving the screen. */
  onClose?: () => void;
}

/** The frame of a running exercise. Render it under the dark theme. */
export function SessionScreen({
  headerCenter,
  headerAction,
  onClose,
  children,
}: SessionScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeSession = onClose ?? (() => navigation.goBack());
  useHardwareBack(closeSession);

  return (
    <Screen backdrop={<LinearGradient colors={GRADIENTS.session} style={StyleSheet.absoluteFill} />}>
      <Row gap="xs">
        <IconButton
          icon={X}
          color="text"
          size={TOUCH_TARGET.large}
          label={t('close')}
          onPress={closeSession}
        />
        <Box flex={1}>{headerCenter}</Box>
        <Box minWidth={TOUCH_TARGET.large}>{headerAction}</Box>
      </Row>
      {children}
    </Screen>
  );
}
