import type { PersistentStore, ReadFailure } from '@leeward/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveAction } from '../hooks/useSaveAction';

import { Button } from './Button';
import { Notice } from './Notice';

const READ_FAILURES: ReadFailure[] = ['unreadable', 'invalid'];

function useReadFailure(stores: readonly PersistentStore[]): ReadFailure | undefined {
  return useSyncExternalStore(
    (onChange) => {
      const unsubscribers = stores.map((store) => store.subscribe(onChange));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    () => READ_FAILURES.find((failure) => stores.some((store) => store.getState().status === failure)),
  );
}

/** Tells the user when any of `stores` could not be read in full. Renders nothing otherwise. */
export function StorageNotice({ stores }: { stores: readonly PersistentStore[] }): ReactNode {
  const { t } = useTranslation();
  const failure = useReadFailure(stores);
  const [recover, isRecovering] = useSaveAction(() =>
    Promise.all(
      stores.map((store) => (failure === 'invalid' ? store.quarantineInvalidData() : store.load())),
    ),
  );
  if (!failure) return null;

  return (
    <Notice
      tone="negative"
      icon={TriangleAlert}
      title={t(`storage.${failure}Title`)}
      message={t(`storage.${failure}Body`)}
    >
      <Button
        variant="outline"
        size="small"
        label={t(failure === 'invalid' ? 'storage.setAside' : 'retry')}
        isBusy={isRecovering}
        onPress={recover}
      />
    </Notice>
  );
}
