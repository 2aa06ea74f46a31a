import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactNode } from 'react';

import { type Tone, TONES } from '../theme';

import { Box } from './Box';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** An inline message. Its children are its actions. */
export function Notice({ message, title, tone = 'info', icon = Info, children }: NoticeProps): ReactNode {
  return (
    <Box gap="m" padding="l" borderRadius="card" backgroundColor={TONES[tone].tint}>
      <Row alignItems="flex-start">
        <Icon icon={icon} color={TONES[tone].foreground} />
        <Box flex={1} gap="xxs">
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text>{message}</Text>
        </Box>
      </Row>
      {children}
    </Box>
  );
}
