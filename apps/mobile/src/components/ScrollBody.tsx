import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useThemeTokens } from '../theme';

/** The scrolling part of a screen, with the standard gutter and gap. */
export function ScrollBody({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const { spacing } = useThemeTokens();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        { flexGrow: 1, gap: spacing.m, padding: spacing.l, paddingTop: spacing.xs },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}
