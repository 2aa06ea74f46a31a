import { z } from 'zod/v3';

import { timestampSchema } from './dates';

/** Ids of removed content are kept, so that progress returns when the content does. */
export const progressSchema = z.object({
  readChapters: z.array(z.object({ chapterId: z.string(), readAt: timestampSchema })),
  favouriteMeasureIds: z.array(z.string()),
});

export type Progress = z.infer<typeof progressSchema>;

export const EMPTY_PROGRESS: Progress = { readChapters: [], favouriteMeasureIds: [] };

export function markChapterRead(progress: Progress, chapterId: string, readAt: number): Progress {
  const otherChapters = progress.readChapters.filter((chapter) => chapter.chapterId !== chapterId);
  return { ...progress, readChapters: [...otherChapters, { chapterId, readAt }] };
}

export function toggleFavouriteMeasure(progress: Progress, measureId: string): Progress {
  const ids = progress.favouriteMeasureIds;
  const favouriteMeasureIds = ids.includes(measureId)
    ? ids.filter((id) => id !== measureId)
    : [...ids, measureId];
  return { ...progress, favouriteMeasureIds };
}
