import type { LayoutChangeEvent } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { useLayoutSize } from './useLayoutSize';

/** Below the 5 dp at which the stack navigator's back gesture activates. */
const DRAG_ACTIVATION_OFFSET = 4;
/** A longer vertical movement belongs to the enclosing scroll view. */
const SCROLL_ACTIVATION_OFFSET = 8;
/** The default of 500 ms would ignore a slow press. */
const MAX_TAP_DURATION_MS = 10_000;

/**
 * Calls `onSelect` with the position of a tap or a horizontal drag, from 0 to 1 along a scale that ends
 * `scaleInset` dp inside each edge of the view. Attach `gesture` and `onLayout` to that view.
 */
export function useSliderGesture(
  scaleInset: number,
  onSelect: (fraction: number) => void,
): [gesture: ComposedGesture, onLayout: (event: LayoutChangeEvent) => void] {
  const [{ width }, onLayout] = useLayoutSize();

  function selectPosition({ x }: { x: number }): void {
    onSelect(Math.min(1, Math.max(0, (x - scaleInset) / (width - 2 * scaleInset))));
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET])
    .failOffsetY([-SCROLL_ACTIVATION_OFFSET, SCROLL_ACTIVATION_OFFSET])
    .onStart(selectPosition)
    .onUpdate(selectPosition);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDeltaY(SCROLL_ACTIVATION_OFFSET)
    .onStart(selectPosition);

  return [Gesture.Race(dragGesture, tapGesture), onLayout];
}
