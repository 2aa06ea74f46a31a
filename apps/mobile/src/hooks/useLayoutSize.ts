import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface Size {
  width: number;
  height: number;
}

/** Returns a view's size, which is zero until its first layout, and the `onLayout` handler for that view. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  return [size, ({ nativeEvent }) => setSize(nativeEvent.layout)];
}
