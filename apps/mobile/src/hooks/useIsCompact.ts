import { useWindowDimensions } from 'react-native';

export const MIN_REGULAR_WIDTH = 350;

/** True on a narrow phone or with large text, where content that shares a row needs a column. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
