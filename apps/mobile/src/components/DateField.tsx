import { formatDate, type IsoDate, parseIsoDate } from '@leeward/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFormatDay } from '../hooks/useFormatDay';
import { useLocale } from '../hooks/useSettings';
import { useServices } from '../providers/contexts';
import { TOUCH_TARGET, useIsDarkTheme, useThemeTokens } from '../theme';

import { Button } from './Button';
import { PressableBox } from './PressableBox';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Tag } from './Tag';
import { Text } from './Text';

interface DateFieldProps {
  label: string;
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onChange: (date: IsoDate) => void;
}

/** A row for a `ListCard` that opens the platform's date picker. */
export function DateField({ onChange, ...pickerProps }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { label, value } = pickerProps;
  const { presentation, Picker } = useServices().datePicker;
  const locale = useLocale();
  const formatDay = useFormatDay();
  const { colors } = useThemeTokens();
  const isDark = useIsDarkTheme();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function pickDate(date: IsoDate): void {
    // The iOS calendar also reports each turn of its month and year wheels, which keep the day of the month.
    const isSameDayOfMonth = parseIsoDate(date).getDate() === parseIsoDate(value).getDate();
    if (presentation === 'dialog' || !isSameDayOfMonth) setIsOpen(false);
    onChange(date);
  }

  const picker = (
    <Picker
      {...pickerProps}
      locale={locale}
      colorScheme={isDark ? 'dark' : 'light'}
      accentColor={colors.primaryText}
      onPick={pickDate}
      onDismiss={() => setIsOpen(false)}
    />
  );

  return (
    <>
      <PressableBox
        aria-label={`${label}, ${formatDate(value, 'full', locale)}`}
        onPress={openPicker}
        minHeight={TOUCH_TARGET.large}
        justifyContent="center"
      >
        <Row justifyContent="space-between" flexWrap="wrap" rowGap="xs" paddingVertical="m">
          <Text variant="label">{label}</Text>
          <Tag icon={CalendarDays} label={formatDay(value, 'medium')} />
        </Row>
      </PressableBox>
      {isOpen && presentation === 'dialog' && picker}
      {isOpen && presentation === 'inline' && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {picker}
          <Button label={t('done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
