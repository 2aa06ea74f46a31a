import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCompact } from '../hooks/useIsCompact';
import { type Gradient, GRADIENTS } from '../theme';

import { Moon } from './artwork/Moon';
import { WATER_COLORS } from './artwork/palettes';
import { Water } from './artwork/Water';
import { Box, type BoxProps } from './Box';
import { Text } from './Text';

interface BannerProps extends BoxProps {
  title: string;
  titleVariant?: 'heading' | 'title';
  overline?: string;
  subtitle?: string;
  gradient?: Gradient;
}

/** The one gradient card of a main screen. Its text keeps clear of the moon; its children take the full width. */
export function Banner({
  title,
  titleVariant = 'title',
  overline,
  subtitle,
  gradient = GRADIENTS.banner,
  children,
  ...boxProps
}: BannerProps): ReactNode {
  const moonSize = useIsCompact() ? 72 : 100;
  return (
    <Box gap="m" padding="l" borderRadius="banner" backgroundColor="primary" overflow="hidden" {...boxProps}>
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Box aria-hidden position="absolute" top={8} right={12}>
        <Moon size={moonSize} />
      </Box>
      <Water colors={WATER_COLORS.banner} top="66%" />
      <Box gap="xxs" paddingLeft="xs" paddingTop="xs" style={{ marginRight: moonSize - 4 }}>
        {overline !== undefined && (
          <Text variant="overline" color="onPrimary">
            {overline}
          </Text>
        )}
        <Text variant={titleVariant} color="onPrimary">
          {title}
        </Text>
        {subtitle !== undefined && <Text color="onPrimary">{subtitle}</Text>}
      </Box>
      {children}
    </Box>
  );
}
