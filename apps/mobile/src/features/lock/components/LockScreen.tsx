import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useStore } from 'zustand';

import { ActionBar } from '../../../components/ActionBar';
import { AppTitleBar } from '../../../components/AppTitleBar';
import { Box } from '../../../components/Box';
import { Button } from '../../../components/Button';
import { HelpBanner } from '../../../components/HelpBanner';
import { IconBadge } from '../../../components/IconBadge';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Text } from '../../../components/Text';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useStores } from '../../../providers/contexts';
import { useAppLock } from '../../../providers/lockContext';

function LockMessage(): ReactNode {
  const { t } = useTranslation('lock');
  const isCompact = useIsCompact();
  const areSettingsReadable = useStore(useStores().settings, ({ status }) => status === 'ready');

  return (
    <Box
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap="s"
      paddingHorizontal={isCompact ? 'l' : 'xxl'}
    >
      <Box padding={isCompact ? 'xs' : 'm'} marginBottom="xs" borderRadius="full" backgroundColor="surface">
        <IconBadge icon={Lock} size={isCompact ? 56 : 80} />
      </Box>
      <Text role="heading" variant="heading" textAlign="center">
        {t('lockedTitle')}
      </Text>
      <Text color="textMuted" textAlign="center">
        {t(areSettingsReadable ? 'lockedBody' : 'unreadableBody')}
      </Text>
    </Box>
  );
}

interface LockScreenProps {
  onUnlock: () => void;
  /** Without it, Android's back button leaves the app, so that it cannot close a hidden form. */
  onBack?: () => void;
}

/** Also the launch view: until the settings have loaded, it shows only what it has in common with Home. */
export function LockScreen({ onUnlock, onBack }: LockScreenProps): ReactNode {
  const { t } = useTranslation(['lock', 'common']);
  const isLocked = useAppLock().status === 'locked';
  useHardwareBack(onBack ?? (() => BackHandler.exitApp()));

  return (
    <Screen>
      <AppTitleBar />
      <ScrollBody>
        <HelpBanner />
        {isLocked && <LockMessage />}
      </ScrollBody>
      <ActionBar flexDirection="row" flexWrap="wrap">
        {onBack && (
          <Button variant="secondary" size="large" flexGrow={1} label={t('common:back')} onPress={onBack} />
        )}
        {isLocked && (
          <Button size="large" flexGrow={3} icon={LockOpen} label={t('unlock')} onPress={onUnlock} />
        )}
      </ActionBar>
    </Screen>
  );
}
