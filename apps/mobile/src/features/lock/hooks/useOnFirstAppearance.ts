import { type ParamListBase, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onAppear` when the route's opening transition ends, unless another route has covered it by then. */
export function useOnFirstAppearance(onAppear: () => void): void {
  const navigation = useNavigation<StackNavigationProp<ParamListBase>>();
  const handleAppearance = useEffectEvent(onAppear);

  useEffect(() => {
    const unsubscribers = [
      navigation.addListener('blur', removeListeners),
      navigation.addListener('transitionEnd', () => {
        removeListeners();
        if (navigation.isFocused()) handleAppearance();
      }),
    ];

    function removeListeners(): void {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    }

    return removeListeners;
  }, [navigation]);
}
