import {
  type BreathingPreferences,
  breathingPreferencesSchema,
  DEFAULT_BREATHING_PREFERENCES,
} from '../domain/breathing';
import type { TaskSchedule } from '../domain/program';
import { EMPTY_PROGRESS, type Progress, progressSchema } from '../domain/progress';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../domain/settings';

import { type CommunityStores, createCommunityStores } from './community';
import { type ContentStore, createContentStore } from './content';
import { createDiaryStore, createInfluencesStore, type DiaryStore, type InfluencesStore } from './diary';
import { createDocumentStore, type DocumentStore } from './documentStore';
import { createExposureStores, type ExposureStores } from './exposureHierarchy';
import { createInteroceptiveStores, type InteroceptiveStores } from './interoceptiveExposure';
import { createMeditationDownloadsStore, type MeditationDownloadsStore } from './meditation';
import type { PersistentStore } from './persistentStore';
import { createPointsStore, type PointsStore } from './pointsStore';
import { createTaskScheduleStore } from './program';
import type { StoreDependencies } from './storeDependencies';

export interface Stores extends ExposureStores, InteroceptiveStores {
  settings: DocumentStore<Settings>;
  breathing: DocumentStore<BreathingPreferences>;
  progress: DocumentStore<Progress>;
  influences: InfluencesStore;
  diary: DiaryStore;
  points: PointsStore;
  taskSchedule: DocumentStore<TaskSchedule>;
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
    taskSchedule: createTaskScheduleStore(storage),
    ...createExposureStores(storage),
    ...createInteroceptiveStores(storage),
    content: createContentStore(dependencies),
    meditationDownloads: createMeditationDownloadsStore(dependencies),
    community: createCommunityStores(dependencies),
  };
}

function listDocumentStores(stores: Stores): PersistentStore[] {
  const { settings, breathing, progress, influences, taskSchedule, exposureSteps, healthScreening } = stores;
  return [settings, breathing, progress, influences, taskSchedule, exposureSteps, healthScreening];
}

function listHistoryStores(stores: Stores): PersistentStore[] {
  const { diary, points, exposureAttempts, interoceptiveTrials } = stores;
  return [points, diary, exposureAttempts, interoceptiveTrials];
}

/** Lists the stores that hold the user's own records and preferences. */
export function listPersistentStores(stores: Stores): PersistentStore[] {
  return [...listDocumentStores(stores), ...listHistoryStores(stores)];
}

/** Loads the small documents first, so that the length of the history never delays Help now. */
async function loadPersistentStores(stores: Stores): Promise<void> {
  await Promise.all(listDocumentStores(stores).map((store) => store.load()));
  // One history at a time, so that a tap waits for the validation of one month at most.
  for (const store of listHistoryStores(stores)) await store.load();
}

export async function loadStores(stores: Stores): Promise<void> {
  const { content, meditationDownloads, community } = stores;
  await Promise.all([
    loadPersistentStores(stores),
    content.load(),
    meditationDownloads.load(),
    community.load(),
  ]);
}
