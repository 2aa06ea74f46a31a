import { MAX_SAFETY_HABIT_LENGTH } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../../../components/Box';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { TextField } from '../../../components/TextField';

const HABIT_KEYS = ['pulse', 'exit', 'water', 'companion', 'phone'] as const;

export function SafetyHabitField({
  value,
  onChange,
}: {
  value: string;
  onChange: (habit: string) => void;
}): ReactNode {
  const { t } = useTranslation('exposureHierarchy');
  return (
    <Box gap="s">
      <TextField
        label={t('plan.habit')}
        placeholder={t('plan.habitPlaceholder')}
        hint={t('plan.habitHint')}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SAFETY_HABIT_LENGTH}
      />
      <ChipGroup>
        {HABIT_KEYS.map((key) => t(`habits.${key}`)).map((habit) => (
          <Chip
            key={habit}
            label={habit}
            isSelected={habit === value}
            onPress={() => onChange(habit === value ? '' : habit)}
          />
        ))}
      </ChipGroup>
    </Box>
  );
}
