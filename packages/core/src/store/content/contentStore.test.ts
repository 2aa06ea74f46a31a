import { createApiConnection } from '@leeward/dev/stand-ins/api/connection';
import { createInMemoryContentApi } from '@leeward/dev/stand-ins/api/contentApi';
import { createInMemoryFiles } from '@leeward/dev/stand-ins/files';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import type { ContentBundle } from '../../domain/content';
import { buildBundle, buildChapter, buildScript } from '../../domain/content/testing/samples';

import { type ContentStore, createContentStore } from './contentStore';

const CACHE_KEY = 'content/en.json';
const SHIPPED_IMAGE = 'media/shipped.webp';
const UPDATE = buildBundle({
  version: 20,
  chapters: [buildChapter({ imageUrls: [SHIPPED_IMAGE, 'media/new.webp'] })],
  talkDownScripts: [buildScript('media/step.mp3')],
});
const UPDATE_MEDIA_URIS = {
  'media/new.webp': 'file:///content/media_new.webp',
  'media/step.mp3': 'file:///content/media_step.mp3',
};

let files = createInMemoryFiles();
let connection = createApiConnection();
let contentApi = createInMemoryContentApi(connection);

beforeEach(() => {
  vi.useFakeTimers();
  files = createInMemoryFiles();
  connection = createApiConnection();
  contentApi = createInMemoryContentApi(connection);
  contentApi.publishBundle(UPDATE);
});

function createStore(bundledVersion = 10) {
  const bundles = { en: buildBundle({ version: bundledVersion }), de: buildBundle({ locale: 'de' }) };
  return createContentStore({ files, contentApi, bundledContent: { bundles, mediaPaths: [SHIPPED_IMAGE] } });
}

async function loadStore(bundledVersion?: number) {
  const store = createStore(bundledVersion);
  await store.load();
  return store;
}

async function updateStore(store = createStore()) {
  await Promise.all([store.checkForUpdate('en'), vi.runAllTimersAsync()]);
  return store;
}

function getVersion(store: ContentStore) {
  return store.getState().bundles.en.version;
}

describe('replies', () => {
  test('a newer version replaces the content of its language only', async () => {
    const store = await updateStore();

    expect(store.getState().bundles).toEqual({ en: UPDATE, de: buildBundle({ locale: 'de' }) });
  });

  test.each([
    ['an older version', buildBundle({ version: 15 })],
    ['the same version', buildBundle({ version: 20 })],
    ['another language', buildBundle({ version: 30, locale: 'de' })],
    ['no talk-down', buildBundle({ version: 30, talkDownScripts: [] })],
    ['missing fields', { locale: 'en', version: 30 }],
  ])('a reply with %s changes nothing', async (_, reply) => {
    const store = await updateStore();
    vi.spyOn(contentApi, 'getContent').mockResolvedValue(reply as ContentBundle);

    await updateStore(store);

    expect(store.getState().bundles.en).toEqual(UPDATE);
    expect(files.values.get(CACHE_KEY)).toBe(JSON.stringify(UPDATE));
  });

  test.each(['offline', 'refusing'] as const)('a server that is %s changes nothing', async (mode) => {
    connection.setMode(mode);

    expect(getVersion(await updateStore())).toBe(10);
  });

  test('an icon that this release does not know is replaced', async () => {
    contentApi.publishBundle({ ...UPDATE, chapters: [buildChapter({ icon: 'rocket' as 'waves' })] });

    const store = await updateStore();

    expect(store.getState().bundles.en).toMatchObject({ version: 20, chapters: [{ icon: 'waves' }] });
  });

  test('a version that cannot be cached is not activated', async () => {
    files.failWrites(() => true);

    expect(getVersion(await updateStore())).toBe(10);
  });
});

