import { z } from 'zod/v3';

import { timestampSchema } from '../dates';
import { anxietyLevelSchema } from '../diary';
import { removeRecord, upsertRecord } from '../records';
import { isSameLabel, normalizeLabel } from '../text';

export const MAX_SITUATION_LENGTH = 80;
export const MAX_EXPOSURE_STEP_COUNT = 40;

export const exposureStepSchema = z.object({
  id: z.string().uuid(),
  situation: z.string().min(1).max(MAX_SITUATION_LENGTH),
  /** The anxiety level that the user expects in the situation. */
  difficulty: anxietyLevelSchema,
  /** The sort key. It can repeat or have gaps after a restore or a deletion. */
  position: z.number().int().min(0),
  isCompleted: z.boolean(),
  updatedAt: timestampSchema,
});

export type ExposureStep = z.infer<typeof exposureStepSchema>;

export type ExposureStepInput = Pick<ExposureStep, 'id' | 'situation' | 'difficulty'>;

export function sortExposureSteps(steps: readonly ExposureStep[]): ExposureStep[] {
  return [...steps].sort(
    (first, second) => first.position - second.position || first.difficulty - second.difficulty,
  );
}

/** Inserts `step` at `index` of the sorted `otherSteps`, and renumbers the steps whose index changed. */
function insertStep(
  otherSteps: readonly ExposureStep[],
  step: ExposureStep,
  index: number,
  now: number,
): ExposureStep[] {
  return [...otherSteps.slice(0, index), step, ...otherSteps.slice(index)].map((current, position) =>
    current.position === position ? current : { ...current, position, updatedAt: now },
  );
}

export function validateSituation(
  situation: string,
  otherSteps: readonly ExposureStep[],
): 'required' | 'duplicate' | null {
  if (normalizeLabel(situation) === '') return 'required';
  return otherSteps.some((step) => isSameLabel(step.situation, situation)) ? 'duplicate' : null;
}

/** Adds or edits a step. A new or re-rated step goes before the first harder one; a renamed step stays in place. */
export function upsertExposureStep(
  steps: readonly ExposureStep[],
  input: ExposureStepInput,
  now: number,
): ExposureStep[] {
  const previousVersion = steps.find(({ id }) => id === input.id);
  const step = {
    ...(previousVersion ?? { position: 0, isCompleted: false }),
    ...input,
    situation: normalizeLabel(input.situation),
    updatedAt: now,
  };
  if (previousVersion?.difficulty === step.difficulty) return upsertRecord(steps, step);

  const otherSteps = sortExposureSteps(removeRecord(steps, step.id));
  const harderIndex = otherSteps.findIndex(({ difficulty }) => difficulty > step.difficulty);
  return insertStep(otherSteps, step, harderIndex === -1 ? otherSteps.length : harderIndex, now);
}

export function moveExposureStep(
  steps: readonly ExposureStep[],
  step: ExposureStep,
  targetIndex: number,
  now: number,
): ExposureStep[] {
  return insertStep(sortExposureSteps(removeRecord(steps, step.id)), step, targetIndex, now);
}
