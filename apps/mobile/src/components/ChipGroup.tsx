import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useThemeTokens } from '../theme';

import { Row } from './Row';

/** Wraps its chips, or scrolls them in one line that extends over the screen's gutters. */
export function ChipGroup({
  isScrollable = false,
  children,
}: PropsWithChildren<{ isScrollable?: boolean }>): ReactNode {
  const { spacing } = useThemeTokens();
  if (!isScrollable) {
    return (
      <Row flexWrap="wrap" gap="s">
        {children}
      </Row>
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.l }}
    >
      <Row gap="s" paddingHorizontal="l">
        {children}
      </Row>
    </ScrollView>
  );
}