describe('cache', () => {
  test('the next launch has the update and its media without a request', async () => {
    await updateStore();

    const store = await loadStore();

    expect(store.getState()).toMatchObject({ bundles: { en: UPDATE }, mediaUris: UPDATE_MEDIA_URIS });
  });

  test('a newer bundled version beats an older cache', async () => {
    await updateStore();

    expect(getVersion(await loadStore(30))).toBe(30);
  });

  test.each(['{"locale":', '{"version": 99}', ''])(
    'the damaged cache %j yields bundled content',
    async (text) => {
      files.values.set(CACHE_KEY, text);

      expect(getVersion(await loadStore())).toBe(10);
    },
  );

  test('a check that starts before the cache is loaded sends the cached version', async () => {
    files.values.set(CACHE_KEY, JSON.stringify(UPDATE));

    await updateStore();

    expect(contentApi.contentRequests).toEqual([{ locale: 'en', sinceVersion: 20 }]);
  });

  test('a pending request does not delay the cached content', async () => {
    files.values.set(CACHE_KEY, JSON.stringify(UPDATE));
    vi.spyOn(contentApi, 'getContent').mockReturnValue(new Promise(() => undefined));
    const store = createStore();

    void store.checkForUpdate('en');
    await store.load();

    expect(getVersion(store)).toBe(20);
  });
});

describe('media', () => {
  test('downloads each file that is not bundled once, also when checks overlap', async () => {
    const store = createStore();

    void store.checkForUpdate('en');
    await updateStore(store);
    await updateStore(store);

    expect(files.downloadedUrls).toEqual(['media/step.mp3', 'media/new.webp'].map(contentApi.getMediaUrl));
  });

  test.each(['fail', 'hang'] as const)('the next check repeats downloads that %s', async (behaviour) => {
    files.setDownloadBehaviour(behaviour);
    const store = await updateStore();
    expect(store.getState().mediaUris).toEqual({});
    files.setDownloadBehaviour('complete');

    await updateStore(store);

    expect(store.getState().mediaUris).toEqual(UPDATE_MEDIA_URIS);
  });

  test('a recording that an update drops is kept until the next launch', async () => {
    const store = await updateStore();
    contentApi.publishBundle(buildBundle({ version: 30 }));

    await updateStore(store);
    expect(files.values.has('content/media_step.mp3')).toBe(true);

    await loadStore();
    expect([...files.values.keys()]).toEqual([CACHE_KEY]);
  });

  test('a cache that cannot be read keeps its media', async () => {
    await updateStore();
    files.failReads(() => true);

    await loadStore();

    expect(files.values.has('content/media_step.mp3')).toBe(true);
  });

  test('reset cancels downloads and returns to the bundled content', async () => {
    const store = createStore();
    void store.checkForUpdate('en');
    await vi.advanceTimersByTimeAsync(1);

    store.reset();
    await vi.runAllTimersAsync();

    expect(store.getState()).toEqual(store.getInitialState());
    expect([...files.values.keys()]).toEqual([CACHE_KEY]);
  });
});

describe.each([0, 1, 2, 3])('an update that is interrupted after %i of its 3 writes', (writeCount) => {
  beforeEach(async () => {
    await updateStore();
    const keysInWriteOrder = [...files.values.keys()];
    expect(keysInWriteOrder).toHaveLength(3);
    keysInWriteOrder.slice(writeCount).forEach((key) => files.values.delete(key));
  });

  test('leaves one whole version, and media URIs of complete files only', async () => {
    const { bundles, mediaUris } = (await loadStore()).getState();

    expect(bundles.en).toEqual(writeCount === 0 ? buildBundle() : UPDATE);
    expect(Object.values(mediaUris)).toEqual(
      [...files.values.keys()].slice(1).map((key) => `file:///${key}`),
    );
  });

  test('is completed by the next check', async () => {
    const store = await updateStore();

    expect(store.getState()).toMatchObject({ bundles: { en: UPDATE }, mediaUris: UPDATE_MEDIA_URIS });
  });
});
