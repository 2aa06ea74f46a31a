import type { ReactNode } from 'react';

import { Box } from '../../../components/Box';
import { Text } from '../../../components/Text';
import { getDecorativeTone, TONES } from '../../../theme';

const SIZES = {
  regular: { diameter: 32, textVariant: 'overline' },
  large: { diameter: 56, textVariant: 'heading' },
} as const;

export const AVATAR_DIAMETER = SIZES.regular.diameter;

/** A name's initial, in a colour that is the same for that name on every phone. */
export function Avatar({ name, size = 'regular' }: { name: string; size?: keyof typeof SIZES }): ReactNode {
  const characters = Array.from(name);
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const { foreground, tint } = TONES[getDecorativeTone(checksum)];
  const { diameter, textVariant } = SIZES[size];

  return (
    <Box
      aria-hidden
      width={diameter}
      height={diameter}
      alignItems="center"
      justifyContent="center"
      borderRadius="full"
      backgroundColor={tint}
    >
      <Text variant={textVariant} color={foreground} allowFontScaling={false}>
        {characters[0]?.toUpperCase()}
      </Text>
    </Box>
  );
}
