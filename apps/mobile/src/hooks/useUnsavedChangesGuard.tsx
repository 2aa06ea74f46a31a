import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { DiscardSheet } from '../components/DiscardSheet';

/**
 * Asks before a pushed screen with unsaved input is removed. Render `discardSheet`, and call
 * `allowLeaving` before navigating away after a save.
 */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
): [discardSheet: ReactNode, allowLeaving: () => void] {
  const navigation = useNavigation();
  const route = useRoute();
  const isLeavingAllowedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(action);
      return;
    }
    // An action that pops several screens would otherwise leave the question hidden beneath them.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
    Keyboard.dismiss();
    setPendingAction(action);
  });

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  const discardSheet = pendingAction && (
    <DiscardSheet
      onConfirm={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
  return [discardSheet, allowLeaving];
}
