import type { MemberSession } from '@leeward/core';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../../../providers/contexts';

/** For a screen that also works signed out. An expired session opens Sign-in once this screen has focus. */
export function useOptionalSession(): { isLoaded: boolean; session: MemberSession | null } {
  const navigation = useNavigation();
  const { isLoaded, session, hasExpired } = useStore(useStores().community.session);

  useFocusEffect(
    useCallback(() => {
      if (hasExpired) navigation.navigate('SignIn');
    }, [hasExpired, navigation]),
  );

  return { isLoaded, session };
}
