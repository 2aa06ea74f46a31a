import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAppActivity } from '../../../hooks/useAppActivity';
import { useSaveAction } from '../../../hooks/useSaveAction';
import { useSettings } from '../../../hooks/useSettings';
import { useServices, useStores } from '../../../providers/contexts';
import { useAppLock } from '../../../providers/lockContext';
import { useShowToast } from '../../../providers/ToastProvider';

import { SettingsBadge } from './SettingsBadge';
import { WarningNotice } from './WarningNotice';

/** Checks again on return to the app, because the passcode is set in the phone's settings. */
function useHasPasscode(): boolean {
  const { authentication } = useServices();
  const isActive = useAppActivity() === 'active';
  const [hasPasscode, setHasPasscode] = useState(true);

  useEffect(() => {
    if (isActive) void authentication.isAvailable().then(setHasPasscode);
  }, [authentication, isActive]);

  return hasPasscode;
}

export function AppLockRow(): ReactNode {
  const { t } = useTranslation(['settings', 'lock']);
  const { settings } = useStores();
  const { appLock } = useSettings();
  const { authenticate } = useAppLock();
  const showToast = useShowToast();
  const hasPasscode = useHasPasscode();
  const [wasLockRequested, setWasLockRequested] = useState(false);

  const [setAppLock] = useSaveAction(async (isOn: boolean) => {
    setWasLockRequested(isOn);
    const outcome = await authenticate(isOn ? 'enable' : 'disable');
    if (outcome === 'failed') showToast({ kind: 'error', message: t('lock:failed') });
    const isAllowed = outcome === 'success' || (outcome === 'unavailable' && !isOn);
    if (isAllowed) await settings.update((current) => ({ ...current, appLock: isOn }));
  });

  return (
    <>
      <SwitchRow
        title={t('appLock.title')}
        subtitle={t('appLock.hint')}
        leading={<SettingsBadge icon={Lock} tone="positive" />}
        isOn={appLock}
        onChange={setAppLock}
      />
      {!hasPasscode && (appLock || wasLockRequested) && (
        <Box paddingBottom="m">
          <WarningNotice message={t('appLock.passcodeRequired')} />
        </Box>
      )}
    </>
  );
}
