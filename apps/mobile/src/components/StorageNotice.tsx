import type { PersistentStore } from '@leeward/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLoadStatus } from '../hooks/useLoadStatus';
import { useSaveAction } from '../hooks/useSaveAction';

import { Button } from './Button';
import { Notice } from './Notice';

/** Tells the user when any of `stores` could not be read in full. Renders nothing otherwise. */
export function StorageNotice({ stores }: { stores: readonly PersistentStore[] }): ReactNode {
  const { t } = useTranslation();
  const status = useLoadStatus(stores);
  const [recover, isRecovering] = useSaveAction(() =>
    Promise.all(stores.map((store) => (status === 'invalid' ? store.quarantineInvalidData() : store.load()))),
  );
  if (status === 'loading' || status === 'ready') return null;

  return (
    <Notice
      tone="negative"
      icon={TriangleAlert}
      title={t(`storage.${status}Title`)}
      message={t(`storage.${status}Body`)}
    >
      <Button
        variant="outline"
        size="small"
        label={t(status === 'invalid' ? 'storage.setAside' : 'retry')}
        isBusy={isRecovering}
        onPress={recover}
      />
    </Notice>
  );
}
