import { z } from 'zod';

import { timestampSchema } from '../dates';

export const MAX_INFLUENCE_LABEL_LENGTH = 40;

export const influenceSchema = z.object({
  id: z.uuid(),
  label: z.string().min(1).max(MAX_INFLUENCE_LABEL_LENGTH),
  polarity: z.enum(['positive', 'negative']),
  archived: z.boolean(),
  /** 0 for a default influence that the user has not edited. */
  updatedAt: timestampSchema,
});

export type Influence = z.infer<typeof influenceSchema>;
