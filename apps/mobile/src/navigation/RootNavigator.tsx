import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type StaticParamList,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';

import { breathingRoutes } from '../features/breathing/routes';
import { communityRoutes } from '../features/community/routes';
import { diaryRoutes } from '../features/diary/routes';
import { exposureHierarchyRoutes } from '../features/exposureHierarchy/routes';
import { helpRoutes, trustedContactRoutes } from '../features/help/routes';
import { interoceptiveExposureRoutes } from '../features/interoceptiveExposure/routes';
import { knowledgeRoutes } from '../features/knowledge/routes';
import { measurePracticeRoutes, measureRoutes } from '../features/measures/routes';
import { meditationRoutes } from '../features/meditation/routes';
import { pointsRoutes } from '../features/points/routes';
import { programRoutes } from '../features/program/routes';
import { settingsRoutes } from '../features/settings/routes';
import { therapistSummaryRoutes } from '../features/therapistSummary/routes';
import { useIsDarkTheme, useThemeTokens } from '../theme';

import { HelpRouteLayout, PrivateRouteLayout } from './RouteLayouts';
import { TabNavigator } from './TabNavigator';

const RootStack = createStackNavigator({
  initialRouteName: 'Tabs',
  screenOptions: { headerShown: false, cardStyle: { flex: 1 } },
  screenLayout: PrivateRouteLayout,
  screens: {
    Tabs: TabNavigator,
    ...communityRoutes,
    ...diaryRoutes,
    ...exposureHierarchyRoutes,
    ...interoceptiveExposureRoutes,
    ...knowledgeRoutes,
    ...measureRoutes,
    ...meditationRoutes,
    ...pointsRoutes,
    ...programRoutes,
    ...settingsRoutes,
    ...therapistSummaryRoutes,
    ...trustedContactRoutes,
  },
  groups: {
    HelpFlow: {
      screenLayout: HelpRouteLayout,
      screenOptions: { animation: 'fade' },
      screens: { ...helpRoutes, ...breathingRoutes, ...measurePracticeRoutes },
    },
  },
});

export type RootParamList = StaticParamList<typeof RootStack>;

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);

/** Only routes that declare a `linking` path can be opened by a link. Home lies beneath them. */
const LINKING = { prefixes: ['leeward://'], config: { initialRouteName: 'Tabs' } };

export function RootNavigator(): ReactNode {
  const baseTheme = useIsDarkTheme() ? DarkTheme : DefaultTheme;
  const { background } = useThemeTokens().colors;
  return (
    <Navigation linking={LINKING} theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }} />
  );
}
