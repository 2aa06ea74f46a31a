import type { Gradient } from '../../theme';

export const MOON_COLOR = '#FDE9C8';

/** Wave colours from the farthest layer to the nearest. */
export const WATER_COLORS = {
  banner: ['rgba(255, 255, 255, 0.14)', 'rgba(56, 140, 235, 0.4)', 'rgba(30, 20, 90, 0.5)'],
  night: ['#5B32B8', '#42208F', '#241057'],
  dusk: ['#7044D6', '#5530B5', '#42208F'],
  day: ['#B79DFB', '#9568F5', '#7C3AED'],
} as const;

export const SKY_COLORS = {
  dusk: ['#34288A', '#8447D6', '#F0968F'],
  day: ['#DDD0FD', '#F2D3EC', '#FBDDD3'],
} satisfies Record<string, Gradient>;
