import { type DateRange, getTrailingRange, type IsoDate } from '@leeward/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../hooks/useToday';

import { Box } from './Box';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { DateField } from './DateField';
import { ListCard } from './ListCard';

interface DateRangeFieldProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
  /** The span of all records. When given, it is offered as "All". */
  fullRange?: DateRange;
}

/** Quick ranges and two date pickers. Moving one end past the other moves both. */
export function DateRangeField({ value, onChange, fullRange }: DateRangeFieldProps): ReactNode {
  const { t } = useTranslation('diary', { keyPrefix: 'dateRange' });
  const today = useToday();
  const maximumDate = value.endDate > today ? value.endDate : today;
  const quickRanges = [
    ...(fullRange ? [{ label: t('all'), range: fullRange }] : []),
    { label: t('days', { count: 30 }), range: getTrailingRange(today, 30) },
    { label: t('days', { count: 90 }), range: getTrailingRange(today, 90) },
    { label: t('year'), range: getTrailingRange(today, 365) },
  ];
  const selectedIndex = quickRanges.findIndex(
    ({ range }) => range.startDate === value.startDate && range.endDate === value.endDate,
  );

  function changeStartDate(startDate: IsoDate): void {
    onChange({ startDate, endDate: startDate > value.endDate ? startDate : value.endDate });
  }

  function changeEndDate(endDate: IsoDate): void {
    onChange({ startDate: endDate < value.startDate ? endDate : value.startDate, endDate });
  }

  return (
    <Box gap="m">
      <ChipGroup>
        {quickRanges.map(({ label, range }, index) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={index === selectedIndex}
            onPress={() => onChange(range)}
          />
        ))}
      </ChipGroup>
      <ListCard>
        <DateField
          label={t('startDate')}
          value={value.startDate}
          maximumDate={maximumDate}
          onChange={changeStartDate}
        />
        <DateField
          label={t('endDate')}
          value={value.endDate}
          maximumDate={maximumDate}
          onChange={changeEndDate}
        />
      </ListCard>
    </Box>
  );
}
