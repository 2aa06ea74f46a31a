import { type ColorName, darkColors, lightColors, TONES } from './colors';
import { GRADIENTS } from './gradients';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Relative luminance and contrast ratio as WCAG 2.2 defines them. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = Number.parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(first: string, second: string) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...(['background', 'surface'] as const).flatMap((ground): [ColorName, ColorName][] => [
    ['text', ground],
    ['textMuted', ground],
  ]),
  ...Object.values(TONES).flatMap(({ foreground, tint }): [ColorName, ColorName][] => [
    [foreground, 'background'],
    [foreground, 'surface'],
    [foreground, tint],
    ['text', tint],
    ['textMuted', tint],
  ]),
  ['primaryText', 'controlTint'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'toast'],
  ['onInverse', 'inverse'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test('every text colour is legible on its backgrounds', () => {
    const illegiblePairs = TEXT_PAIRS.filter(
      ([text, ground]) => getContrast(colors[text], colors[ground]) < MIN_TEXT_CONTRAST,
    );

    expect(illegiblePairs).toEqual([]);
  });

  test.each(['background', 'surface'] as const)('an input border is visible on %s', (ground) => {
    expect(getContrast(colors.inputBorder, colors[ground])).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});

test.each([...GRADIENTS.banner, ...GRADIENTS.ocean])('banner text is legible on %s', (ground) => {
  expect(getContrast(lightColors.onPrimary, ground)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(GRADIENTS.session)('muted session text is legible on %s', (ground) => {
  expect(getContrast(darkColors.textMuted, ground)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
