import {
  countEpisodesByWeek,
  type DateRange,
  extendToWholeWeeks,
  formatDate,
  type IsoDate,
  listRecordsInRange,
  summarizeDays,
} from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '../../../components/Card';
import { BarChart } from '../../../components/charts/BarChart';
import { createWeeklyEpisodeChartData } from '../../../components/charts/diaryChartData';
import { SectionHeading } from '../../../components/SectionHeading';
import { useLocale } from '../../../hooks/useSettings';
import { useStores } from '../../../providers/contexts';

/** Covers whole weeks, so that the bars are comparable. Renders nothing without an episode. */
export function WeeklyEpisodesCard({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation('insights');
  const locale = useLocale();
  const { months } = useStore(useStores().diary);
  const weeksRange = extendToWholeWeeks(range);
  const weeks = countEpisodesByWeek(summarizeDays(listRecordsInRange(months, weeksRange)), weeksRange);
  if (!weeks.some(({ episodeCount }) => episodeCount)) return null;

  const formatLabel = (date: IsoDate): string => formatDate(date, 'dayAndMonth', locale);
  const descriptions = weeks.map(({ startDate, episodeCount }) =>
    t('weeks.description', {
      date: formatLabel(startDate),
      summary: episodeCount === null ? t('weeks.noEntries') : t('episodeCount', { count: episodeCount }),
    }),
  );

  return (
    <>
      <SectionHeading title={t('weeks.title')} subtitle={t('weeks.subtitle', { count: weeks.length })} />
      <Card>
        <BarChart
          data={createWeeklyEpisodeChartData(weeks, formatLabel)}
          label={descriptions.join('. ')}
          color="info"
        />
      </Card>
    </>
  );
}
