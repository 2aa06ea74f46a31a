import 'react-native-gesture-handler/jestSetup';

import { Dimensions } from 'react-native';

const mockWindow = { x: 0, y: 0, width: 390, height: 844 };

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// FlashList's own jestSetup fails in 2.0.2; it needs only sizes to render its items.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => mockWindow,
  measureFirstChildLayout: () => mockWindow,
  measureItemLayout: () => ({ ...mockWindow, height: 80 }),
}));

Dimensions.set({ window: { ...mockWindow, scale: 3, fontScale: 1 } });
