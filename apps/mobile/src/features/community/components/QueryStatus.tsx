import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Skeleton } from '../../../components/Skeleton';
import { StatusView } from '../../../components/StatusView';
import { hasErrorCode, useDescribeError } from '../hooks/useDescribeError';
import { useIsUnreachable } from '../hooks/useIsUnreachable';

export interface QueryProgress extends Pick<UseQueryResult, 'error' | 'isFetching'> {
  refetch: () => Promise<unknown>;
}

/** Fills the place of data that is loading, unreachable or refused. */
export function QueryStatus({ query: { error, isFetching, refetch } }: { query: QueryProgress }): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const describeError = useDescribeError();
  const isUnreachable = useIsUnreachable(error);
  const retryButton = <Button label={t('common:retry')} isBusy={isFetching} onPress={() => void refetch()} />;

  if (isUnreachable) {
    return (
      <StatusView icon={WifiOff} title={t('offline.title')} message={t('offline.empty')}>
        {retryButton}
      </StatusView>
    );
  }
  if (!error) return <Skeleton />;
  if (hasErrorCode(error, 'not_found', 'forbidden')) {
    return <StatusView icon={EyeOff} title={t('unavailable')} message={describeError(error)} />;
  }
  return (
    <StatusView icon={CircleAlert} title={t('loadFailed')} message={describeError(error)}>
      {retryButton}
    </StatusView>
  );
}
