import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '../components/Box';
import { Icon } from '../components/Icon';
import { PressableBox } from '../components/PressableBox';
import { Text } from '../components/Text';
import { useIsCompact } from '../hooks/useIsCompact';

const TABS = [
  { routeName: 'Home', labelKey: 'tabs.home', icon: House },
  { routeName: 'Knowledge', labelKey: 'tabs.knowledge', icon: BookOpen },
  { routeName: 'Practice', labelKey: 'tabs.practice', icon: Wind },
  { routeName: 'Diary', labelKey: 'tabs.diary', icon: NotebookPen },
  { routeName: 'Community', labelKey: 'tabs.community', icon: Users },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  return (
    <Box
      role="tablist"
      flexDirection="row"
      paddingHorizontal="xs"
      borderTopWidth={1}
      borderColor="border"
      backgroundColor="background"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routeNames[state.index] === routeName;
        const color = isSelected ? 'primaryText' : 'textMuted';
        return (
          <PressableBox
            key={routeName}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={() => navigation.navigate(routeName, undefined, { merge: true })}
            flexGrow={1}
            // At 320 dp, a fifth of the width is too narrow for the longest label.
            flexBasis={isCompact ? 'auto' : 0}
            alignItems="center"
            gap="xxs"
            paddingVertical="xs"
          >
            <Box
              paddingHorizontal="l"
              paddingVertical="xs"
              borderRadius="full"
              overflow="hidden"
              backgroundColor={isSelected ? 'controlTint' : 'transparent'}
            >
              <Icon icon={icon} color={color} />
            </Box>
            <Text variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
              {t(labelKey)}
            </Text>
          </PressableBox>
        );
      })}
    </Box>
  );
}
