import { formatNumber, getTrailingRange, type Insights, type IsoDate } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { createAnxietyChartData } from '../../../components/charts/diaryChartData';
import { LineChart } from '../../../components/charts/LineChart';
import { Row } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useFormatDay } from '../../../hooks/useFormatDay';
import { useLocale } from '../../../hooks/useSettings';

const PERIOD_DAY_COUNTS = [30, 90];

function ChartLegend({ insights: { days, episodeCount } }: { insights: Insights }): ReactNode {
  const { t } = useTranslation('insights');
  return (
    <Row justifyContent="space-between" flexWrap="wrap" rowGap="none">
      <Row gap="s">
        <Box width={10} height={10} borderRadius="full" backgroundColor="info" />
        <Text variant="caption">{t('episodeCount', { count: episodeCount })}</Text>
      </Row>
      <Text variant="caption">{t('loggedDayCount', { count: days.length })}</Text>
    </Row>
  );
}

interface AnxietyChartCardProps {
  insights: Insights;
  endDate: IsoDate;
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
}

export function AnxietyChartCard({
  insights,
  endDate,
  dayCount,
  onDayCountChange,
}: AnxietyChartCardProps): ReactNode {
  const { t } = useTranslation(['insights', 'diary']);
  const locale = useLocale();
  const formatDay = useFormatDay();
  const { days, meanLevel } = insights;

  function formatLevel(level: number | null = null): string {
    return level === null ? '–' : formatNumber(level, locale, 1);
  }

  function describeDay(index: number): string | undefined {
    const day = days[index];
    if (!day) return undefined;
    const summary = `${formatDay(day.date, 'dayAndMonth')}: ${formatLevel(day.meanLevel)}`;
    return day.episodeCount === 0
      ? summary
      : `${summary} · ${t('episodeCount', { count: day.episodeCount })}`;
  }

  const emptyMessage = t('emptyPeriod', { count: dayCount });
  const chartLabel = t('chartLabel', {
    count: days.length,
    mean: formatLevel(meanLevel),
    first: formatLevel(days[0]?.meanLevel),
    last: formatLevel(days.at(-1)?.meanLevel),
  });

  return (
    <Card gap="s">
      <Row justifyContent="space-between" flexWrap="wrap" gap="xxl" rowGap="s">
        <Box>
          <Text variant="caption">{t('meanLevel')}</Text>
          <Text variant="title">{formatLevel(meanLevel)}</Text>
        </Box>
        <Box flexGrow={1}>
          <SegmentedControl
            options={PERIOD_DAY_COUNTS.map((count) => ({
              value: count,
              label: t('diary:dateRange.days', { count }),
            }))}
            value={dayCount}
            onChange={onDayCountChange}
          />
        </Box>
      </Row>
      <LineChart
        data={createAnxietyChartData(days, getTrailingRange(endDate, dayCount), (date) =>
          formatDay(date, 'dayAndMonth'),
        )}
        label={days.length === 0 ? emptyMessage : chartLabel}
        describePoint={describeDay}
      />
      {days.length === 0 ? (
        <Text variant="caption">{emptyMessage}</Text>
      ) : (
        <ChartLegend insights={insights} />
      )}
    </Card>
  );
}
