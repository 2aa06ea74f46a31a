import { createText } from '@shopify/restyle';
import type { ComponentProps, ReactNode } from 'react';

import { MAX_FONT_SCALE, type Theme } from '../theme';

const RestyleText = createText<Theme>();

export type TextProps = ComponentProps<typeof RestyleText>;

const DISPLAY_VARIANTS: TextProps['variant'][] = ['heading', 'title', 'display', 'countdown'];

export function Text(props: TextProps): ReactNode {
  const maxFontScale = DISPLAY_VARIANTS.includes(props.variant)
    ? MAX_FONT_SCALE.display
    : MAX_FONT_SCALE.body;
  return <RestyleText maxFontSizeMultiplier={maxFontScale} {...props} />;
}
