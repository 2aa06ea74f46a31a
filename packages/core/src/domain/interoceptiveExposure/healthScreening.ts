import { z } from 'zod/v3';

import { timestampSchema } from '../dates';

/** Each question is worded so that "yes" is a reason to ask a doctor. */
export const HEALTH_QUESTIONS = [
  'unexamined',
  'heart',
  'lungs',
  'neurological',
  'pregnancy',
  'physical',
  'mentalHealth',
  'acute',
] as const;

export type HealthQuestion = (typeof HEALTH_QUESTIONS)[number];

export type HealthAnswers = Partial<Record<HealthQuestion, 'yes' | 'no'>>;

/** Only the result is stored; the individual answers are not. */
export const healthScreeningSchema = z.object({
  result: z.enum(['cleared', 'askDoctor']),
  includesDailyTasks: z.boolean(),
  /** When the questions were answered. Changing `includesDailyTasks` leaves it as it is. */
  updatedAt: timestampSchema,
});

export type HealthScreening = z.infer<typeof healthScreeningSchema>;

/** One "yes" decides the result. Without one, it is null until every question is answered. */
export function evaluateHealthAnswers(answers: HealthAnswers): HealthScreening['result'] | null {
  if (HEALTH_QUESTIONS.some((question) => answers[question] === 'yes')) return 'askDoctor';
  return HEALTH_QUESTIONS.every((question) => answers[question] === 'no') ? 'cleared' : null;
}

export function hasInteroceptiveOptIn(screening: HealthScreening | null): boolean {
  return screening?.result === 'cleared' && screening.includesDailyTasks;
}

/** The newer screening wins, so that an old backup never overrides a later "yes". */
export function mergeHealthScreenings(
  local: HealthScreening | null,
  incoming: HealthScreening | null,
): HealthScreening | null {
  if (!local || !incoming) return local ?? incoming;
  return local.updatedAt >= incoming.updatedAt ? local : incoming;
}
