import { z } from 'zod/v3';

import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, backupSchema } from './backupFile';

export const MAX_BACKUP_MEGABYTES = 50;

export interface BackupRejection {
  cause: 'tooLarge' | 'unreadable' | 'empty' | 'foreign' | 'truncated' | 'newerVersion' | 'invalid';
  /** The first field that failed validation, such as `data.diary.3.date`. */
  fieldPath?: string;
}

export type BackupParseResult = { backup: Backup } | { rejection: BackupRejection };

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number().catch(0) });

function validateBackup(candidate: unknown): BackupParseResult {
  const header = headerSchema.safeParse(candidate);
  if (!header.success) return { rejection: { cause: 'foreign' } };
  if (header.data.version > BACKUP_VERSION) return { rejection: { cause: 'newerVersion' } };

  const result = backupSchema.safeParse(candidate);
  if (result.success) return { backup: result.data };
  const { issues } = result.error;
  // Skipping a section of a later release would restore only part of the file.
  if (issues.some(({ code }) => code === 'unrecognized_keys'))
    return { rejection: { cause: 'newerVersion' } };
  return { rejection: { cause: 'invalid', fieldPath: issues[0]?.path.join('.') } };
}

/** Validates the whole of `text`. */
export function parseBackup(text: string): BackupParseResult {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  if (json === '') return { rejection: { cause: 'empty' } };
  try {
    return validateBackup(JSON.parse(json));
  } catch {
    return { rejection: { cause: json.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'foreign' } };
  }
}

/** Refuses an oversized `file` without reading it. Never rejects. */
export async function readBackupFile(file: {
  sizeBytes: number;
  readText: () => Promise<string>;
}): Promise<BackupParseResult> {
  if (file.sizeBytes > MAX_BACKUP_MEGABYTES * 1_000_000) return { rejection: { cause: 'tooLarge' } };
  try {
    return parseBackup(await file.readText());
  } catch {
    return { rejection: { cause: 'unreadable' } };
  }
}
