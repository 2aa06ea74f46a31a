import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { type Tone, TONES } from '../theme';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A small read-only label. */
export function Tag({ label, tone = 'primary', icon }: TagProps): ReactNode {
  const { foreground, tint } = TONES[tone];
  return (
    <Row
      gap="xs"
      maxWidth="100%"
      paddingHorizontal="m"
      paddingVertical="xs"
      borderRadius="card"
      backgroundColor={tint}
    >
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="overline" color={foreground} flexShrink={1}>
        {label}
      </Text>
    </Row>
  );
}
