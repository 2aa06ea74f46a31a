import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from './Box';
import { Card } from './Card';

const LINE_WIDTHS = ['40%', '90%', '65%'] as const;

/** Stands in for cards while they load. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Box accessible role="progressbar" aria-label={t('loading')} gap="m">
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex} gap="m">
          {LINE_WIDTHS.map((width) => (
            <Box key={width} width={width} height={14} borderRadius="full" backgroundColor="border" />
          ))}
        </Card>
      ))}
    </Box>
  );
}
