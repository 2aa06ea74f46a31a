import { z } from 'zod/v3';

export const BREATHING_FIELDS = ['inhaleS', 'holdInS', 'exhaleS', 'holdOutS', 'rounds'] as const;

export type BreathingField = (typeof BREATHING_FIELDS)[number];

export const BREATHING_LIMITS: Record<BreathingField, { min: number; max: number }> = {
  inhaleS: { min: 2, max: 15 },
  holdInS: { min: 0, max: 15 },
  exhaleS: { min: 2, max: 15 },
  holdOutS: { min: 0, max: 15 },
  rounds: { min: 1, max: 50 },
};

function createFieldSchema(field: BreathingField): z.ZodNumber {
  return z.number().int().min(BREATHING_LIMITS[field].min).max(BREATHING_LIMITS[field].max);
}

export const breathingSettingsSchema = z.object({
  inhaleS: createFieldSchema('inhaleS'),
  holdInS: createFieldSchema('holdInS'),
  exhaleS: createFieldSchema('exhaleS'),
  holdOutS: createFieldSchema('holdOutS'),
  rounds: createFieldSchema('rounds'),
  voice: z.boolean(),
});

export type BreathingSettings = z.infer<typeof breathingSettingsSchema>;

export const DEFAULT_BREATHING_SETTINGS: BreathingSettings = {
  inhaleS: 4,
  holdInS: 0,
  exhaleS: 6,
  holdOutS: 0,
  rounds: 12,
  voice: true,
};

const MIN_GENTLE_BREATH_S = 7;
const MAX_GENTLE_HOLD_S = 2;

/** Fast breaths and long holds can provoke dizziness or air hunger during an attack. */
export function isGentlePattern({ inhaleS, holdInS, exhaleS, holdOutS }: BreathingSettings): boolean {
  return inhaleS + exhaleS >= MIN_GENTLE_BREATH_S && Math.max(holdInS, holdOutS) <= MAX_GENTLE_HOLD_S;
}

/** Returns the four phase lengths, such as "4-0-6-0". */
export function formatPattern({ inhaleS, holdInS, exhaleS, holdOutS }: BreathingSettings): string {
  return [inhaleS, holdInS, exhaleS, holdOutS].join('-');
}

export function hasSameTiming(first: BreathingSettings, second: BreathingSettings): boolean {
  return BREATHING_FIELDS.every((field) => first[field] === second[field]);
}
