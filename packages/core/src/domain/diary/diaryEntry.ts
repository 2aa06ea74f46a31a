import { z } from 'zod/v3';

import { isoDateSchema, timestampSchema } from '../dates';

import { episodeReviewSchema } from './episodeReview';

export const MAX_ANXIETY_LEVEL = 10;
export const MAX_NOTE_LENGTH = 1000;

export const anxietyLevelSchema = z.number().int().min(0).max(MAX_ANXIETY_LEVEL);

export const diaryEntrySchema = z.object({
  id: z.string().uuid(),
  date: isoDateSchema,
  anxietyLevel: anxietyLevelSchema,
  influenceIds: z.array(z.string()),
  note: z.string().max(MAX_NOTE_LENGTH),
  episode: z.boolean(),
  /** Ignored, but kept, while `episode` is false. */
  review: z.optional(episodeReviewSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type DiaryEntry = z.infer<typeof diaryEntrySchema>;
