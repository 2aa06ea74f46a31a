import { MAX_EXPOSURE_STEP_COUNT, serializeStoredValue } from '@leeward/core';
import { buildStep, CLEARED_SCREENING } from '@leeward/core/src/testing/recoveryRecords';

import { getItemTitle, readBundledContent } from '../support/content';
import { test, TODAY } from '../support/diary';
import { expect } from '../support/fixtures';
import {
  serializeAttempts,
  serializeCompletedTasks,
  serializeDiaryYear,
  serializeTrials,
} from '../support/recovery';
import { getButton, serializeSettings } from '../support/settings';
import { tapSlider } from '../support/slider';
import { emulateStorageState } from '../support/storageState';

const settings = serializeSettings({});

test.beforeEach(({ page }) => page.clock.setSystemTime(`${TODAY}T18:20:00Z`));

test('programme', async ({ page, openApp, tapControl, t, capture }) => {
  await openApp({ storage: { settings, ...serializeCompletedTasks(10) } });
  await capture('program-home');
  await tapControl(new RegExp(`^${t('program:title')}`));
  await capture('program');
  await tapControl(t('back'));
  await tapControl(t('tabs.practice'), 'tab');
  await tapControl(t('program:section'), 'tab');
  await expect(getButton(page, t('exposureHierarchy:title'))).toBeVisible();
  await capture('program-section');
});

test('finished programme and summary', async ({ page, openApp, tapControl, t, capture }) => {
  await openApp({ storage: { settings, ...serializeCompletedTasks(45), ...serializeDiaryYear([]) } });
  await tapControl(new RegExp(`^${t('program:title')}`));
  await capture('program-finished');
  await tapControl(t('program:professionalHelp.action'));
  await capture('therapist-summary');

  // The browser's file stand-in needs an object URL for each file that it writes.
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Injected write failure.');
    };
  });
  await tapControl(t('therapistSummary:create'));
  await page.getByText(t('therapistSummary:failed')).waitFor();
  await capture('therapist-summary-failed');
});

test('first ladder step', async ({ page, openApp, tapControl, t, capture }) => {
  await openApp({ storage: { settings, ...serializeCompletedTasks(25) } });
  await page.getByText(t('program:todayTask', { points: 15 })).tap();
  await capture('ladder-empty');
  await tapControl(t('exposureHierarchy:ladder.add'));
  await capture('ladder-editor');
  await tapControl(t('exposureHierarchy:situations.queue'));
  await tapControl(t('save'));
  await capture('ladder-editor-invalid');
  await tapSlider(page.getByRole('slider'), 0.5);
  await tapControl(t('save'));
  await getButton(page, t('exposureHierarchy:situations.queue')).tap();
  await capture('ladder-step-empty');
  await tapControl(t('exposureHierarchy:editor.editTitle'));
  await tapControl(t('exposureHierarchy:editor.delete'));
  await capture('ladder-delete');
  await tapControl(t('delete'));
  await expect(page.getByText(t('exposureHierarchy:ladder.emptyTitle'))).toBeVisible();
  await tapControl(t('back'));
  await capture('program-home-done');
});

test('ladder attempt', async ({ page, openApp, tapControl, t, capture }) => {
  const steps = (['walk', 'queue', 'bus', 'cinema', 'train'] as const).map((key, index) =>
    buildStep(index, {
      situation: t(`exposureHierarchy:situations.${key}`),
      difficulty: 2 + index * 2,
      isCompleted: index === 0,
    }),
  );
  await openApp({
    storage: { exposureSteps: serializeStoredValue(steps), ...serializeAttempts(steps.slice(0, 2)) },
  });
  await tapControl(t('tabs.practice'), 'tab');
  await tapControl(t('program:section'), 'tab');
  await getButton(page, t('exposureHierarchy:title')).tap();
  await capture('ladder');
  await tapControl(t('exposureHierarchy:ladder.reorder'));
  await capture('ladder-reorder');
  await tapControl(t('close'));
  await getButton(page, t('exposureHierarchy:situations.queue')).tap();
  await capture('ladder-step');
  await getButton(page, t('exposureHierarchy:step.deleteAttempt', { number: 3 })).evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
  await capture('ladder-attempts');
  await tapControl(t('exposureHierarchy:step.plan'));
  await tapSlider(page.getByRole('slider'), 0.4);
  await capture('ladder-plan');
  await tapControl(t('exposureHierarchy:plan.start'));
  await capture('ladder-active');
  await tapControl(t('exposureHierarchy:active.discard'));
  await capture('ladder-discard');
  await tapControl(t('close'));
  await tapControl(t('exposureHierarchy:active.finish'));
  await tapControl(t('exposureHierarchy:outcome.answers.no'), 'radio');
  await capture('ladder-outcome');
});

