import { countPredictionResults, type FinishedAttempt, listBeliefPercents } from '@leeward/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import type { LineChartData } from '../../../components/charts/lineChartLayout';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

const MAX_X_TICK_COUNT = 5;

/** Plots the belief before the first attempt, and after each one. `attempts` is oldest first. */
export function BeliefChart({ attempts }: { attempts: readonly FinishedAttempt[] }): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  const beliefs = listBeliefPercents(attempts);
  const formatPercent = (percent: number | undefined): string => t('percent', { percent });
  const points = beliefs.map((y, x) => ({ x, y }));
  const tickInterval = Math.ceil(attempts.length / MAX_X_TICK_COUNT);

  const data: LineChartData = {
    points,
    xDomain: [0, attempts.length],
    yMaximum: 100,
    xTicks: points
      .filter(({ x }) => x % tickInterval === 0)
      .map(({ x }) => ({ value: x, label: x === 0 ? t('step.start') : String(x) })),
    yTicks: [0, 50, 100].map((value) => ({ value, label: formatPercent(value) })),
  };

  return (
    <Card gap="m">
      <Box>
        <Text variant="caption">{t('step.chartTitle')}</Text>
        <Row aria-hidden gap="s">
          <Text variant="title" color="textMuted">
            {formatPercent(beliefs[0])}
          </Text>
          <Icon icon={ArrowRight} color="textMuted" />
          <Text variant="title">{formatPercent(beliefs.at(-1))}</Text>
        </Row>
      </Box>
      <LineChart
        data={data}
        height={148}
        label={t('step.chartDescription', { first: beliefs[0], last: beliefs.at(-1) })}
        describePoint={(index) => formatPercent(beliefs[index])}
      />
      <Text variant="bodyStrong">
        {t('step.evidence', { unfulfilled: countPredictionResults(attempts).no, count: attempts.length })}
      </Text>
    </Card>
  );
}
