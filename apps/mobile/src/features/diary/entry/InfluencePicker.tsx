import type { Polarity } from '@leeward/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { PressableBox } from '../../../components/PressableBox';
import { Text } from '../../../components/Text';
import { useInfluences } from '../../../hooks/useInfluences';
import { InfluenceSheet } from '../influences/InfluenceSheet';
import { POLARITY_ICONS } from '../influences/polarityIcons';
import { toggleItem } from '../toggleItem';

interface InfluencePickerProps {
  polarity: Polarity;
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

export function InfluencePicker({ polarity, selectedIds, onChange }: InfluencePickerProps): ReactNode {
  const { t } = useTranslation('diary');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const influences = useInfluences().filter(
    (influence) =>
      influence.polarity === polarity && (!influence.archived || selectedIds.includes(influence.id)),
  );

  function closeSheet(addedId?: string): void {
    setIsSheetOpen(false);
    if (addedId !== undefined) onChange([...selectedIds, addedId]);
  }

  return (
    <Box gap="s">
      <Text role="heading" variant="overline" color={polarity}>
        {t(`influenceQuestions.${polarity}`)}
      </Text>
      <ChipGroup>
        {influences.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            tone={polarity}
            icon={POLARITY_ICONS[polarity]}
            isSelected={selectedIds.includes(id)}
            onPress={() => onChange(toggleItem(selectedIds, id))}
          />
        ))}
        <PressableBox
          aria-label={t(`addInfluence.${polarity}`)}
          onPress={() => setIsSheetOpen(true)}
          justifyContent="center"
          paddingHorizontal="l"
          borderRadius="banner"
          borderWidth={1}
          borderStyle="dashed"
          borderColor="primaryText"
        >
          <Text variant="bodyStrong" color="primaryText">
            {t('newInfluence')}
          </Text>
        </PressableBox>
      </ChipGroup>
      {isSheetOpen && <InfluenceSheet initialPolarity={polarity} onClose={closeSheet} />}
    </Box>
  );
}
