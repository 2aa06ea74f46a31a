import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton } from '../../../components/Skeleton';
import { StatusView } from '../../../components/StatusView';
import { useStores } from '../../../providers/contexts';

import { DiaryStorageNotice } from './DiaryStorageNotice';

interface DiaryEntriesGateProps extends PropsWithChildren {
  emptyMessage: string;
  onLogToday: () => void;
}

/** Renders its children once there are entries. A diary that could not be read is never shown as empty. */
export function DiaryEntriesGate({ emptyMessage, onLogToday, children }: DiaryEntriesGateProps): ReactNode {
  const { t } = useTranslation('diary');
  const { status, months } = useStore(useStores().diary);
  if (status !== 'loading' && Object.keys(months).length > 0) return children;

  return (
    <ScrollBody>
      <DiaryStorageNotice />
      {status === 'loading' && <Skeleton />}
      {status === 'ready' && (
        <StatusView title={t('emptyTitle')} message={emptyMessage}>
          <Button label={t('logToday')} onPress={onLogToday} />
        </StatusView>
      )}
    </ScrollBody>
  );
}
