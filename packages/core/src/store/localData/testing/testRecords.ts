import type { DiaryEntry, Influence } from '../../../domain/diary';
import { POINT_VALUES, type PointEvent, type PointKind } from '../../../domain/points';

export function formatId(index: number): string {
  return `11111111-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildEntry(index: number, fields: Partial<DiaryEntry> = {}): DiaryEntry {
  return {
    id: formatId(index),
    date: '2027-01-05',
    anxietyLevel: 4,
    influenceIds: [],
    note: '',
    episode: false,
    createdAt: 1,
    updatedAt: 1,
    ...fields,
  };
}

export function buildInfluence(index: number, label: string, fields: Partial<Influence> = {}): Influence {
  return { id: formatId(index), label, polarity: 'positive', archived: false, updatedAt: 1, ...fields };
}

export function buildEvent(index: number, kind: PointKind, refId: string, date = '2027-01-05'): PointEvent {
  return { id: formatId(index), kind, refId, points: POINT_VALUES[kind], at: Date.parse(date) + index, date };
}
