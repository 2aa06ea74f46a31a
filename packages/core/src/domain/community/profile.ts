import { z } from 'zod/v3';

import { createEnumSchema } from '../../api/enumSchema';
import { roleValues } from '../../api/generated/schema';
import type { ApiSchemas } from '../../api/schemas';

export type Profile = ApiSchemas['Profile'];

export const profileSchema = z.object({
  userId: z.string(),
  email: z.string(),
  displayName: z.string(),
  profileComplete: z.boolean(),
  role: createEnumSchema(roleValues),
  mutedUntil: z.nullable(z.string()),
  hasPassword: z.boolean(),
  createdAt: z.string(),
});

export function isMuteActive(mutedUntil: string | null, nowMs: number): mutedUntil is string {
  return mutedUntil !== null && Date.parse(mutedUntil) > nowMs;
}
