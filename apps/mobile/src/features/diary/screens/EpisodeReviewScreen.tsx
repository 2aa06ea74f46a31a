import type { DiaryEntryKey } from '@leeward/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton } from '../../../components/Skeleton';
import { StatusView } from '../../../components/StatusView';
import { useStores } from '../../../providers/contexts';
import { DiaryStorageNotice } from '../components/DiaryStorageNotice';
import { ReviewForm } from '../review/ReviewForm';
import { useEpisodeToReview } from '../review/useEpisodeToReview';

export function EpisodeReviewScreen({ route }: StaticScreenProps<DiaryEntryKey | undefined>): ReactNode {
  const { t } = useTranslation('diary', { keyPrefix: 'review' });
  const navigation = useNavigation();
  const { status } = useStore(useStores().diary);
  const entry = useEpisodeToReview(route.params);

  return (
    <Screen>
      <NavigationBar title={t('title')} />
      {entry ? (
        <ReviewForm key={entry.id} entry={entry} />
      ) : (
        <ScrollBody>
          <DiaryStorageNotice />
          {status === 'loading' && <Skeleton />}
          {status === 'ready' && (
            <StatusView title={t('emptyTitle')} message={t('emptyBody')}>
              <Button label={t('logAttack')} onPress={() => navigation.navigate('LogEpisode')} />
            </StatusView>
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
