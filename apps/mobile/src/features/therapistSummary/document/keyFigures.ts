import { formatNumber, type Locale, type TherapistSummary } from '@leeward/core';

interface KeyFigure {
  key: 'loggedDays' | 'meanLevel' | 'episodes' | 'episodesPerWeek' | 'attempts';
  value: string;
}

export function listKeyFigures(
  { insights, episodesPerWeek, attemptCount }: TherapistSummary,
  locale: Locale,
): KeyFigure[] {
  const formatMean = (mean: number | null): string => (mean === null ? '–' : formatNumber(mean, locale, 1));
  // Without a logged day the number of attacks is unknown, which a reader must not mistake for zero.
  const episodeCountText = insights.days.length === 0 ? '–' : formatNumber(insights.episodeCount, locale);
  return [
    { key: 'loggedDays', value: formatNumber(insights.days.length, locale) },
    { key: 'meanLevel', value: formatMean(insights.meanLevel) },
    { key: 'episodes', value: episodeCountText },
    { key: 'episodesPerWeek', value: formatMean(episodesPerWeek) },
    { key: 'attempts', value: formatNumber(attemptCount, locale) },
  ];
}
