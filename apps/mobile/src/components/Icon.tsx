import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { type ColorName, useThemeTokens } from '../theme';

import { Box } from './Box';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 22, isFilled = false }: IconProps): ReactNode {
  const { colors } = useThemeTokens();
  return (
    <Box aria-hidden>
      <Glyph color={colors[color]} fill={isFilled ? colors[color] : 'none'} size={size} />
    </Box>
  );
}
