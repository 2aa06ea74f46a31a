import type { Measure } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { ListCard } from '../../../components/ListCard';
import { NumberBadge } from '../../../components/NumberBadge';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useIsCompact } from '../../../hooks/useIsCompact';

export function MeasureSteps({ steps }: Pick<Measure, 'steps'>): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <ListCard>
      {steps.map(({ text, seconds }, index) => (
        <Row key={index} accessible alignItems="flex-start" paddingVertical="m">
          <NumberBadge value={index + 1} />
          <Box
            flex={1}
            flexDirection={isCompact ? 'column' : 'row'}
            justifyContent="space-between"
            columnGap="m"
            paddingTop="xxs"
          >
            <Text flexShrink={1}>{text}</Text>
            <Text variant="caption" flexShrink={0}>
              {t('seconds', { count: seconds })}
            </Text>
          </Box>
        </Row>
      ))}
    </ListCard>
  );
}
