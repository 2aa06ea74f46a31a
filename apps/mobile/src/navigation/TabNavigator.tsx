import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import { CommunityScreen } from '../features/community/screens/CommunityScreen';
import { DiaryScreen } from '../features/diary/screens/DiaryScreen';
import { KnowledgeScreen } from '../features/knowledge/screens/KnowledgeScreen';

import { TabBar } from './TabBar';
import { HomeTab } from './tabs/HomeTab';
import { PracticeTab } from './tabs/PracticeTab';

export const TabNavigator = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>,
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Home: HomeTab,
    Knowledge: KnowledgeScreen,
    Practice: PracticeTab,
    Diary: DiaryScreen,
    Community: CommunityScreen,
  },
});
