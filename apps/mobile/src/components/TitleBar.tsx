import type { PropsWithChildren, ReactNode } from 'react';

import { TOUCH_TARGET } from '../theme';

import { Row } from './Row';
import { Text } from './Text';

/** The header of a tab. Its children are its actions. */
export function TitleBar({
  title,
  leading,
  children,
}: PropsWithChildren<{ title: string; leading?: ReactNode }>): ReactNode {
  return (
    <Row gap="none" minHeight={TOUCH_TARGET.large} paddingLeft="l" paddingRight="s">
      {leading}
      <Text role="heading" variant="title" flex={1} numberOfLines={1}>
        {title}
      </Text>
      {children}
    </Row>
  );
}
