import { type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions } from 'react-native';

import { MIN_REGULAR_WIDTH, useIsCompact } from '../hooks/useIsCompact';

import { Box } from './Box';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';

/** The previous line fades faster, so that the two overlap only while both are faint. */
const FADE_IN_MS = 800;
const FADE_OUT_MS = 400;

/** Enlarged text gets a smaller variant, but never one that ends up below the regular size. */
function useLineVariant(): 'display' | 'title' | 'heading' {
  const isCompact = useIsCompact();
  if (useWindowDimensions().width < MIN_REGULAR_WIDTH) return 'heading';
  return isCompact ? 'title' : 'display';
}

function FadingLine({ text, isCurrent }: { text: string; isCurrent: boolean }): ReactNode {
  const variant = useLineVariant();
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const fade = isCurrent ? { toValue: 1, duration: FADE_IN_MS } : { toValue: 0, duration: FADE_OUT_MS };
    Animated.timing(opacity, { ...fade, useNativeDriver: true }).start();
  }, [opacity, isCurrent]);

  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, { opacity }]}>
      <ScrollBody contentContainerStyle={{ justifyContent: 'center' }}>
        <Text variant={variant} textAlign="center" paddingHorizontal="s">
          {text}
        </Text>
      </ScrollBody>
    </Animated.View>
  );
}

/** The current line of an exercise, in large type. It cross-fades to the next, and scrolls when it does not fit. */
export function StepText({ text }: { text: string }): ReactNode {
  const [lines, setLines] = useState([text]);
  if (lines.at(-1) !== text) setLines([...lines.slice(-1), text]);

  useEffect(() => {
    if (lines.length === 1) return;
    const timeout = setTimeout(() => setLines(lines.slice(-1)), FADE_OUT_MS);
    return () => clearTimeout(timeout);
  }, [lines]);

  return (
    <Box flex={1}>
      {lines.map((line) => (
        <FadingLine key={line} text={line} isCurrent={line === text} />
      ))}
    </Box>
  );
}
