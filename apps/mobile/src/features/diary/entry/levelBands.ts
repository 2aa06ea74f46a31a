/** Level 0 has its own band; each later band spans two levels. */
const LEVEL_BANDS = ['calm', 'uneasy', 'noticeable', 'strong', 'severe', 'overwhelming'] as const;

export function getLevelBand(anxietyLevel: number): (typeof LEVEL_BANDS)[number] {
  return LEVEL_BANDS[Math.ceil(anxietyLevel / 2)] ?? 'overwhelming';
}
