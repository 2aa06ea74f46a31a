import type { TherapistSummary } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../hooks/useSettings';
import { listKeyFigures } from '../document/keyFigures';

/** Previews what the PDF will say about the chosen period. */
export function KeyFigureCard({ summary }: { summary: TherapistSummary }): ReactNode {
  const { t } = useTranslation('therapistSummary');
  const locale = useLocale();
  return (
    <Card gap="s">
      {listKeyFigures(summary, locale).map(({ key, value }) => (
        <Row key={key} accessible>
          <Text color="textMuted" flex={1}>
            {t(`figures.${key}`)}
          </Text>
          <Text variant="cardTitle">{value}</Text>
        </Row>
      ))}
    </Card>
  );
}
