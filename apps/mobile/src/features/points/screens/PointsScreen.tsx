import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton } from '../../../components/Skeleton';
import { StatusView } from '../../../components/StatusView';
import { StorageNotice } from '../../../components/StorageNotice';
import { useOpenActivity } from '../../../hooks/useOpenActivity';
import { usePointSummary } from '../../../hooks/usePointSummary';
import { useStores } from '../../../providers/contexts';
import { PointHistoryList } from '../components/PointHistoryList';

/** Says why there are no points to show: they are loading, could not be read, or have not been earned yet. */
function PointsPlaceholder(): ReactNode {
  const { t } = useTranslation('points');
  const { points } = useStores();
  const { status } = useStore(points);
  const openActivity = useOpenActivity();

  return (
    <ScrollBody>
      <StorageNotice stores={[points]} />
      {status === 'loading' && <Skeleton />}
      {status === 'ready' && (
        <StatusView icon={Sparkles} title={t('emptyTitle')} message={t('emptyBody')}>
          <Button label={t('emptyAction')} onPress={() => openActivity({ kind: 'breathe', refId: '' })} />
        </StatusView>
      )}
    </ScrollBody>
  );
}

export function PointsScreen(): ReactNode {
  const { t } = useTranslation('points');
  const summary = usePointSummary();

  return (
    <Screen>
      <NavigationBar title={t('title')} />
      {summary && summary.totalPoints > 0 ? <PointHistoryList summary={summary} /> : <PointsPlaceholder />}
    </Screen>
  );
}
