import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type ContentBundle, contentBundleSchema, type Locale } from '@leeward/core';
import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/support/backend';

/** One frame of MPEG-1 Layer III at 32 kbit/s and 48 kHz in mono: a header and no audio data. */
const SILENT_MP3_FRAME = Buffer.concat([Buffer.from([0xff, 0xfb, 0x14, 0xc0])], 96);
const MP3_FRAME_DURATION_S = 0.024;

export function readBundledContent(locale: Locale): ContentBundle {
  const bundlePath = path.join(ROOT_DIRECTORY, 'apps/mobile/src/content/generated', `${locale}.json`);
  return contentBundleSchema.parse(JSON.parse(readFileSync(bundlePath, 'utf8')));
}

/** Answers the app's update checks with the bundled content and `changes`, as a newer version. */
export async function serveContentUpdate(
  page: Page,
  locale: Locale,
  changes: Partial<ContentBundle>,
): Promise<void> {
  const content = readBundledContent(locale);
  const json = { ...content, ...changes, version: content.version + 1 };
  await page.route('**/content?*', (route) => route.fulfill({ json }));
}

export function getItemTitle(items: { id: string; title: string }[], itemId: string): string {
  const item = items.find(({ id }) => id === itemId);
  if (!item) throw new Error(`The bundled content has no item with id "${itemId}".`);
  return item.title;
}

export function createSilentMp3(durationS: number): Buffer {
  const frameCount = Math.round(durationS / MP3_FRAME_DURATION_S);
  return Buffer.alloc(frameCount * SILENT_MP3_FRAME.length, SILENT_MP3_FRAME);
}
