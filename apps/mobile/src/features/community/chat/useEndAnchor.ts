import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_TOLERANCE = 48;

interface EndAnchor {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  onLayout: () => void;
}

/** Keeps a reader at the end of a list when the keyboard, a notice or a growing composer shrinks it. */
export function useEndAnchor(scrollToEnd: () => void): EndAnchor {
  const isAtEndRef = useRef(true);
  return {
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      isAtEndRef.current = contentOffset.y + layoutMeasurement.height >= contentSize.height - END_TOLERANCE;
    },
    onLayout: () => {
      if (isAtEndRef.current) scrollToEnd();
    },
  };
}
