import { type FinishedAttempt, formatDate } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../hooks/useSettings';

export function AttemptCard({ attempt, number }: { attempt: FinishedAttempt; number: number }): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  const locale = useLocale();
  const { prediction, beliefBeforePercent, omittedSafetyHabit, outcome } = attempt;

  return (
    <Card gap="s" marginTop="m">
      <Text variant="overline">
        {t('step.attemptTitle', { number })} · {formatDate(attempt.date, 'medium', locale)}
      </Text>
      <Text variant="label">{prediction}</Text>
      <Row flexWrap="wrap" gap="s">
        <Tag tone={outcome.result === 'no' ? 'positive' : 'info'} label={t(`results.${outcome.result}`)} />
        <Text variant="caption">
          {t('step.beliefChange', { before: beliefBeforePercent, after: outcome.beliefAfterPercent })}
        </Text>
      </Row>
      {outcome.observation !== '' && <Text>{outcome.observation}</Text>}
      {omittedSafetyHabit !== '' && (
        <Text variant="caption">{t('step.omitted', { habit: omittedSafetyHabit })}</Text>
      )}
    </Card>
  );
}
