import type { Chapter } from '@leeward/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Box } from '../../../../components/Box';
import { Icon } from '../../../../components/Icon';
import { CONTENT_ICONS } from '../../../../content/contentIcons';
import { useIsCompact } from '../../../../hooks/useIsCompact';
import { type Gradient, GRADIENTS } from '../../../../theme';

/** One more than a group has chapters, so that each group starts on a different colour. */
const THUMBNAIL_GRADIENTS: Gradient[] = [
  ['#14B8A6', '#0E7490'],
  ['#8B5CF6', '#5B21B6'],
  ['#EC4899', '#9D174D'],
  ['#0EA5E9', '#4338CA'],
  ['#10B981', '#0F766E'],
  ['#F59E0B', '#C2410C'],
  ['#6366F1', '#312E81'],
];

const WAVE_COLOR = 'rgba(255, 255, 255, 0.16)';

export function ChapterThumbnail({ chapter }: { chapter: Chapter }): ReactNode {
  const size = useIsCompact() ? 52 : 64;
  return (
    <Box
      aria-hidden
      width={size}
      height={size}
      borderRadius="button"
      overflow="hidden"
      alignItems="center"
      justifyContent="center"
    >
      <LinearGradient
        colors={THUMBNAIL_GRADIENTS[chapter.order % THUMBNAIL_GRADIENTS.length] ?? GRADIENTS.banner}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Svg width={size} height={size} viewBox="0 0 64 64" style={StyleSheet.absoluteFill}>
        <Path d="M0 50Q12 54 28 49T64 50V64H0Z" fill={WAVE_COLOR} />
      </Svg>
      <Icon icon={CONTENT_ICONS[chapter.icon]} color="onPrimary" size={size * 0.44} />
    </Box>
  );
}
