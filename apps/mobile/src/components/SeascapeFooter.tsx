import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Moon } from './artwork/Moon';
import { WATER_COLORS } from './artwork/palettes';
import { Water } from './artwork/Water';
import { Box } from './Box';

const MIN_TALL_WINDOW_HEIGHT = 720;

/** Sets a session's controls on moonlit water that runs to the bottom edge of the screen. */
export function SeascapeFooter({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const moonSize = height / fontScale < MIN_TALL_WINDOW_HEIGHT ? 96 : 190;

  return (
    <Box style={{ paddingTop: moonSize * 0.55, marginBottom: -insets.bottom }}>
      <Box aria-hidden position="absolute" top={0} alignSelf="center">
        <Moon size={moonSize} />
      </Box>
      <Box
        gap="l"
        paddingHorizontal="l"
        style={{ paddingTop: moonSize * 0.36, paddingBottom: insets.bottom }}
      >
        <Water colors={WATER_COLORS.night} />
        {children}
      </Box>
    </Box>
  );
}
