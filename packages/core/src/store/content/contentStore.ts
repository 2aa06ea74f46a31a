import { createStore } from 'zustand/vanilla';

import { type ContentBundle, contentBundleSchema } from '../../domain/content';
import { type Locale, LOCALES } from '../../domain/locale';
import type { FileLocation } from '../fileStorage';
import type { ReadonlyStore } from '../persistentStore';
import type { StoreDependencies } from '../storeDependencies';
import { createTaskQueue } from '../taskQueue';

import { createMediaCache } from './mediaCache';
import { listOfflineMediaPaths } from './mediaFiles';

interface ContentState {
  bundles: Record<Locale, ContentBundle>;
  /** Local URIs of the downloaded illustrations and talk-down recordings, by media path. */
  mediaUris: Partial<Record<string, string>>;
}

type CacheLoadOutcome = 'complete' | 'incomplete';

export interface ContentStore extends ReadonlyStore<ContentState> {
  /**
   * Replaces bundled content with a newer cached copy. Reads the cache once, and never rejects. After
   * `incomplete`, `bundles` may lack items of a cached bundle that could not be read.
   */
  load: () => Promise<CacheLoadOutcome>;
  /** Fetches a newer version and any missing media. A failure leaves the content as it was. Never rejects. */
  checkForUpdate: (locale: Locale) => Promise<void>;
  /** Returns to the bundled content. The caller deletes the files. */
  reset: () => void;
}

function getCacheLocation(locale: Locale): FileLocation {
  return { directory: 'content', name: `${locale}.json` };
}

/** Returns the validated `candidate` if it is a newer version of `current`, and otherwise null. */
function parseNewerBundle(current: ContentBundle, candidate: unknown): ContentBundle | null {
  const { data } = contentBundleSchema.safeParse(candidate);
  return data?.locale === current.locale && data.version > current.version ? data : null;
}

export function createContentStore(
  dependencies: Pick<StoreDependencies, 'bundledContent' | 'contentApi' | 'files'>,
): ContentStore {
  const { bundledContent, contentApi, files } = dependencies;
  const { setState, ...store } = createStore<ContentState>(() => ({
    bundles: bundledContent.bundles,
    mediaUris: {},
  }));
  const mediaCache = createMediaCache(dependencies, (mediaPath, uri) =>
    setState(({ mediaUris }) => ({ mediaUris: { ...mediaUris, [mediaPath]: uri } })),
  );
  const enqueue = createTaskQueue();
  let initialLoad: Promise<CacheLoadOutcome> | undefined;

  function activateBundle(bundle: ContentBundle): void {
    setState(({ bundles }) => ({ bundles: { ...bundles, [bundle.locale]: bundle } }));
  }

  function listRemoteMediaPaths(): string[] {
    return Object.values(store.getState().bundles)
      .flatMap(listOfflineMediaPaths)
      .filter((mediaPath) => !bundledContent.mediaPaths.includes(mediaPath));
  }

  async function loadCachedBundle(locale: Locale): Promise<void> {
    const text = await files.readText(getCacheLocation(locale));
    if (text === null) return;
    const bundle = parseNewerBundle(store.getState().bundles[locale], JSON.parse(text));
    if (bundle) activateBundle(bundle);
  }

  async function loadCache(): Promise<CacheLoadOutcome> {
    const results = await Promise.allSettled(LOCALES.map(loadCachedBundle));
    await mediaCache.registerStoredFiles(listRemoteMediaPaths());
    // Only at launch can no talk-down be playing an unused file. An unread bundle may still use any file.
    if (results.some(({ status }) => status === 'rejected')) return 'incomplete';
    await mediaCache.deleteFilesExcept(listRemoteMediaPaths());
    return 'complete';
  }

  function load(): Promise<CacheLoadOutcome> {
    initialLoad ??= loadCache().catch(() => 'incomplete');
    return initialLoad;
  }

  async function updateBundle(locale: Locale): Promise<void> {
    const current = store.getState().bundles[locale];
    const reply = await contentApi.getContent(locale, current.version);
    const bundle = parseNewerBundle(current, reply);
    if (!bundle) return;
    // The reply is cached unparsed, so that a later release finds the fields that this one does not know.
    await files.writeText(getCacheLocation(locale), JSON.stringify(reply));
    activateBundle(bundle);
  }

  async function checkForUpdate(locale: Locale): Promise<void> {
    // The reply must be compared with the cached version, not with the bundled one.
    await load();
    await enqueue(() => updateBundle(locale)).catch(() => undefined);
    const { mediaUris } = store.getState();
    await mediaCache.downloadFiles(listRemoteMediaPaths().filter((mediaPath) => !mediaUris[mediaPath]));
  }

  function reset(): void {
    mediaCache.cancelDownloads();
    setState(store.getInitialState());
  }

  return { ...store, load, checkForUpdate, reset };
}
