import type { PersistentStore } from '@leeward/core';
import type { PropsWithChildren, ReactNode } from 'react';

import { useLoadStatus } from '../hooks/useLoadStatus';

import { NavigationBar } from './NavigationBar';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { Skeleton } from './Skeleton';
import { StorageNotice } from './StorageNotice';

interface StoreGateProps extends PropsWithChildren {
  title: string;
  stores: readonly PersistentStore[];
}

/** Renders its children once every store has been read in full, and a loading or error screen until then. */
export function StoreGate({ title, stores, children }: StoreGateProps): ReactNode {
  const status = useLoadStatus(stores);
  if (status === 'ready') return children;
  return (
    <Screen>
      <NavigationBar title={title} />
      <ScrollBody>{status === 'loading' ? <Skeleton /> : <StorageNotice stores={stores} />}</ScrollBody>
    </Screen>
  );
}
