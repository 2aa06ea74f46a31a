import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Box } from '../../../components/Box';
import { FadeIn } from '../../../components/FadeIn';
import { Text } from '../../../components/Text';
import { useIsCompact } from '../../../hooks/useIsCompact';
import { MAX_FONT_SCALE, useThemeTokens } from '../../../theme';

/** Reserves the height of a long cue, so that the artwork keeps its size from cue to cue. */
export function Caption({ text }: { text: string }): ReactNode {
  const { textVariants } = useThemeTokens();
  const { fontScale } = useWindowDimensions();
  const lineCount = useIsCompact() ? 4 : 3;

  return (
    <Box minHeight={lineCount * textVariants.article.lineHeight * fontScale} justifyContent="center">
      <FadeIn key={text} durationMs={600}>
        <Text
          variant="article"
          // A cue has to fit without scrolling.
          maxFontSizeMultiplier={MAX_FONT_SCALE.heading}
          color="onGradientMuted"
          textAlign="center"
        >
          {text}
        </Text>
      </FadeIn>
    </Box>
  );
}
