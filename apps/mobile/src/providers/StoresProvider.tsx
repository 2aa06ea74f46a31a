import { createStores, loadStores } from '@leeward/core';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { BUNDLED_CONTENT } from '../content/bundledContent';

import { StoresContext, useServices } from './contexts';

/** Renders its children at once, with default values; the stores fill in as storage responds. */
export function StoresProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [stores] = useState(() =>
    createStores({ ...services, bundledContent: BUNDLED_CONTENT, getCurrentTime: () => new Date() }),
  );

  useEffect(() => {
    void Promise.allSettled([services.files.deleteTemporaryFiles(), loadStores(stores)]);
  }, [services, stores]);

  return <StoresContext value={stores}>{children}</StoresContext>;
}
