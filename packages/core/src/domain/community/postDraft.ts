import { z } from 'zod/v3';

export const postDraftSchema = z.object({
  /** Kept until the post succeeds, so that a retry after a lost reply does not post twice. */
  idempotencyKey: z.string(),
  body: z.string(),
  /** Only a thread has a title and a category. */
  title: z.string(),
  categoryId: z.nullable(z.string()),
});

export type PostDraft = z.infer<typeof postDraftSchema>;

export type PostContent = Omit<PostDraft, 'idempotencyKey'>;

export const EMPTY_POST_CONTENT: PostContent = { body: '', title: '', categoryId: null };

/** Returns the part of `currentBody` that was typed while `sentBody` was being sent. */
export function getUnsentText(currentBody: string, sentBody: string): string {
  return currentBody.startsWith(sentBody) ? currentBody.slice(sentBody.length).trimStart() : currentBody;
}
