import { type IsoDate, toIsoDate } from '../dates';

import { type DiaryEntry, MAX_NOTE_LENGTH } from './diaryEntry';

export type DiaryEntryFields = Pick<
  DiaryEntry,
  'date' | 'anxietyLevel' | 'influenceIds' | 'note' | 'episode'
>;

export interface DiaryEntryDraft extends Omit<DiaryEntryFields, 'date' | 'anxietyLevel'> {
  /** Null stands for the day on which the draft is saved. */
  date: IsoDate | null;
  /** Null until the user picks a level, so that no default value enters the averages. */
  anxietyLevel: number | null;
}

export const EMPTY_ENTRY_DRAFT: DiaryEntryDraft = {
  date: null,
  anxietyLevel: null,
  influenceIds: [],
  note: '',
  episode: false,
};

export const EPISODE_ENTRY_DRAFT: DiaryEntryDraft = { ...EMPTY_ENTRY_DRAFT, anxietyLevel: 8, episode: true };

function normalizeNote(note: string): string {
  return note.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** The result is negative when `note` exceeds `MAX_NOTE_LENGTH`. */
export function countRemainingNoteCharacters(note: string): number {
  return MAX_NOTE_LENGTH - normalizeNote(note).length;
}

/** Returns null while the level is missing or the note is too long. */
export function parseEntryDraft(draft: DiaryEntryDraft, now: Date): DiaryEntryFields | null {
  const { date, anxietyLevel, influenceIds, note, episode } = draft;
  if (anxietyLevel === null || countRemainingNoteCharacters(note) < 0) return null;
  return { date: date ?? toIsoDate(now), anxietyLevel, influenceIds, note: normalizeNote(note), episode };
}

/** `updatedAt` decides between two copies of an entry, so it rises even after the clock was set back. */
export function reviseEntry(
  entry: DiaryEntry,
  changes: DiaryEntryFields | Pick<DiaryEntry, 'review'>,
  now: Date,
): DiaryEntry {
  return { ...entry, ...changes, updatedAt: Math.max(now.getTime(), entry.updatedAt + 1) };
}
