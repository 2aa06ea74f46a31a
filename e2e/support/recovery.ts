import { readFile } from 'node:fs/promises';

import {
  addDays,
  type DatedRecord,
  type DiaryEntry,
  type ExposureStep,
  groupRecords,
  type Influence,
  REVIEW_OPTIONS,
  serializeStoredValue,
  toIsoMonth,
} from '@leeward/core';
import { buildEntry, buildEvent } from '@leeward/core/src/store/localData/testing/testRecords';
import { buildAttempt, buildTrial } from '@leeward/core/src/testing/recoveryRecords';
import type { Locator } from '@playwright/test';

import { readBundledContent } from './content';
import { TODAY } from './diary';

type StorageValues = Record<string, string>;

function serializeHistory(name: string, records: DatedRecord[]): StorageValues {
  const months = groupRecords(records, ({ date }) => `${name}/${toIsoMonth(date)}`);
  return Object.fromEntries(
    [...months].map(([key, monthRecords]) => [key, serializeStoredValue(monthRecords)]),
  );
}

/** Completes the first `taskCount` tasks, one a day until yesterday. */
export function serializeCompletedTasks(taskCount: number): StorageValues {
  const tasks = readBundledContent('en').dailyTasks.slice(0, taskCount);
  return serializeHistory(
    'points',
    tasks.map(({ id }, index) => buildEvent(index, 'task', id, addDays(TODAY, index - taskCount))),
  );
}

/** Gives each of `steps` three attempts with a falling belief. */
export function serializeAttempts(steps: ExposureStep[]): StorageValues {
  const attempts = steps.flatMap(({ id: stepId }, stepIndex) =>
    [60, 40, 20].map((beliefAfterPercent, index) =>
      buildAttempt(stepIndex * 3 + index, {
        stepId,
        date: addDays(TODAY, index - 3),
        prediction: 'I’ll collapse before I reach the till',
        omittedSafetyHabit: 'Checking my pulse',
        beliefBeforePercent: beliefAfterPercent + 30,
        outcome: {
          result: index === 0 ? 'partly' : 'no',
          observation: 'My legs shook, but they held.',
          beliefAfterPercent,
        },
      }),
    ),
  );
  return serializeHistory('exposureAttempts', attempts);
}

/** Gives each exercise one trial per item of `fearLevels`, on consecutive days. */
export function serializeTrials(fearLevels: number[]): StorageValues {
  const trials = readBundledContent('en').interoceptiveExercises.flatMap(
    ({ id: exerciseId }, exerciseIndex) =>
      fearLevels.map((actualFear, index) =>
        buildTrial(exerciseIndex * fearLevels.length + index, {
          exerciseId,
          actualFear,
          similarity: 3 + exerciseIndex,
          date: addDays(TODAY, index - fearLevels.length),
        }),
      ),
  );
  return serializeHistory('interoceptiveTrials', trials);
}

function buildPastEntry(daysAgo: number, influences: Influence[]): DiaryEntry {
  const episode = daysAgo % 11 === 0 || (daysAgo > 180 && daysAgo % 4 === 0);
  const review = {
    location: REVIEW_OPTIONS.location[daysAgo % REVIEW_OPTIONS.location.length] ?? null,
    duration: null,
    sensations: REVIEW_OPTIONS.sensations.filter((_, index) => daysAgo % (index + 1) === 0),
    fear: REVIEW_OPTIONS.fear[daysAgo % REVIEW_OPTIONS.fear.length] ?? null,
    fearOccurred: false,
    copingStrategies: [],
  };
  return buildEntry(daysAgo, {
    date: addDays(TODAY, -daysAgo),
    anxietyLevel: Math.round(2.5 + daysAgo / 110 + Math.sin(daysAgo / 3)) + (episode ? 3 : 0),
    influenceIds: influences.filter((_, index) => daysAgo % (index + 2) === 0).map(({ id }) => id),
    ...(episode && { episode, review, note: 'On the train home.\nI stayed <b>seated</b> & it passed.' }),
  });
}

/** Returns a year of daily entries with one gap of three weeks. */
export function serializeDiaryYear(influences: Influence[]): StorageValues {
  const loggedDays = [...Array(365).keys()].filter((daysAgo) => daysAgo < 120 || daysAgo > 140);
  return serializeHistory(
    'diary',
    loggedDays.map((daysAgo) => buildPastEntry(daysAgo, influences)),
  );
}

/** In a browser, the shared "PDF" holds the HTML that a phone would print. */
export async function downloadSummaryHtml(createButton: Locator): Promise<string> {
  const [download] = await Promise.all([createButton.page().waitForEvent('download'), createButton.tap()]);
  return readFile(await download.path(), 'utf8');
}
