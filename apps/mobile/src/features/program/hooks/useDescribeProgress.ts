import type { RecoveryProgram } from '@leeward/core';
import { useTranslation } from 'react-i18next';

/** Returns a function that describes the programme's progress, such as "Week 2 of 6". */
export function useDescribeProgress(): (program: RecoveryProgram) => string {
  const { t } = useTranslation('program');
  return ({ currentWeek, weeks }) =>
    currentWeek
      ? t('weekProgress', { week: currentWeek.number, total: weeks.length })
      : t('finishedOverline');
}
