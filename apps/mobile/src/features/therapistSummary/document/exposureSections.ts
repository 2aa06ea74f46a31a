import {
  countPredictionResults,
  listBeliefPercents,
  type StepProgress,
  type TherapistSummary,
} from '@leeward/core';

import { type DocumentLanguage, renderTableSection } from './blocks';
import type { Markup } from './markup';

/** Formats the first and the last of `values` as "first → last", and a single value as itself. */
function formatChange(values: readonly (string | number)[]): string {
  return values.filter((_, index) => index === 0 || index === values.length - 1).join(' → ');
}

export function renderHierarchySection(steps: readonly StepProgress[], language: DocumentLanguage): Markup {
  const { t } = language;
  const rows = [...steps]
    .sort((first, second) => second.finishedAttempts.length - first.finishedAttempts.length)
    .map(({ step, finishedAttempts }) => {
      const { yes: occurred, partly } = countPredictionResults(finishedAttempts);
      return [
        `${step.situation} (${step.difficulty})`,
        finishedAttempts.length,
        partly === 0 ? occurred : t('document.partlyOccurred', { occurred, partly }),
        formatChange(
          listBeliefPercents(finishedAttempts).map((percent) => t('exposureHierarchy:percent', { percent })),
        ),
      ];
    });
  const columnKeys = ['situation', 'attempts', 'occurred', 'belief'] as const;

  return renderTableSection(
    {
      title: t('document.exposure'),
      caption: t('document.exposureCaption'),
      columns: columnKeys.map((key) => t(`document.columns.${key}`)),
      rows,
      maxRowCount: 8,
    },
    language,
  );
}

export function renderInteroceptiveSection(
  exercises: TherapistSummary['practisedExercises'],
  language: DocumentLanguage,
): Markup {
  const { t } = language;
  const rows = exercises.map(({ title, trials }) => [
    title,
    trials.length,
    trials.at(-1)?.similarity ?? '',
    formatChange(trials.map(({ actualFear }) => actualFear)),
  ]);
  const columnKeys = ['exercise', 'trials', 'similarity', 'fear'] as const;

  return renderTableSection(
    {
      title: t('document.interoceptive'),
      caption: t('document.interoceptiveCaption'),
      columns: columnKeys.map((key) => t(`document.columns.${key}`)),
      rows,
      maxRowCount: 6,
    },
    language,
  );
}
