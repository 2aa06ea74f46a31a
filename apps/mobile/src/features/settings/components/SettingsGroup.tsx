import type { PropsWithChildren, ReactNode } from 'react';

import { Box } from '../../../components/Box';
import { Text } from '../../../components/Text';

export function SettingsGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Box gap="s" marginBottom="s">
      <Text role="heading" variant="overline" paddingLeft="xs">
        {title}
      </Text>
      {children}
    </Box>
  );
}
