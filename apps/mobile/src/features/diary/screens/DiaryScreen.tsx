import { EMPTY_ENTRY_DRAFT } from '@leeward/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { HelpIconButton } from '../../../components/HelpIconButton';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { TitleBar } from '../../../components/TitleBar';
import { DiaryEntriesGate } from '../components/DiaryEntriesGate';
import { TodaySection } from '../entry/TodaySection';
import { useEntryDraft } from '../entry/useEntryDraft';
import { HistorySection } from '../history/HistorySection';
import { InsightsSection } from '../insights/InsightsSection';

const SECTIONS = ['today', 'history', 'insights'] as const;

type Section = (typeof SECTIONS)[number];

export function DiaryScreen({ route }: StaticScreenProps<{ section?: Section } | undefined>): ReactNode {
  const { t } = useTranslation(['common', 'diary', 'influences', 'diaryExport']);
  const navigation = useNavigation();
  const section = route.params?.section ?? 'today';
  // The draft is held here, because a section unmounts when another is shown.
  const [draft, changeDraft] = useEntryDraft(EMPTY_ENTRY_DRAFT);

  function showSection(nextSection: Section): void {
    navigation.navigate('Tabs', { screen: 'Diary', params: { section: nextSection } });
  }

  return (
    <Screen>
      <TitleBar title={t('tabs.diary')}>
        <IconButton
          icon={Tags}
          label={t('influences:title')}
          onPress={() => navigation.navigate('Influences')}
        />
        <IconButton
          icon={Share}
          label={t('diaryExport:title')}
          onPress={() => navigation.navigate('DiaryExport')}
        />
        <HelpIconButton />
      </TitleBar>
      <Box paddingHorizontal="l" paddingBottom="s">
        <SegmentedControl
          options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={showSection}
        />
      </Box>
      {section === 'today' ? (
        <TodaySection draft={draft} onChange={changeDraft} />
      ) : (
        <DiaryEntriesGate
          emptyMessage={t(section === 'history' ? 'diary:emptyHistory' : 'diary:emptyInsights')}
          onLogToday={() => showSection('today')}
        >
          {section === 'history' ? <HistorySection /> : <InsightsSection />}
        </DiaryEntriesGate>
      )}
    </Screen>
  );
}
