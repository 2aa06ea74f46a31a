import { App } from '@leeward/mobile/src/App';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { createDevelopmentServices } from './createDevelopmentServices';

const servicesPromise = createDevelopmentServices();

function AppWithServices(): ReactElement {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(function DevelopmentApp() {
  return (
    <Suspense>
      <AppWithServices />
    </Suspense>
  );
});
