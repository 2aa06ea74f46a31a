import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

// app.config.ts fails a release build unless this variable holds an HTTPS address.
const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL ?? '');

function Root(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(Root);
