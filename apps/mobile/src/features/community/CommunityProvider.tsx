import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useAppActivity } from '../../hooks/useAppActivity';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices, useStores } from '../../providers/contexts';

import { createPersistOptions, createQueryClient } from './queries/queryCache';

/** Holds the cache of server data. It renders its children at once and makes no request of its own. */
export function CommunityProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { community } = useStores();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(services));
  const isOnline = useIsOnline();
  const isInForeground = useAppActivity() !== 'background';

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => focusManager.setFocused(isInForeground), [isInForeground]);

  useEffect(
    () =>
      community.subscribeToCacheClear(() => {
        queryClient.clear();
        // This cancels a pending write. The store deletes the file too, and reports a failure.
        void Promise.allSettled([Promise.resolve(persistOptions.persister.removeClient())]);
      }),
    [community, queryClient, persistOptions],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
