import { getReadingFraction, type ReaderMetrics } from '@leeward/core';
import { useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ReadingProgress {
  fraction: number;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  /** For a direct child of the scroll view. */
  onArticleLayout: (event: LayoutChangeEvent) => void;
}

/** Follows the scroll position through an article, and calls `onReachEnd` once when its last line is visible. */
export function useReadingProgress(onReachEnd: () => void): ReadingProgress {
  const metricsRef = useRef<ReaderMetrics>({ scrollOffset: 0, viewportHeight: 0, articleBottom: 0 });
  const hasReachedEndRef = useRef(false);
  // Whole percentages keep most scroll events from causing a render.
  const [percent, setPercent] = useState(0);

  function updateMetrics(changes: Partial<ReaderMetrics>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const fraction = getReadingFraction(metricsRef.current);
    setPercent(Math.floor(fraction * 100));
    if (fraction < 1 || hasReachedEndRef.current) return;
    hasReachedEndRef.current = true;
    onReachEnd();
  }

  return {
    fraction: percent / 100,
    onScroll: ({ nativeEvent }) => updateMetrics({ scrollOffset: nativeEvent.contentOffset.y }),
    onViewportLayout: ({ nativeEvent: { layout } }) => updateMetrics({ viewportHeight: layout.height }),
    onArticleLayout: ({ nativeEvent: { layout } }) =>
      updateMetrics({ articleBottom: layout.y + layout.height }),
  };
}
