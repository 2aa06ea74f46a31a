import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { IconButton } from '../../../components/IconButton';
import { NavigationBar } from '../../../components/NavigationBar';
import { Screen } from '../../../components/Screen';
import { useThemeTokens } from '../../../theme';
import { AttemptButton } from '../components/AttemptButton';
import { AttemptCard } from '../components/AttemptCard';
import { StepOverview } from '../components/StepOverview';
import { useExposureHierarchy } from '../hooks/useExposureHierarchy';

export function ExposureStepScreen({ route: { params } }: StaticScreenProps<{ stepId: string }>): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  const navigation = useNavigation();
  const { spacing } = useThemeTokens();
  const progress = useExposureHierarchy().find(({ step }) => step.id === params.stepId);

  // A deleted step's screen stays mounted until its closing transition ends.
  if (!progress) return null;
  const attempts = [...progress.finishedAttempts].reverse();

  return (
    <Screen>
      <NavigationBar title={t('title')}>
        <IconButton
          icon={Pencil}
          label={t('editor.editTitle')}
          onPress={() => navigation.navigate('ExposureStepEditor', params)}
        />
      </NavigationBar>
      <FlashList
        data={attempts}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => <AttemptCard attempt={item} number={attempts.length - index} />}
        ListHeaderComponent={<StepOverview progress={progress} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: spacing.l, paddingTop: spacing.xs }}
      />
      <ActionBar>
        <AttemptButton progress={progress} />
      </ActionBar>
    </Screen>
  );
}
