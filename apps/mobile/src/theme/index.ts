import { createTheme, useTheme } from '@shopify/restyle';

import { darkColors, lightColors } from './colors';
import { textVariants } from './typography';

export { type ColorName, getDecorativeTone, type Tone, TONES } from './colors';
export { type Gradient, GRADIENTS } from './gradients';
export { FONT_ASSETS, FONTS, MAX_FONT_SCALE } from './typography';

/** Minimum touch target sizes in dp. `large` applies during an attack. */
export const TOUCH_TARGET = { regular: 44, large: 56 };

export const lightTheme = createTheme({
  colors: lightColors,
  spacing: { none: 0, xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 },
  borderRadii: { input: 10, button: 12, card: 16, banner: 24, full: 999 },
  textVariants,
});

export type Theme = typeof lightTheme;

export const darkTheme: Theme = { ...lightTheme, colors: darkColors };

export function useThemeTokens(): Theme {
  return useTheme<Theme>();
}

export function useIsDarkTheme(): boolean {
  return useThemeTokens() === darkTheme;
}
