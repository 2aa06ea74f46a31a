import type { Meditation } from '@leeward/core';
import type { ReactNode } from 'react';

import { Box } from '../../../components/Box';
import { FadeIn } from '../../../components/FadeIn';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useThemeTokens } from '../../../theme';

import { MeditationArtwork } from './artwork/MeditationArtwork';

const DIMMING_DURATION_MS = 30_000;

interface PlayerArtworkProps {
  palette: Meditation['palette'];
  /** Darkens the scene slowly, so that a screen that stays awake does not light the room. */
  isDimmed: boolean;
}

/** Takes the height that the text and the controls leave free. */
export function PlayerArtwork({ palette, isDimmed }: PlayerArtworkProps): ReactNode {
  const { colors } = useThemeTokens();
  const [{ width, height }, onLayout] = useLayoutSize();
  return (
    <Box
      flexGrow={1}
      minHeight={96}
      maxHeight={400}
      borderRadius="banner"
      overflow="hidden"
      onLayout={onLayout}
    >
      <MeditationArtwork palette={palette} moonSize={Math.min(width * 0.54, height * 0.7)} isAnimated />
      {isDimmed && (
        <FadeIn
          durationMs={DIMMING_DURATION_MS}
          style={{ position: 'absolute', inset: 0, backgroundColor: colors.gradientShade }}
        />
      )}
    </Box>
  );
}