test('a full and completed ladder', async ({ page, openApp, tapControl, t, capture }) => {
  const steps = Array.from({ length: MAX_EXPOSURE_STEP_COUNT }, (_, index) =>
    buildStep(index, { isCompleted: true }),
  );
  await openApp({ storage: { exposureSteps: serializeStoredValue(steps) } });
  await tapControl(t('tabs.practice'), 'tab');
  await tapControl(t('program:section'), 'tab');
  await getButton(page, t('exposureHierarchy:title')).tap();
  await capture('ladder-completed');
});

test('health checklist', async ({ page, openApp, tapControl, t, capture }) => {
  await openApp();
  await tapControl(t('tabs.practice'), 'tab');
  await tapControl(t('program:section'), 'tab');
  await tapControl(t('interoceptiveExposure:title'));
  await capture('sensations-checklist');
  await page
    .getByRole('radio', { name: t('interoceptiveExposure:checklist.answers.yes') })
    .first()
    .tap();
  await tapControl(t('interoceptiveExposure:checklist.submit'));
  await capture('sensations-ask-doctor');
});

test('sensation practice', async ({ page, openApp, tapControl, t, appLocale, capture }) => {
  await openApp({
    storage: { healthScreening: serializeStoredValue(CLEARED_SCREENING), ...serializeTrials([3, 4, 6]) },
  });
  await tapControl(t('tabs.practice'), 'tab');
  await tapControl(t('program:section'), 'tab');
  await tapControl(t('interoceptiveExposure:title'));
  await capture('sensations');
  await page
    .getByText(getItemTitle(readBundledContent(appLocale).interoceptiveExercises, 'head-turning'))
    .tap();
  await capture('sensations-preparation');
  await tapSlider(page.getByRole('slider'), 0.6);
  await tapControl(t('interoceptiveExposure:preparation.start', { count: 30 }));
  await capture('sensations-session');
  await tapControl(t('stop'));
  await capture('sensations-rating');
  await tapSlider(page.getByRole('slider').first(), 0.4);
  await tapControl(t('save'));
  await expect(page.getByText(t('interoceptiveExposure:ratingRequired'))).toBeInViewport();
  await capture('sensations-rating-invalid');
  await tapSlider(page.getByRole('slider').last(), 0.4);
  await tapControl(t('save'));
  await capture('sensations-summary');
});

test.describe('a narrow phone with large text', () => {
  test.use({ viewport: { width: 320, height: 568 }, fontScale: 2 });

  test('practice sections', async ({ openApp, tapControl, t, capture }) => {
    await openApp();
    await tapControl(t('tabs.practice'), 'tab');
    await tapControl(t('program:section'), 'tab');
    await capture('program-section-narrow');
  });
});

for (const state of ['loading', 'unreadable'] as const) {
  test(`recovery data that is ${state}`, async ({ page, openApp, tapControl, t, capture }) => {
    await emulateStorageState(page, state, ['taskSchedule', 'exposureSteps', 'healthScreening']);
    await openApp();
    await tapControl(t('tabs.practice'), 'tab');
    await tapControl(t('program:section'), 'tab');
    await capture(`program-section-${state}`);

    const titlesByScreenName = {
      ladder: t('exposureHierarchy:title'),
      sensations: t('interoceptiveExposure:title'),
      'therapist-summary': t('therapistSummary:title'),
    };
    for (const [screenName, title] of Object.entries(titlesByScreenName)) {
      await tapControl(title);
      await capture(`${screenName}-${state}`);
      await tapControl(t('back'));
    }
  });
}
