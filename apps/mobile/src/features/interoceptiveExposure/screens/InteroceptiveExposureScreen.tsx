import { hasInteroceptiveOptIn } from '@leeward/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeading } from '../../../components/SectionHeading';
import { StorageNotice } from '../../../components/StorageNotice';
import { SwitchRow } from '../../../components/SwitchRow';
import { useContent } from '../../../content/useContent';
import { useSaveChange } from '../../../hooks/useSaveChange';
import { useStores } from '../../../providers/contexts';
import { getDecorativeTone, GRADIENTS } from '../../../theme';
import { ExerciseRow } from '../components/ExerciseRow';
import { ScreeningGate } from '../components/ScreeningGate';

export function InteroceptiveExposureScreen(): ReactNode {
  const { t } = useTranslation('interoceptiveExposure');
  const navigation = useNavigation();
  const { interoceptiveExercises } = useContent();
  const { healthScreening, interoceptiveTrials } = useStores();
  const isOptedIn = hasInteroceptiveOptIn(useStore(healthScreening).value);
  const setOptIn = useSaveChange((includesDailyTasks: boolean) =>
    healthScreening.update((screening) => screening && { ...screening, includesDailyTasks }),
  );

  return (
    <ScreeningGate>
      <Screen>
        <NavigationBar title={t('title')} />
        <ScrollBody>
          <Banner
            gradient={GRADIENTS.ocean}
            titleVariant="heading"
            title={t('list.bannerTitle')}
            overline={t('list.order')}
            minHeight={128}
            paddingBottom="xxl"
          />
          <StorageNotice stores={[interoceptiveTrials]} />
          <SectionHeading title={t('list.title')} subtitle={t('list.advice')} />
          <ListCard>
            {interoceptiveExercises.map((exercise, index) => (
              <ExerciseRow key={exercise.id} exercise={exercise} tone={getDecorativeTone(index)} />
            ))}
          </ListCard>
          <ListCard>
            <SwitchRow
              title={t('list.dailyTasks')}
              subtitle={t('list.dailyTasksHint')}
              isOn={isOptedIn}
              onChange={setOptIn}
            />
            <ListRow title={t('checklist.repeat')} onPress={() => navigation.navigate('HealthChecklist')} />
          </ListCard>
        </ScrollBody>
      </Screen>
    </ScreeningGate>
  );
}
