import { createLockStore, getLockStatus, isLockRequired } from '@leeward/core';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useServices, useStores } from '../../providers/contexts';
import { type AppLock, LockContext } from '../../providers/lockContext';

import { PrivateRouteKeysContext } from './privateRouteKeys';

export function LockProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation(['lock', 'common']);
  const { authentication, lifecycle, screen } = useServices();
  const settingsState = useStore(useStores().settings);
  const [lockStore] = useState(() => createLockStore(() => new Date()));
  const [privateRouteKeys] = useState(() => new Set<string>());
  const status = getLockStatus(settingsState, useStore(lockStore));
  const isRequired = isLockRequired(settingsState);

  useEffect(
    () =>
      // `inactive` counts as foreground, because Face ID and the notification centre cause it.
      lifecycle.subscribe((activity) =>
        activity === 'background' ? lockStore.recordBackground() : lockStore.recordForeground(),
      ),
    [lifecycle, lockStore],
  );

  useEffect(() => screen.setPrivacyEnabled(isRequired), [screen, isRequired]);

  useEffect(() => {
    if (status === 'locked') Keyboard.dismiss();
  }, [status]);

  const authenticate: AppLock['authenticate'] = async (purpose) => {
    const outcome = await authentication.authenticate({
      promptMessage: t(`prompts.${purpose}`),
      cancelLabel: t('common:cancel'),
    });
    // Removing the phone's passcode requires that passcode, so `unavailable` is no way around the lock.
    if (outcome === 'success' || outcome === 'unavailable') lockStore.recordAuthentication();
    return outcome;
  };

  return (
    <LockContext value={{ status, authenticate }}>
      <PrivateRouteKeysContext value={privateRouteKeys}>{children}</PrivateRouteKeysContext>
    </LockContext>
  );
}
