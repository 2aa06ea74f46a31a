import { formatDelta, type InfluenceAssociation } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { useLocale } from '../../../hooks/useSettings';
import type { ColorName } from '../../../theme';

const MAX_BAR_WIDTH = 46;

function getDeltaColor(delta: number): ColorName {
  if (delta === 0) return 'textMuted';
  return delta > 0 ? 'negative' : 'positive';
}

/** Extends right of the centre line for a positive `fraction`, and left for a negative one. */
function DeltaBar({ fraction }: { fraction: number }): ReactNode {
  return (
    <Row gap="none" width={2 * MAX_BAR_WIDTH + 1} style={{ transform: [{ scaleX: fraction < 0 ? -1 : 1 }] }}>
      <Box width={MAX_BAR_WIDTH + 1} height={24} borderRightWidth={1} borderColor="inputBorder" />
      <Box
        width={Math.abs(fraction) * MAX_BAR_WIDTH}
        height={10}
        borderTopRightRadius="full"
        borderBottomRightRadius="full"
        backgroundColor={getDeltaColor(fraction)}
      />
    </Row>
  );
}

interface AssociationRowProps {
  association: InfluenceAssociation;
  /** The magnitude of a delta that fills the bar. */
  fullScale: number;
}

export function AssociationRow({ association, fullScale }: AssociationRowProps): ReactNode {
  const { t } = useTranslation('insights', { keyPrefix: 'associations' });
  const locale = useLocale();
  const isCompact = useIsCompact();
  const { influence, dayCountWith, dayCountWithout, delta, isEarly } = association;

  return (
    <Row accessible gap="s" paddingVertical="m">
      <Box flex={1}>
        <Text variant="label">{influence.label}</Text>
        <Text variant="caption">{t('dayCounts', { count: dayCountWith, dayCountWithout })}</Text>
      </Box>
      {delta === null ? (
        <Text variant="caption" textAlign="right" maxWidth="40%">
          {t('notEnoughData')}
        </Text>
      ) : (
        <>
          {!isCompact && <DeltaBar fraction={delta / fullScale} />}
          <Box minWidth={64} alignItems="flex-end">
            <Text variant="cardTitle" color={getDeltaColor(delta)}>
              {formatDelta(delta, locale)}
            </Text>
            {isEarly && <Text variant="axis">{t('early')}</Text>}
          </Box>
        </>
      )}
    </Row>
  );
}
