import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { Tone } from '../theme';

import { Box } from './Box';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Text } from './Text';

interface StatisticProps {
  icon: LucideIcon;
  tone: Tone;
  value: string;
  label: string;
}

export function Statistic({ icon, tone, value, label }: StatisticProps): ReactNode {
  return (
    <Row flexGrow={1} maxWidth="100%" gap="s">
      <IconBadge icon={icon} tone={tone} />
      <Box flexShrink={1}>
        <Text variant="heading">{value}</Text>
        <Text variant="caption">{label}</Text>
      </Box>
    </Row>
  );
}
