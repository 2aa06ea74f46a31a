import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { usePrivateRouteKeys } from '../privateRouteKeys';

/** Registers the current route as private, and returns whether it was opened on top of a help route. */
export function useIsOpenedFromHelpFlow(): boolean {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const privateRouteKeys = usePrivateRouteKeys();

  const [isOpenedFromHelpFlow] = useState(() => {
    const routeKeys = navigation.getState()?.routes.map(({ key }) => key) ?? [];
    const previousKey = routeKeys[routeKeys.indexOf(routeKey) - 1];
    return previousKey !== undefined && !privateRouteKeys.has(previousKey);
  });

  useEffect(() => {
    privateRouteKeys.add(routeKey);
    return () => {
      privateRouteKeys.delete(routeKey);
    };
  }, [privateRouteKeys, routeKey]);

  return isOpenedFromHelpFlow;
}
