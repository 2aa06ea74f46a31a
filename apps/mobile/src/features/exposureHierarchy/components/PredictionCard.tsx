import type { ExposureAttempt } from '@leeward/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';

export function PredictionCard({
  attempt,
  children,
}: PropsWithChildren<{ attempt: ExposureAttempt }>): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  return (
    <Card gap="xs">
      <Text variant="overline">
        {t('active.prediction')} · {t('percent', { percent: attempt.beliefBeforePercent })}
      </Text>
      <Text variant="cardTitle">{attempt.prediction}</Text>
      {children}
    </Card>
  );
}
