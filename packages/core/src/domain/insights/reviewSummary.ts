import type { DiaryEntry, ReviewOption } from '../diary';

export interface OptionCount<Option> {
  option: Option;
  count: number;
}

export interface FearEvidence extends OptionCount<ReviewOption<'fear'>> {
  occurredCount: number;
}

/** Each list is sorted by count, highest first. */
export interface ReviewSummary {
  reviewCount: number;
  locations: OptionCount<ReviewOption<'location'>>[];
  durations: OptionCount<ReviewOption<'duration'>>[];
  sensations: OptionCount<ReviewOption<'sensations'>>[];
  copingStrategies: OptionCount<ReviewOption<'copingStrategies'>>[];
  /** Covers only the reviews that say whether the fear occurred. */
  fears: FearEvidence[];
  checkedFearCount: number;
  occurredFearCount: number;
}

function countOptions<Option>(answers: readonly (Option | null)[]): OptionCount<Option>[] {
  const counts = new Map<Option, number>();
  for (const answer of answers) {
    if (answer !== null) counts.set(answer, (counts.get(answer) ?? 0) + 1);
  }
  return [...counts]
    .map(([option, count]) => ({ option, count }))
    .sort((first, second) => second.count - first.count);
}

export function summarizeReviews(entries: readonly DiaryEntry[]): ReviewSummary {
  const reviews = entries.flatMap(({ episode, review }) => (episode && review ? [review] : []));
  const checkedReviews = reviews.filter(({ fear, fearOccurred }) => fear !== null && fearOccurred !== null);
  const confirmedReviews = checkedReviews.filter(({ fearOccurred }) => fearOccurred);

  return {
    reviewCount: reviews.length,
    locations: countOptions(reviews.map(({ location }) => location)),
    durations: countOptions(reviews.map(({ duration }) => duration)),
    sensations: countOptions(reviews.flatMap(({ sensations }) => sensations)),
    copingStrategies: countOptions(reviews.flatMap(({ copingStrategies }) => copingStrategies)),
    fears: countOptions(checkedReviews.map(({ fear }) => fear)).map(({ option, count }) => ({
      option,
      count,
      occurredCount: confirmedReviews.filter(({ fear }) => fear === option).length,
    })),
    checkedFearCount: checkedReviews.length,
    occurredFearCount: confirmedReviews.length,
  };
}
