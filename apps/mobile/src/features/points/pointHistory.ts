import {
  addDays,
  type ContentBundle,
  type IsoDate,
  isoDateSchema,
  listPartitions,
  listRecordsInRange,
  memoizeByPartition,
  parseIsoDate,
  type PointEvent,
  type PointKind,
  type RecordsByMonth,
} from '@leeward/core';

export interface PointDay {
  date: IsoDate;
  /** Newest first. */
  events: PointEvent[];
}

export interface WeekDay {
  date: IsoDate;
  isActive: boolean;
}

const DAYS_PER_WEEK = 7;

const groupMonthByDay = memoizeByPartition((events: readonly PointEvent[]): PointDay[] => {
  const newestFirst = [...events].reverse().sort((first, second) => second.at - first.at);
  const dates = [...new Set(events.map(({ date }) => date))].sort().reverse();
  return dates.map((date) => ({ date, events: newestFirst.filter((event) => event.date === date) }));
});

/** Lists the days of the newest `monthCount` months that have events, newest first. */
export function listPointDays(months: RecordsByMonth<PointEvent>, monthCount: number): PointDay[] {
  return listPartitions(months).slice(0, monthCount).flatMap(groupMonthByDay);
}

/** Lists Monday to Sunday of the week that contains `today`. */
export function listWeekDays(months: RecordsByMonth<PointEvent>, today: IsoDate): WeekDay[] {
  const daysSinceMonday = (parseIsoDate(today).getDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const startDate = addDays(today, -daysSinceMonday);
  const events = listRecordsInRange(months, { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) });
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addDays(startDate, dayIndex);
    return { date, isActive: events.some((event) => event.date === date) };
  });
}

/** Returns the title of the content item that an event refers to, if that item exists. */
export function findContentTitle(content: ContentBundle, { kind, refId }: PointEvent): string | undefined {
  const itemsByKind: Partial<Record<PointKind, readonly { id: string; title: string }[]>> = {
    read: content.chapters,
    practise: [...content.measures, ...content.interoceptiveExercises],
    meditate: content.meditations,
    talkdown: content.talkDownScripts,
    task: content.dailyTasks,
  };
  return itemsByKind[kind]?.find(({ id }) => id === refId)?.title;
}

type RecordKind = 'entry' | 'review' | 'exposureStep' | 'exposureAttempt';

/** Tells apart the awards for the user's own records, which share a point kind and differ in `refId`. */
export function findRecordKind({ kind, refId }: PointEvent): RecordKind | undefined {
  if (kind === 'practise' && refId.startsWith('exposure/')) return 'exposureAttempt';
  if (kind !== 'diary') return undefined;
  if (refId === 'exposure-hierarchy') return 'exposureStep';
  return isoDateSchema.safeParse(refId).success ? 'entry' : 'review';
}
