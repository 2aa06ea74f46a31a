import { z } from 'zod/v3';

import { breathingPreferencesSchema } from '../breathing';
import { type IsoDate, timestampSchema } from '../dates';
import { diaryEntrySchema, influenceSchema } from '../diary';
import { exposureAttemptSchema, exposureStepSchema } from '../exposureHierarchy';
import { healthScreeningSchema, interoceptiveTrialSchema } from '../interoceptiveExposure';
import { pointEventSchema, sumPoints } from '../points';
import { skippedTaskSchema } from '../program';
import { progressSchema } from '../progress';
import { settingsSchema } from '../settings';

export const BACKUP_FORMAT = 'leeward-backup';
export const BACKUP_VERSION = 1;

/** A section that is added to a released version must be optional, so that earlier files still open. */
const backupDataSchema = z.strictObject({
  settings: settingsSchema.omit({ appLock: true }),
  breathing: breathingPreferencesSchema,
  progress: progressSchema,
  influences: z.array(influenceSchema).nullable(),
  diary: z.array(diaryEntrySchema),
  points: z.array(pointEventSchema),
  skippedTasks: z.array(skippedTaskSchema).optional(),
  exposureSteps: z.array(exposureStepSchema).optional(),
  exposureAttempts: z.array(exposureAttemptSchema).optional(),
  healthScreening: healthScreeningSchema.nullable().optional(),
  interoceptiveTrials: z.array(interoceptiveTrialSchema).optional(),
});

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  /** False when part of the device store could not be read. */
  isComplete: z.boolean(),
  data: backupDataSchema,
});

export type Backup = z.infer<typeof backupSchema>;

export type BackupData = Backup['data'];

export interface BackupCount {
  kind:
    | 'entries'
    | 'influences'
    | 'points'
    | 'chapters'
    | 'favourites'
    | 'presets'
    | 'exposureSteps'
    | 'interoceptiveTrials';
  count: number;
}

/** Lists what a backup holds besides preferences. Kinds with a count of 0 are omitted. */
export function countBackupContents(data: BackupData): BackupCount[] {
  const counts: BackupCount[] = [
    { kind: 'entries', count: data.diary.length },
    { kind: 'influences', count: data.influences?.length ?? 0 },
    { kind: 'points', count: sumPoints(data.points) },
    { kind: 'chapters', count: data.progress.readChapters.length },
    { kind: 'favourites', count: data.progress.favouriteMeasureIds.length },
    { kind: 'presets', count: data.breathing.presets.length },
    { kind: 'exposureSteps', count: data.exposureSteps?.length ?? 0 },
    { kind: 'interoceptiveTrials', count: data.interoceptiveTrials?.length ?? 0 },
  ];
  return counts.filter(({ count }) => count > 0);
}

export function getBackupFileName(date: IsoDate): string {
  return `${BACKUP_FORMAT}-${date}.json`;
}
