export const lightColors = {
  background: '#F0EFF8',
  surface: '#FFFFFF',
  text: '#17122B',
  textMuted: '#625E78',
  border: '#E2DFEE',
  inputBorder: '#85829A',

  primary: '#7C3AED',
  onPrimary: '#FFFFFF',
  primaryText: '#6D28D9',
  primaryTint: '#EDE6FD',
  /** A tint that stands out from the background as well as from a surface. */
  controlTint: '#E2D8FB',
  positive: '#065F46',
  positiveTint: '#DCEEE7',
  negative: '#92400E',
  negativeTint: '#F8EADB',
  info: '#0369A1',
  infoTint: '#E0F0F8',
  favourite: '#BE185D',
  favouriteTint: '#FBE4EE',
  danger: '#B91C1C',
  dangerTint: '#FCE6E6',

  /** A light control on a gradient, and its label. */
  inverse: '#FFFFFF',
  onInverse: '#4C1D95',
  /** Secondary text and translucent controls on a gradient. */
  onGradientMuted: '#E4DAFE',
  gradientHighlight: 'rgba(255, 255, 255, 0.14)',
  gradientShade: 'rgba(15, 10, 30, 0.55)',

  toast: '#2A2146',
  scrim: 'rgba(15, 10, 30, 0.5)',
  transparent: 'transparent',
};

export const darkColors: typeof lightColors = {
  ...lightColors,
  background: '#0F0A1E',
  surface: '#201B2E',
  text: '#FFFFFF',
  textMuted: '#ABA7BC',
  border: '#302B40',
  inputBorder: '#77738A',

  primaryText: '#B79DFB',
  primaryTint: '#2C1F52',
  controlTint: '#2F2159',
  positive: '#34D399',
  positiveTint: '#1C3638',
  negative: '#FBBF24',
  negativeTint: '#3C312C',
  info: '#22D3EE',
  infoTint: '#1D3446',
  favourite: '#F472B6',
  favouriteTint: '#3D2640',
  danger: '#F87171',
  dangerTint: '#3D2233',

  toast: '#3D3263',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export type ColorName = keyof typeof lightColors;

/** Pairs of a foreground and a tinted background that meet the text contrast minimum together. */
export const TONES = {
  primary: { foreground: 'primaryText', tint: 'primaryTint' },
  positive: { foreground: 'positive', tint: 'positiveTint' },
  negative: { foreground: 'negative', tint: 'negativeTint' },
  info: { foreground: 'info', tint: 'infoTint' },
  favourite: { foreground: 'favourite', tint: 'favouriteTint' },
  danger: { foreground: 'danger', tint: 'dangerTint' },
} satisfies Record<string, { foreground: ColorName; tint: ColorName }>;

export type Tone = keyof typeof TONES;

const DECORATIVE_TONES = ['positive', 'negative', 'primary', 'info', 'favourite'] as const;

/** Cycles through the tones that carry no warning, to tell the items of a list apart. */
export function getDecorativeTone(index: number): Tone {
  return DECORATIVE_TONES[index % DECORATIVE_TONES.length] ?? 'primary';
}
