// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ContentUpdater } from './content/ContentUpdater';
import { CommunityProvider } from './features/community/CommunityProvider';
import { LockProvider } from './features/lock/LockProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './providers/contexts';
import { MotionProvider } from './providers/MotionProvider';
import { PreferencesProvider } from './providers/PreferencesProvider';
import { StoresProvider } from './providers/StoresProvider';
import { ToastProvider } from './providers/ToastProvider';
import type { Services } from './services/types';
import { FONT_ASSETS } from './theme';

export function App({ services }: { services: Services }): ReactNode {
  // The fonts are bundled assets. If they fail to load, the app continues in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoresProvider>
            <PreferencesProvider>
              <MotionProvider>
                <ToastProvider>
                  <LockProvider>
                    <CommunityProvider>
                      <ContentUpdater />
                      <RootNavigator />
                    </CommunityProvider>
                  </LockProvider>
                </ToastProvider>
              </MotionProvider>
            </PreferencesProvider>
          </StoresProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
