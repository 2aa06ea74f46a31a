import type { Services } from '@leeward/mobile/src/services/types';
import { Platform } from 'react-native';

import { getLaunchOptions, type LaunchOptions } from './launchOptions';
import { createInMemoryApis } from './stand-ins/api/createInMemoryApis';

/** The imports are dynamic because several native modules throw when a browser evaluates them. */
async function createPlatformServices({ apiUrl, fontScale }: LaunchOptions): Promise<Services> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/createBrowserServices');
    const { configurePage } = await import('./browser/configurePage');
    configurePage(fontScale);
    return createBrowserServices(apiUrl);
  } else {
    const { createDeviceServices } = await import('@leeward/mobile/src/services/createDeviceServices');
    return createDeviceServices(apiUrl);
  }
}

export async function createDevelopmentServices(): Promise<Services> {
  const options = getLaunchOptions();
  const services = await createPlatformServices(options);
  if (!options.fakeApiMode) return services;

  const { apiConnection, ...apis } = createInMemoryApis(services.network.isOnline);
  apiConnection.setMode(options.fakeApiMode);
  return { ...services, ...apis };
}
