import path from 'node:path';

import {
  MAX_INFLUENCE_LABEL_LENGTH,
  MAX_SITUATION_LENGTH,
  resolveInfluences,
  serializeStoredValue,
} from '@leeward/core';
import { buildInfluence } from '@leeward/core/src/store/localData/testing/testRecords';
import { buildStep } from '@leeward/core/src/testing/recoveryRecords';

import { ROOT_DIRECTORY } from '../../scripts/support/backend';
import { test as diaryTest, TODAY } from '../support/diary';
import { expect } from '../support/fixtures';
import {
  downloadSummaryHtml,
  serializeAttempts,
  serializeDiaryYear,
  serializeTrials,
} from '../support/recovery';

type PrintSummary = (
  storage: Record<string, string>,
  options?: { includesNotes: boolean },
) => Promise<{ pageCount: number; text: string }>;

const test = diaryTest.extend<{ printSummary: PrintSummary }>({
  printSummary: ({ page, context, openApp, tapControl, appLocale, t }, use, testInfo) =>
    use(async (storage, options) => {
      await page.clock.setSystemTime(`${TODAY}T12:00:00Z`);
      await openApp({ storage });
      await tapControl(t('tabs.practice'), 'tab');
      await tapControl(t('program:section'), 'tab');
      await tapControl(t('therapistSummary:title'));
      await tapControl(t('diary:dateRange.year'), 'radio');
      if (options?.includesNotes) await tapControl(t('therapistSummary:includeNotes'), 'switch');
      const html = await downloadSummaryHtml(
        page.getByRole('button', { name: t('therapistSummary:create') }),
      );

      const documentPage = await context.newPage();
      await documentPage.setContent(html);
      const pdf = await documentPage.pdf({
        path: path.join(ROOT_DIRECTORY, 'screenshots', `summary-${appLocale}`, `${testInfo.title}.pdf`),
        preferCSSPageSize: true,
      });
      const pageObjects = pdf.toString('latin1').match(/\/Type \/Page\b/g) ?? [];
      return { pageCount: pageObjects.length, text: await documentPage.locator('body').innerText() };
    }),
});

for (const locale of ['en-GB', 'de-DE']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('no data prints on one page', async ({ printSummary, t }) => {
      expect(await printSummary({})).toEqual({
        pageCount: 1,
        text: expect.stringContaining(t('therapistSummary:document.empty')),
      });
    });

    test('a year prints on two pages', async ({ printSummary, appLocale, t }) => {
      const steps = (['walk', 'queue', 'bus', 'cinema'] as const).map((key, index) =>
        buildStep(index, { situation: t(`exposureHierarchy:situations.${key}`), difficulty: 4 + index }),
      );
      const { pageCount } = await printSummary({
        exposureSteps: serializeStoredValue(steps),
        ...serializeDiaryYear(resolveInfluences(null, appLocale)),
        ...serializeAttempts(steps),
        ...serializeTrials([7, 5, 3]),
      });
      expect(pageCount).toBe(2);
    });

    test('the longest labels in full tables print on two pages', async ({ printSummary }) => {
      const indexes = [...Array(40).keys()];
      const steps = indexes.map((index) => buildStep(index, { situation: 'W'.repeat(MAX_SITUATION_LENGTH) }));
      const influences = indexes.map((index) =>
        buildInfluence(index, 'W'.repeat(MAX_INFLUENCE_LABEL_LENGTH)),
      );
      const { pageCount } = await printSummary({
        exposureSteps: serializeStoredValue(steps),
        influences: serializeStoredValue(influences),
        ...serializeDiaryYear(influences),
        ...serializeAttempts(steps),
        ...serializeTrials([7, 5, 3]),
      });
      expect(pageCount).toBe(2);
    });
  });
}

test('chosen notes print as typed, with their markup as text', async ({ printSummary }) => {
  const { text } = await printSummary(serializeDiaryYear([]), { includesNotes: true });
  expect(text).toContain('On the train home.\nI stayed <b>seated</b> & it passed.');
});
