import { z } from 'zod/v3';

import { timestampSchema } from '../dates';
import { isSameLabel, normalizeLabel } from '../text';

export const MAX_INFLUENCE_LABEL_LENGTH = 40;
export const POLARITIES = ['positive', 'negative'] as const;

/** Separates labels in the CSV export, so no label may contain it. */
export const INFLUENCE_SEPARATOR = ';';

export const influenceSchema = z.object({
  id: z.string().uuid(),
  label: z.string().min(1).max(MAX_INFLUENCE_LABEL_LENGTH),
  polarity: z.enum(POLARITIES),
  archived: z.boolean(),
  /** 0 for a default influence that the user has not edited. */
  updatedAt: timestampSchema,
});

export type Influence = z.infer<typeof influenceSchema>;

export type Polarity = Influence['polarity'];

export type InfluenceLabelError = 'required' | 'tooLong' | 'separator' | 'duplicate' | 'archivedDuplicate';

export function validateInfluenceLabel(
  text: string,
  otherInfluences: readonly Influence[],
): InfluenceLabelError | null {
  const label = normalizeLabel(text);
  if (label === '') return 'required';
  if (label.length > MAX_INFLUENCE_LABEL_LENGTH) return 'tooLong';
  if (label.includes(INFLUENCE_SEPARATOR)) return 'separator';

  const duplicate = otherInfluences.find((influence) => isSameLabel(influence.label, label));
  if (!duplicate) return null;
  return duplicate.archived ? 'archivedDuplicate' : 'duplicate';
}
