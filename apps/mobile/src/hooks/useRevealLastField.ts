import { type RefObject, useRef } from 'react';
import type { ScrollView, ScrollViewProps, TextInput } from 'react-native';

/**
 * Keeps the focused last field of a form in view when the keyboard shrinks the scroll view or the text
 * grows. Pass `fieldRef` to that field and `scrollProps` to the scroll view.
 */
export function useRevealLastField(
  scrollRef: RefObject<ScrollView | null>,
): [
  fieldRef: RefObject<TextInput | null>,
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>,
] {
  const fieldRef = useRef<TextInput>(null);

  function revealField(): void {
    if (fieldRef.current?.isFocused()) scrollRef.current?.scrollToEnd();
  }

  return [fieldRef, { onLayout: revealField, onContentSizeChange: revealField }];
}
