import { randomBytes } from 'node:crypto';

import type { Page, WebSocketRoute } from '@playwright/test';

export interface NetworkControls {
  /** Cuts the API and its sockets. The app's own files still load, as they do on a phone. */
  setOnline: (isOnline: boolean) => Promise<void>;
  /** Closes and refuses WebSockets while HTTP keeps working. */
  setSocketsAvailable: (isAvailable: boolean) => Promise<void>;
}

/** A cookie carries the state because it can be set before the first page loads and survives a reload. */
const OFFLINE_COOKIE = 'e2e-offline';

function overrideOnlineStatus(cookieName: string): void {
  Object.defineProperty(navigator, 'onLine', { get: () => !document.cookie.includes(`${cookieName}=true`) });
}

/** A distinct X-Forwarded-For value keeps tests from sharing the server's per-client rate limits. */
export function createClientHeaders(): Record<string, string> {
  return { 'x-forwarded-for': `10.${randomBytes(3).join('.')}` };
}

export async function emulateNetwork(page: Page, appUrl: string, apiUrl: string): Promise<NetworkControls> {
  const context = page.context();
  const clientHeaders = createClientHeaders();
  const isApiUrl = (url: URL): boolean => url.host === new URL(apiUrl).host;
  const sockets: WebSocketRoute[] = [];
  const state = { isOnline: true, areSocketsAvailable: true };

  await context.addInitScript(overrideOnlineStatus, OFFLINE_COOKIE);
  await context.route(`${apiUrl}/**`, (route) =>
    state.isOnline
      ? route.fallback({ headers: { ...route.request().headers(), ...clientHeaders } })
      : route.abort('internetdisconnected'),
  );
  await context.routeWebSocket(isApiUrl, async (socket) => {
    if (state.isOnline && state.areSocketsAvailable) sockets.push(socket, socket.connectToServer());
    else await socket.close();
  });

  const closeSockets = async (): Promise<void> => {
    await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  };

  return {
    setOnline: async (isOnline) => {
      state.isOnline = isOnline;
      await context.addCookies([{ name: OFFLINE_COOKIE, value: String(!isOnline), url: appUrl }]);
      await page.evaluate((type) => window.dispatchEvent(new Event(type)), isOnline ? 'online' : 'offline');
      if (!isOnline) await closeSockets();
    },
    setSocketsAvailable: async (isAvailable) => {
      state.areSocketsAvailable = isAvailable;
      if (!isAvailable) await closeSockets();
    },
  };
}
