import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';

/** Long enough for a post that was just added to the cache to be rendered and measured. */
const RENDER_DELAY_MS = 100;

/** Returns the ref for a list, and a function that scrolls it to its latest post. */
export function useScrollToEnd<Item>(): [
  listRef: RefObject<FlashListRef<Item> | null>,
  scrollToEnd: () => void,
] {
  const listRef = useRef<FlashListRef<Item>>(null);
  return [
    listRef,
    () => void setTimeout(() => listRef.current?.scrollToEnd({ animated: true }), RENDER_DELAY_MS),
  ];
}
