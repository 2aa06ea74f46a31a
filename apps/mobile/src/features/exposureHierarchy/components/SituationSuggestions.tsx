import { type ExposureStep, validateSituation } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { Text } from '../../../components/Text';
import { useIsCompact } from '../../../hooks/useIsCompact';

const SUGGESTION_KEYS = ['walk', 'queue', 'bus', 'lift', 'cafe', 'cinema', 'homeAlone', 'train'] as const;

interface SituationSuggestionsProps {
  existingSteps: readonly ExposureStep[];
  onSelect: (situation: string) => void;
}

export function SituationSuggestions({ existingSteps, onSelect }: SituationSuggestionsProps): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  const isCompact = useIsCompact();
  const situations = SUGGESTION_KEYS.map((key) => t(`situations.${key}`)).filter(
    (situation) => validateSituation(situation, existingSteps) === null,
  );

  if (situations.length === 0) return null;
  return (
    <Box gap="s">
      <Text variant="overline">{t('editor.suggestionsTitle')}</Text>
      <ChipGroup isScrollable={isCompact}>
        {situations.map((situation) => (
          <Chip key={situation} role="button" label={situation} onPress={() => onSelect(situation)} />
        ))}
      </ChipGroup>
    </Box>
  );
}
