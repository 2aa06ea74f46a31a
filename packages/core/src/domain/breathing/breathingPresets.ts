import { z } from 'zod/v3';

import { timestampSchema } from '../dates';

import {
  type BreathingSettings,
  breathingSettingsSchema,
  DEFAULT_BREATHING_SETTINGS,
} from './breathingSettings';

export const MAX_PRESET_NAME_LENGTH = 30;

export const breathingPresetSchema = breathingSettingsSchema.extend({
  id: z.string().uuid(),
  name: z.string().min(1).max(MAX_PRESET_NAME_LENGTH),
  updatedAt: timestampSchema,
});

export type BreathingPreset = z.infer<typeof breathingPresetSchema>;

export const breathingPreferencesSchema = z.object({
  lastUsed: breathingSettingsSchema,
  presets: z.array(breathingPresetSchema),
});

export type BreathingPreferences = z.infer<typeof breathingPreferencesSchema>;

export const DEFAULT_BREATHING_PREFERENCES: BreathingPreferences = {
  lastUsed: DEFAULT_BREATHING_SETTINGS,
  presets: [],
};

interface BuiltInPattern {
  id: 'slowAndLight' | 'gentleStart' | 'evening' | 'box';
  settings: BreathingSettings;
}

export const BUILT_IN_PATTERNS: readonly BuiltInPattern[] = [
  { id: 'slowAndLight', settings: DEFAULT_BREATHING_SETTINGS },
  { id: 'gentleStart', settings: { ...DEFAULT_BREATHING_SETTINGS, inhaleS: 3, exhaleS: 4 } },
  { id: 'evening', settings: { ...DEFAULT_BREATHING_SETTINGS, exhaleS: 8, rounds: 25 } },
  { id: 'box', settings: { ...DEFAULT_BREATHING_SETTINGS, holdInS: 4, exhaleS: 4, holdOutS: 4, rounds: 8 } },
];
