import {
  type BreathingPreferences,
  breathingPreferencesSchema,
  DEFAULT_BREATHING_PREFERENCES,
} from '../domain/breathing';
import { EMPTY_PROGRESS, type Progress, progressSchema } from '../domain/progress';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../domain/settings';

import { type CommunityStores, createCommunityStores } from './community';
import { type ContentStore, createContentStore } from './content';
import { createDiaryStore, createInfluencesStore, type DiaryStore, type InfluencesStore } from './diary';
import { createDocumentStore, type DocumentStore } from './documentStore';
import { createMeditationDownloadsStore, type MeditationDownloadsStore } from './meditation';
import type { PersistentStore } from './persistentStore';
import { createPointsStore, type PointsStore } from './pointsStore';
import type { StoreDependencies } from './storeDependencies';

export interface Stores {
  settings: DocumentStore<Settings>;
  breathing: DocumentStore<BreathingPreferences>;
  progress: DocumentStore<Progress>;
  influences: InfluencesStore;
  diary: DiaryStore;
  points: PointsStore;
  content: ContentStore;
  meditationDownloads: MeditationDownloadsStore;
  community: CommunityStores;
}

export function createStores(dependencies: StoreDependencies): Stores {
  const { storage } = dependencies;
  return {
    settings: createDocumentStore({
      storage,
      key: 'settings',
      schema: settingsSchema,
      defaultValue: DEFAULT_SETTINGS,
    }),
    breathing: createDocumentStore({
      storage,
      key: 'breathing',
      schema: breathingPreferencesSchema,
      defaultValue: DEFAULT_BREATHING_PREFERENCES,
    }),
    progress: createDocumentStore({
      storage,
      key: 'progress',
      schema: progressSchema,
      defaultValue: EMPTY_PROGRESS,
    }),
    influences: createInfluencesStore(storage),
    diary: createDiaryStore(storage),
    points: createPointsStore(dependencies),
    content: createContentStore(dependencies),
    meditationDownloads: createMeditationDownloadsStore(dependencies),
    community: createCommunityStores(dependencies),
  };
}

function listDocumentStores({ settings, breathing, progress, influences }: Stores): PersistentStore[] {
  return [settings, breathing, progress, influences];
}

function listHistoryStores({ diary, points }: Stores): PersistentStore[] {
  return [diary, points];
}

/** Lists the stores that hold the user's own records and preferences. */
export function listPersistentStores(stores: Stores): PersistentStore[] {
  return [...listDocumentStores(stores), ...listHistoryStores(stores)];
}

/** Loads the small documents first, so that the length of the history never delays Help now. */
export async function loadStores(stores: Stores): Promise<void> {
  const loadAll = (group: { load: () => Promise<unknown> }[]): Promise<unknown> =>
    Promise.all(group.map((store) => store.load()));

  await Promise.all([
    loadAll(listDocumentStores(stores)).then(() => loadAll(listHistoryStores(stores))),
    loadAll([stores.content, stores.meditationDownloads, stores.community]),
  ]);
}
