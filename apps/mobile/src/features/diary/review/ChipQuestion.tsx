import type { ReactNode } from 'react';

import { Box } from '../../../components/Box';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import { toggleItem } from '../toggleItem';

interface QuestionProps<Option, Value> {
  title: string;
  options: readonly Option[];
  getLabel: (option: Option) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function MultipleChoiceQuestion<Option>({
  title,
  options,
  getLabel,
  value,
  onChange,
  role = 'checkbox',
}: QuestionProps<Option, Option[]> & { role?: 'checkbox' | 'radio' }): ReactNode {
  return (
    <Box gap="s">
      <SectionHeading title={title} />
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={String(option)}
            role={role}
            label={getLabel(option)}
            isSelected={value.includes(option)}
            onPress={() => onChange(toggleItem(value, option))}
          />
        ))}
      </ChipGroup>
    </Box>
  );
}

/** Pressing the selected option clears the answer. */
export function SingleChoiceQuestion<Option>({
  value,
  onChange,
  ...questionProps
}: QuestionProps<Option, Option | null>): ReactNode {
  return (
    <MultipleChoiceQuestion
      {...questionProps}
      role="radio"
      value={value === null ? [] : [value]}
      onChange={(selectedOptions) => onChange(selectedOptions.at(-1) ?? null)}
    />
  );
}
