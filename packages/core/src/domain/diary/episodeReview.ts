import { z } from 'zod/v3';

/** The ids are stored, so an option may be added but never renamed or removed. */
export const REVIEW_OPTIONS = {
  location: ['home', 'bed', 'work', 'shop', 'publicTransport', 'car', 'crowd', 'outdoors', 'other'],
  duration: ['under5Minutes', 'under15Minutes', 'under30Minutes', 'over30Minutes'],
  sensations: [
    'racingHeart',
    'breathlessness',
    'chestTightness',
    'dizziness',
    'trembling',
    'sweating',
    'nausea',
    'tingling',
    'heatOrChills',
    'unreality',
  ],
  fear: ['heartAttack', 'suffocating', 'fainting', 'losingControl', 'embarrassment', 'neverEnding', 'other'],
  copingStrategies: [
    'waiting',
    'staying',
    'breathing',
    'talkDown',
    'grounding',
    'moving',
    'company',
    'other',
  ],
} as const;

/** Every question may be left unanswered. */
export const episodeReviewSchema = z.object({
  location: z.nullable(z.enum(REVIEW_OPTIONS.location)),
  duration: z.nullable(z.enum(REVIEW_OPTIONS.duration)),
  sensations: z.array(z.enum(REVIEW_OPTIONS.sensations)),
  fear: z.nullable(z.enum(REVIEW_OPTIONS.fear)),
  fearOccurred: z.nullable(z.boolean()),
  copingStrategies: z.array(z.enum(REVIEW_OPTIONS.copingStrategies)),
});

export type EpisodeReview = z.infer<typeof episodeReviewSchema>;

export type ReviewQuestion = keyof typeof REVIEW_OPTIONS;

export type ReviewOption<Question extends ReviewQuestion> = (typeof REVIEW_OPTIONS)[Question][number];

export const EMPTY_EPISODE_REVIEW: EpisodeReview = {
  location: null,
  duration: null,
  sensations: [],
  fear: null,
  fearOccurred: null,
  copingStrategies: [],
};

export function hasReviewAnswers(review: EpisodeReview): boolean {
  return Object.values(review)
    .flat()
    .some((answer) => answer !== null);
}

const MEDICAL_FEARS: readonly EpisodeReview['fear'][] = ['heartAttack', 'suffocating', 'fainting'];

/** True when the user reports that a feared physical emergency took place. */
export function needsMedicalAdvice({ fear, fearOccurred }: EpisodeReview): boolean {
  return fearOccurred === true && MEDICAL_FEARS.includes(fear);
}
