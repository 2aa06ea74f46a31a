import { addDays, getTrailingRange, type IsoDate } from '../dates';
import type { DiaryEntry } from '../diary';
import { listRecordsInRange, type RecordsByMonth } from '../recordsByMonth';

const PERIOD_DAY_COUNT = 14;
const MIN_RECENT_ATTACK_COUNT = 2;

/**
 * True when the last two weeks hold repeated attacks, and no fewer than the programme's first two.
 * The periods must not overlap, so it is false for the first four weeks.
 */
export function shouldSuggestProfessionalHelp(
  diaryMonths: RecordsByMonth<DiaryEntry>,
  programStartDate: IsoDate,
  today: IsoDate,
): boolean {
  const firstPeriodEnd = addDays(programStartDate, PERIOD_DAY_COUNT - 1);
  if (today < addDays(firstPeriodEnd, PERIOD_DAY_COUNT)) return false;

  function countAttacksUntil(endDate: IsoDate): number {
    const entries = listRecordsInRange(diaryMonths, getTrailingRange(endDate, PERIOD_DAY_COUNT));
    return entries.filter(({ episode }) => episode).length;
  }

  return countAttacksUntil(today) >= Math.max(MIN_RECENT_ATTACK_COUNT, countAttacksUntil(firstPeriodEnd));
}
