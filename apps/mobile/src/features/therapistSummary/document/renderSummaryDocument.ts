import { formatDate, type TherapistSummary } from '@leeward/core';

import type { DocumentLanguage } from './blocks';
import {
  renderChartSections,
  renderInfluenceSection,
  renderNotesSection,
  renderReviewSections,
} from './diarySections';
import { renderHierarchySection, renderInteroceptiveSection } from './exposureSections';
import { listKeyFigures } from './keyFigures';
import { html } from './markup';
import { DOCUMENT_STYLES } from './styles';

/** Returns the HTML of the PDF. */
export function renderSummaryDocument(summary: TherapistSummary, language: DocumentLanguage): string {
  const { t, locale } = language;
  const { range, insights, annotatedEntries } = summary;
  const period = [range.startDate, range.endDate]
    .map((date) => formatDate(date, 'medium', locale))
    .join(' – ');
  const figures = listKeyFigures(summary, locale).map(
    ({ key, value }) => html`<p><strong>${value}</strong>${t(`figures.${key}`)}</p>`,
  );

  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <title>${t('document.title')}</title>
        ${DOCUMENT_STYLES}
      </head>
      <body>
        <header>
          <h1>${t('document.title')}</h1>
          <strong>${period}</strong>
        </header>
        <p class="caption">${t('document.disclaimer')}</p>
        <div class="figures">${figures}</div>
        ${renderChartSections(summary, language)}
        <div class="columns">${renderReviewSections(insights.reviews, language)}</div>
        ${renderInfluenceSection(insights.associations, language)}
        ${renderHierarchySection(summary.attemptedSteps, language)}
        ${renderInteroceptiveSection(summary.practisedExercises, language)}
        <div class="notes">
          ${annotatedEntries.length > 0 && renderNotesSection(annotatedEntries, language)}
        </div>
      </body>
    </html>`.source;
}
