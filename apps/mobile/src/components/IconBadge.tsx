import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { type Tone, TONES } from '../theme';

import { Box } from './Box';
import { Icon } from './Icon';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'primary', size = 44 }: IconBadgeProps): ReactNode {
  return (
    <Box
      width={size}
      height={size}
      borderRadius="full"
      backgroundColor={TONES[tone].tint}
      alignItems="center"
      justifyContent="center"
    >
      <Icon icon={icon} color={TONES[tone].foreground} size={size / 2} />
    </Box>
  );
}
