import { createStore } from 'zustand/vanilla';

import { type ContentBundle, contentBundleSchema } from '../../domain/content';
import { type Locale, LOCALES } from '../../domain/locale';
import type { FileLocation } from '../fileStorage';
import type { ReadonlyStore } from '../persistentStore';
import type { StoreDependencies } from '../storeDependencies';
import { createTaskQueue } from '../taskQueue';

import { getMediaFileName, listOfflineMediaPaths } from './mediaFiles';

interface ContentState {
  bundles: Record<Locale, ContentBundle>;
  /** Local URIs of the downloaded illustrations and talk-down recordings, by media path. */
  mediaUris: Partial<Record<string, string>>;
}

export interface ContentStore extends ReadonlyStore<ContentState> {
  /** Replaces bundled content with a newer cached copy. Never rejects. */
  load: () => Promise<void>;
  /** Fetches a newer version and any missing media. A failure leaves the content as it was. Never rejects. */
  checkForUpdate: (locale: Locale) => Promise<void>;
  /** Returns to the bundled content. The caller deletes the files. */
  reset: () => void;
}

function getCacheLocation(locale: Locale): FileLocation {
  return { directory: 'content', name: `${locale}.json` };
}

function getMediaLocation(mediaPath: string): FileLocation {
  return { directory: 'content', name: getMediaFileName(mediaPath) };
}

export function createContentStore({
  bundledContent,
  contentApi,
  files,
}: Pick<StoreDependencies, 'bundledContent' | 'contentApi' | 'files'>): ContentStore {
  const { setState, ...store } = createStore<ContentState>(() => ({
    bundles: bundledContent.bundles,
    mediaUris: {},
  }));
  const enqueue = createTaskQueue();

  /** Returns the validated `candidate` if it is a newer version for `locale`, and otherwise null. */
  function parseNewerBundle(locale: Locale, candidate: unknown): ContentBundle | null {
    const { data } = contentBundleSchema.safeParse(candidate);
    return data?.locale === locale && data.version > store.getState().bundles[locale].version ? data : null;
  }

  function activateBundle(bundle: ContentBundle): void {
    setState(({ bundles }) => ({ bundles: { ...bundles, [bundle.locale]: bundle } }));
  }

  function listRemoteMediaPaths(): string[] {
    const mediaPaths = Object.values(store.getState().bundles).flatMap(listOfflineMediaPaths);
    return [...new Set(mediaPaths)].filter((mediaPath) => !bundledContent.mediaPaths.includes(mediaPath));
  }

  function registerMedia(mediaPath: string): void {
    const uri = files.getUri(getMediaLocation(mediaPath));
    setState(({ mediaUris }) => ({ mediaUris: { ...mediaUris, [mediaPath]: uri } }));
  }

  async function loadCachedBundle(locale: Locale): Promise<void> {
    const text = await files.readText(getCacheLocation(locale));
    const bundle = text === null ? null : parseNewerBundle(locale, JSON.parse(text));
    if (bundle) activateBundle(bundle);
  }

  /** Unused media is deleted only at launch, because a running talk-down may still play it. */
  async function loadMediaFiles(): Promise<void> {
    const unusedNames = new Set(await files.listFileNames('content'));
    for (const locale of LOCALES) unusedNames.delete(getCacheLocation(locale).name);
    for (const mediaPath of listRemoteMediaPaths()) {
      if (unusedNames.delete(getMediaFileName(mediaPath))) registerMedia(mediaPath);
    }
    for (const name of unusedNames) await files.deleteFile({ directory: 'content', name });
  }

  async function loadCache(): Promise<void> {
    await Promise.allSettled(LOCALES.map(loadCachedBundle));
    await loadMediaFiles();
  }

  async function downloadMedia(mediaPath: string): Promise<void> {
    await files.downloadFile(contentApi.getMediaUrl(mediaPath), getMediaLocation(mediaPath));
    registerMedia(mediaPath);
  }

  async function updateContent(locale: Locale): Promise<void> {
    const reply = await contentApi.getContent(locale, store.getState().bundles[locale].version);
    const bundle = parseNewerBundle(locale, reply);
    if (bundle) {
      await files.writeText(getCacheLocation(locale), JSON.stringify(reply));
      activateBundle(bundle);
    }
    const missingPaths = listRemoteMediaPaths().filter((mediaPath) => !store.getState().mediaUris[mediaPath]);
    await Promise.allSettled(missingPaths.map(downloadMedia));
  }

  return {
    ...store,
    load: () => enqueue(loadCache).catch(() => undefined),
    checkForUpdate: (locale) => enqueue(() => updateContent(locale)).catch(() => undefined),
    reset: () => setState(store.getInitialState()),
  };
}
