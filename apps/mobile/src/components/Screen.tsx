import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsDarkTheme } from '../theme';

import { Box } from './Box';

/** The root of every screen. It owns the safe areas, the status bar and keyboard avoidance. */
export function Screen({ backdrop, children }: PropsWithChildren<{ backdrop?: ReactNode }>): ReactNode {
  const insets = useSafeAreaInsets();
  const isDark = useIsDarkTheme();
  const isFocused = useIsFocused();
  const hasTabBar = use(TabBarLayoutContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <Box flex={1} backgroundColor="background">
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {backdrop}
      {/* Edge-to-edge Android no longer resizes the window, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.fill}>
        <Box flex={1} style={{ marginTop: insets.top, marginBottom: bottomInset }}>
          {children}
        </Box>
      </KeyboardAvoidingView>
    </Box>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
