import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';

export const FONT_ASSETS = { Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold, Figtree_800ExtraBold };

export const FONTS = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

/** Limits for the system's text size. Headings and display text are large already; compact text sits in fixed bars. */
export const MAX_FONT_SCALE = { body: 2, heading: 1.55, display: 1.3, compact: 1.2 };

export const textVariants = {
  defaults: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22, color: 'text' },
  axis: { fontSize: 12, lineHeight: 16, color: 'textMuted' },
  tab: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontSize: 14, lineHeight: 20, color: 'textMuted' },
  overline: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20, color: 'primaryText' },
  body: {},
  bodyStrong: { fontFamily: FONTS.semiBold },
  label: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  article: { fontSize: 17, lineHeight: 27 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 41, letterSpacing: -0.4 },
  countdown: { fontFamily: FONTS.extraBold, fontSize: 56, lineHeight: 64, fontVariant: ['tabular-nums'] },
} as const;
