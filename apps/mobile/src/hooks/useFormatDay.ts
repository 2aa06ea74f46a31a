import { addDays, type DateStyle, formatDate, type IsoDate } from '@leeward/core';
import { useTranslation } from 'react-i18next';

import { useLocale } from './useSettings';
import { useToday } from './useToday';

/** Returns a function that formats a date, and says "Today" or "Yesterday" where they apply. */
export function useFormatDay(): (date: IsoDate, style: DateStyle) => string {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();

  return (date, style) => {
    if (date === today) return t('today');
    return date === addDays(today, -1) ? t('yesterday') : formatDate(date, style, locale);
  };
}
