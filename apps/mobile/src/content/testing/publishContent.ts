import type { ContentBundle } from '@leeward/core';
import type { InMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';

import { settleAfter } from '../../testing/renderApp';
import { BUNDLED_CONTENT } from '../bundledContent';

export const CONTENT = BUNDLED_CONTENT.bundles.en;

export function getItem<Item extends { id: string }>(items: Item[], itemId: string): Item {
  const item = items.find(({ id }) => id === itemId);
  if (!item) throw new Error(`The bundled content has no item with id "${itemId}".`);
  return item;
}

/** Publishes the bundled content with `changes` as a new version, and reconnects so that the app fetches it. */
export async function publishContent(
  { contentApi, network }: InMemoryServices,
  changes: Partial<ContentBundle>,
) {
  const latest = (await contentApi.getContent('en', 0)) ?? CONTENT;
  contentApi.publishBundle({ ...CONTENT, ...changes, version: latest.version + 1 });
  await settleAfter(() => network.setOnline(false));
  await settleAfter(() => network.setOnline(true));
}
