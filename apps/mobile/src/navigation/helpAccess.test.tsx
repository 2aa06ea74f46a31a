import { DEFAULT_SETTINGS, PROFILE_STORAGE_KEY } from '@leeward/core';
import recoveryStore from '@leeward/core/src/store/localData/fixtures/store-v1-recovery.json';
import baseStore from '@leeward/core/src/store/localData/fixtures/store-v1.json';
import { createInMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { StackActions } from '@react-navigation/native';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { BUNDLED_CONTENT } from '../content/bundledContent';
import { advanceTime, pressControl, renderApp, settleAfter } from '../testing/renderApp';

import type { RootParamList } from './RootNavigator';
import { TabBar } from './TabBar';

const REGULAR_WINDOW = Dimensions.get('window');
const REQUEST_DURATION_MS = 100;

const HELP_FLOW_ROUTES = ['HelpNow', 'TalkDown', 'Emergency'];
const EXERCISE_ROUTES = ['BreathingSession', 'MeasurePractice'];

function getFirstId<Id>([record]: readonly { id: Id }[]) {
  if (!record) throw new Error('Expected at least one record.');
  return record.id;
}

const content = BUNDLED_CONTENT.bundles.en;
const entryKey = { id: getFirstId(baseStore['diary/2026-12'].data), date: '2026-12-31' };
const stepKey = { stepId: getFirstId(recoveryStore.exposureSteps.data) };

/** Every other route, with params that open it on real data. */
function getParamsByRoute(threadId = 0): Partial<RootParamList> {
  return {
    Account: undefined,
    Backup: undefined,
    BlockedUsers: undefined,
    Chapter: { chapterId: getFirstId(content.chapters) },
    ChapterSearch: undefined,
    DiaryExport: undefined,
    EditEntry: entryKey,
    EpisodeReview: entryKey,
    ExposureAttempt: stepKey,
    ExposureHierarchy: undefined,
    ExposureStep: stepKey,
    ExposureStepEditor: stepKey,
    Guidelines: undefined,
    HealthChecklist: undefined,
    Influences: undefined,
    InteroceptiveExercise: { exerciseId: getFirstId(content.interoceptiveExercises) },
    InteroceptiveExposure: undefined,
    LogEpisode: undefined,
    MeasureDetail: { measureId: getFirstId(content.measures) },
    MeditationPlayer: { meditationId: getFirstId(content.meditations) },
    ModerationQueue: undefined,
    NewThread: {},
    Points: undefined,
    Privacy: undefined,
    RecoveryProgram: undefined,
    Room: { roomId: 'lounge' },
    Settings: undefined,
    SignIn: undefined,
    Tabs: undefined,
    TherapistSummary: undefined,
    Thread: { threadId },
    TrustedContact: undefined,
  };
}

function getRootNavigation() {
  return screen.UNSAFE_getByType(TabBar).props.navigation.getParent();
}

/** Taps Help now and, if that opens it, closes it again. */
async function canOpenHelp() {
  const [helpButton] = screen.queryAllByLabelText('Help now');
  if (!helpButton) return false;
  await settleAfter(() => fireEvent.press(helpButton));
  if (!screen.queryByText('Read silently')) return false;
  await pressControl('Close');
  return true;
}

async function listRoutesWithoutHelp(threadId?: number) {
  const navigation = getRootNavigation();
  const routeNames = [];
  for (const [routeName, params] of Object.entries(getParamsByRoute(threadId))) {
    await settleAfter(() => navigation.dispatch(StackActions.push(routeName, params)));
    await advanceTime(REQUEST_DURATION_MS);
    const hasCrashed = screen.queryByText('This screen didn’t open') !== null;
    if (hasCrashed || !(await canOpenHelp())) routeNames.push(routeName);
    await settleAfter(() => navigation.dispatch(StackActions.popTo('Tabs')));
  }
  return routeNames;
}

function listTabLabels(queries: Pick<typeof screen, 'getAllByRole'>): string[] {
  return queries.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);
}

/** Finds the tabs and their sections on the screen, so that a new one is covered without a change here. */
async function listSectionsWithoutHelp() {
  const tabLabels = listTabLabels(within(screen.UNSAFE_getByType(TabBar)));
  const sectionNames = [];
  for (const tabLabel of tabLabels) {
    await pressControl(tabLabel, 'tab');
    await advanceTime(REQUEST_DURATION_MS);
    if (!(await canOpenHelp())) sectionNames.push(tabLabel);
    for (const sectionLabel of listTabLabels(screen).filter((label) => !tabLabels.includes(label))) {
      await pressControl(sectionLabel, 'tab');
      if (!(await canOpenHelp())) sectionNames.push(`${tabLabel}/${sectionLabel}`);
    }
  }
  return sectionNames;
}

/** Launches the app with records in every store, signed in as a moderator. Returns the id of a thread. */
async function renderUsedApp() {
  const services = createInMemoryServices();
  const { token, profile } = services.communityApi.issueSession('moderator@example.org');
  services.tokenStorage.token = token;
  const records = Object.entries({ ...baseStore, ...recoveryStore }).map(([key, { data }]) => [key, data]);
  await renderApp({
    services,
    storedValues: {
      ...Object.fromEntries(records),
      settings: DEFAULT_SETTINGS,
      [PROFILE_STORAGE_KEY]: profile,
    },
  });
  const pendingThreads = services.communityApi.createMemberApi(token).listThreads({});
  await advanceTime(REQUEST_DURATION_MS);
  return getFirstId((await pendingThreads).items);
}

beforeEach(() => {
  Dimensions.set({ window: REGULAR_WINDOW });
});

test('every route of the app is listed in this file', async () => {
  await renderApp();

  const listedRoutes = [...HELP_FLOW_ROUTES, ...EXERCISE_ROUTES, ...Object.keys(getParamsByRoute())];

  expect(new Set(listedRoutes)).toEqual(new Set(getRootNavigation().getState().routeNames));
});

describe('Help now is one tap from every route', () => {
  test('with an empty diary and no account', async () => {
    await renderApp({ storedValues: { exposureSteps: recoveryStore.exposureSteps.data } });

    expect(await listRoutesWithoutHelp()).toEqual([]);
  });

  test('with records and an account', async () => {
    const threadId = await renderUsedApp();

    expect(await listRoutesWithoutHelp(threadId)).toEqual([]);
  });

  test('while the app is locked', async () => {
    const { lifecycle } = await renderApp({
      storedValues: { settings: { ...DEFAULT_SETTINGS, appLock: true } },
    });
    await pressControl('Unlock');
    await settleAfter(() => lifecycle.setActivity('background'));
    await settleAfter(() => lifecycle.setActivity('active'));

    expect(await listRoutesWithoutHelp()).toEqual([]);
    expect(screen.getByText('Leeward is locked')).toBeOnTheScreen();
  });
});

describe('Help now is one tap from every tab and section', () => {
  test('on a fresh install', async () => {
    await renderApp();

    expect(await listSectionsWithoutHelp()).toEqual([]);
  });

  test('in the compact layout, with records and an account', async () => {
    Dimensions.set({ window: { ...REGULAR_WINDOW, width: 320 } });
    await renderUsedApp();

    expect(await listSectionsWithoutHelp()).toEqual([]);
  });
});
