export const MAX_MUTE_DAYS = 365;

/** Returns null unless `text` is a whole number from 1 to `MAX_MUTE_DAYS`. */
export function parseMuteDays(text: string): number | null {
  const dayCount = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return dayCount >= 1 && dayCount <= MAX_MUTE_DAYS ? dayCount : null;
}
