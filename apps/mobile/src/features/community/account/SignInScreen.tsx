import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';

import { MemberGate } from './MemberGate';

/** Waits for focus, because going back closes whichever route is on top. */
function RouteCloser(): null {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return null;
}

export function SignInScreen(): ReactNode {
  return (
    <MemberGate>
      <RouteCloser />
    </MemberGate>
  );
}
