import { type BreathingPreferences, DEFAULT_BREATHING_SETTINGS, hasSameTiming } from '../breathing';
import type { Progress } from '../progress';
import { DEFAULT_SETTINGS, type Settings } from '../settings';

import type { BackupData } from './backupFile';
import { mergeLabelledRecords } from './mergeRecords';

/** Settings have no `updatedAt`, so a value that differs from its default on this phone is kept. */
export function mergeSettings(local: Settings, incoming: BackupData['settings']): Settings {
  const defaults: Record<string, unknown> = DEFAULT_SETTINGS;
  const localChanges = Object.entries(local).filter(([key, value]) => value !== defaults[key]);
  return { ...incoming, ...Object.fromEntries(localChanges), appLock: local.appLock };
}

export function mergeBreathingPreferences(
  local: BreathingPreferences,
  incoming: BreathingPreferences,
): BreathingPreferences {
  const isLastUsedDefault =
    hasSameTiming(local.lastUsed, DEFAULT_BREATHING_SETTINGS) &&
    local.lastUsed.voice === DEFAULT_BREATHING_SETTINGS.voice;
  return {
    lastUsed: isLastUsedDefault ? incoming.lastUsed : local.lastUsed,
    presets: mergeLabelledRecords(local.presets, incoming.presets, ({ name }) => name).records,
  };
}

export function mergeProgress(local: Progress, incoming: Progress): Progress {
  const readTimes = new Map<string, number>();
  for (const { chapterId, readAt } of [...local.readChapters, ...incoming.readChapters]) {
    readTimes.set(chapterId, Math.max(readAt, readTimes.get(chapterId) ?? 0));
  }
  return {
    readChapters: [...readTimes].map(([chapterId, readAt]) => ({ chapterId, readAt })),
    favouriteMeasureIds: [...new Set([...local.favouriteMeasureIds, ...incoming.favouriteMeasureIds])],
  };
}
