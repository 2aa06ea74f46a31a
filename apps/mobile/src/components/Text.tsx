import { createText } from '@shopify/restyle';
import type { ComponentProps, ReactNode } from 'react';

import { MAX_FONT_SCALE, type Theme } from '../theme';

const RestyleText = createText<Theme>();

export type TextProps = ComponentProps<typeof RestyleText>;

const DISPLAY_VARIANTS: TextProps['variant'][] = ['title', 'display', 'countdown'];

function getMaxFontScale(variant: TextProps['variant']): number {
  if (variant === 'heading') return MAX_FONT_SCALE.heading;
  return DISPLAY_VARIANTS.includes(variant) ? MAX_FONT_SCALE.display : MAX_FONT_SCALE.body;
}

export function Text(props: TextProps): ReactNode {
  return <RestyleText maxFontSizeMultiplier={getMaxFontScale(props.variant)} {...props} />;
}
