import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../components/Box';
import { HelpIconButton } from '../../components/HelpIconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TitleBar } from '../../components/TitleBar';
import { BreathingSetup } from '../../features/breathing/components/BreathingSetup';
import { MeasureList } from '../../features/measures/components/MeasureList';
import { MeditationList } from '../../features/meditation/components/MeditationList';

import { RecoverySection } from './RecoverySection';

const SECTIONS = ['measures', 'breathing', 'meditation', 'recovery'] as const;

type Props = StaticScreenProps<{ section?: (typeof SECTIONS)[number] } | undefined>;

export function PracticeTab({ route }: Props): ReactNode {
  const { t } = useTranslation(['common', 'program']);
  const navigation = useNavigation();
  const section = route.params?.section ?? 'measures';

  return (
    <Screen>
      <TitleBar title={t('tabs.practice')}>
        <HelpIconButton />
      </TitleBar>
      <Box paddingHorizontal="l" paddingBottom="s">
        <SegmentedControl
          options={SECTIONS.map((value) => ({
            value,
            label: t(value === 'recovery' ? 'program:section' : `sections.${value}`),
          }))}
          value={section}
          onChange={(value) =>
            navigation.navigate('Tabs', { screen: 'Practice', params: { section: value } })
          }
        />
      </Box>
      {section === 'measures' && <MeasureList />}
      {section === 'breathing' && <BreathingSetup />}
      {section === 'meditation' && <MeditationList />}
      {section === 'recovery' && <RecoverySection />}
    </Screen>
  );
}
