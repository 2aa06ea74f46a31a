import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { MOON_COLOR } from './palettes';

/** `size` includes the halo; the disc is about half as wide. */
export function Moon({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <Circle r={50} fill={MOON_COLOR} opacity={0.07} />
      <Circle r={36} fill={MOON_COLOR} opacity={0.11} />
      <Circle r={24} fill={MOON_COLOR} />
    </Svg>
  );
}
