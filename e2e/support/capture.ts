import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/support/backend';

import { areAssetsLoaded, getInlineStyles } from './pageScripts';

const POLL_INTERVAL_MS = 200;
const MAXIMUM_POLL_COUNT = 8;

/** Gives up after `MAXIMUM_POLL_COUNT`, because the breathing circle and skeletons never stop moving. */
async function waitForTransitions(page: Page): Promise<void> {
  let previousStyles: string | undefined;
  for (let pollCount = 0; pollCount < MAXIMUM_POLL_COUNT; pollCount += 1) {
    const styles = await page.evaluate(getInlineStyles);
    if (styles === previousStyles) return;
    previousStyles = styles;
    await sleep(POLL_INTERVAL_MS);
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the extra page that axe opens to merge the results of frames; the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = '' }) => `${id}: ${html}\n${failureSummary}`),
    );
}

export async function captureScreen(page: Page, projectName: string, name: string): Promise<void> {
  await waitForTransitions(page);
  await expect.poll(() => page.evaluate(areAssetsLoaded), `fonts and images of ${name} load`).toBe(true);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'screenshots', projectName, `${name}.png`),
    animations: 'disabled',
  });
  expect.soft(await findSeriousViolations(page), `accessibility violations of ${name}`).toEqual([]);
}
