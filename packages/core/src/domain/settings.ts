import { z } from 'zod/v3';

import { COUNTRY_CODES } from './emergency/crisisDirectory';
import { trustedContactSchema } from './emergency/trustedContact';
import { LOCALES } from './locale';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  locale: z.enum(['system', ...LOCALES]),
  theme: z.enum(THEME_PREFERENCES),
  voice: z.boolean(),
  appLock: z.boolean(),
  safetyNoteSeen: z.boolean(),
  /** Null follows the phone's region. */
  countryCode: z.enum(COUNTRY_CODES).nullable(),
  trustedContact: trustedContactSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  locale: 'system',
  theme: 'system',
  voice: true,
  appLock: false,
  safetyNoteSeen: false,
  countryCode: null,
  trustedContact: null,
};
