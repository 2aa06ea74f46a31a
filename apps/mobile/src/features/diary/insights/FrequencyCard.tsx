import type { OptionCount } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

const MAX_ROW_COUNT = 3;

interface FrequencyCardProps<Option> {
  title: string;
  counts: readonly OptionCount<Option>[];
  reviewCount: number;
  getLabel: (option: Option) => string;
}

/** The commonest answers to one review question. Renders nothing when there are none. */
export function FrequencyCard<Option extends string>({
  title,
  counts,
  reviewCount,
  getLabel,
}: FrequencyCardProps<Option>): ReactNode {
  const { t } = useTranslation('insights');
  if (counts.length === 0) return null;

  return (
    <Card gap="m">
      <Text role="heading" variant="overline">
        {title}
      </Text>
      {counts.slice(0, MAX_ROW_COUNT).map(({ option, count }) => (
        <Box key={option} gap="xs">
          <Row justifyContent="space-between">
            <Text variant="bodyStrong" flexShrink={1}>
              {getLabel(option)}
            </Text>
            <Text variant="caption" flexShrink={0}>
              {t('reviews.share', { count, total: reviewCount })}
            </Text>
          </Row>
          <ProgressBar label={getLabel(option)} fraction={count / reviewCount} />
        </Box>
      ))}
    </Card>
  );
}
