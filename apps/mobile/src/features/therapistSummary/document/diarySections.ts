import {
  type DiaryEntry,
  formatDate,
  formatDelta,
  type InfluenceAssociation,
  type ReviewSummary,
  type TherapistSummary,
} from '@leeward/core';

import {
  createAnxietyChartData,
  createWeeklyEpisodeChartData,
} from '../../../components/charts/diaryChartData';

import { type DocumentLanguage, renderSection, renderTableSection } from './blocks';
import { renderBarChart, renderLineChart } from './charts';
import { html, type Markup } from './markup';

export function renderChartSections(
  { insights, range }: TherapistSummary,
  language: DocumentLanguage,
): Markup[] {
  const { t, locale } = language;
  const hasEntries = insights.days.length > 0;
  const anxietyData = createAnxietyChartData(insights.days, range, (date) =>
    formatDate(date, 'medium', locale),
  );
  const weeklyData = createWeeklyEpisodeChartData(insights.weeks, (date) =>
    formatDate(date, 'dayAndMonth', locale),
  );

  return [
    renderSection(
      { title: t('document.anxiety'), caption: t('document.anxietyCaption') },
      hasEntries && renderLineChart(anxietyData),
      language,
    ),
    renderSection(
      { title: t('figures.episodesPerWeek'), caption: t('document.weeksCaption') },
      hasEntries && renderBarChart(weeklyData),
      language,
    ),
  ];
}

export function renderReviewSections(reviews: ReviewSummary, language: DocumentLanguage): Markup[] {
  const { t } = language;
  const caption = t('document.reviewCaption', { count: reviews.reviewCount });
  const sections = [
    {
      title: t('document.sensations'),
      caption,
      rows: reviews.sensations.map(({ option, count }) => [t(`diary:review.sensations.${option}`), count]),
    },
    {
      title: t('document.locations'),
      caption,
      rows: reviews.locations.map(({ option, count }) => [t(`diary:review.location.${option}`), count]),
    },
    {
      title: t('document.fears'),
      caption: t('document.fearsCaption'),
      rows: reviews.fears.map(({ option, count, occurredCount }) => [
        t(`diary:review.fear.${option}`),
        t('document.share', { count: occurredCount, total: count }),
      ]),
    },
  ];
  return sections.map((section) => renderTableSection({ ...section, maxRowCount: 10 }, language));
}

/** Lists the strongest associations first, in either direction, so that the row limit omits the weakest. */
export function renderInfluenceSection(
  associations: readonly InfluenceAssociation[],
  language: DocumentLanguage,
): Markup {
  const { t, locale } = language;
  const rows = [...associations]
    .sort((first, second) => Math.abs(second.delta ?? 0) - Math.abs(first.delta ?? 0))
    .map(({ influence, dayCountWith, dayCountWithout, delta }) => [
      influence.label,
      dayCountWith,
      dayCountWithout,
      delta === null ? t('insights:associations.notEnoughData') : formatDelta(delta, locale),
    ]);
  const columnKeys = ['influence', 'daysWith', 'daysWithout', 'difference'] as const;

  return renderTableSection(
    {
      title: t('document.influences'),
      caption: t('document.influencesCaption'),
      columns: columnKeys.map((key) => t(`document.columns.${key}`)),
      rows,
      maxRowCount: 10,
    },
    language,
  );
}

export function renderNotesSection(entries: readonly DiaryEntry[], { t, locale }: DocumentLanguage): Markup {
  const notes = entries.map(({ date, anxietyLevel, episode, note }) => {
    const facts = [formatDate(date, 'medium', locale), t('diary:levelSummary', { level: anxietyLevel })];
    if (episode) facts.push(t('diary:episode'));
    return html`<article>
      <p class="caption">${facts.join(' · ')}</p>
      <pre>${note}</pre>
    </article>`;
  });
  return html`<section>
    <h2>${t('document.notes')}</h2>
    ${notes}
  </section>`;
}
