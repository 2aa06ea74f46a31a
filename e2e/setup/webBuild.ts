import { createServer } from 'node:http';

import { execa } from 'execa';
import sirv from 'sirv';

import { DEV_DIRECTORY } from '../../scripts/support/backend';

import { listenOnFreePort, LOOPBACK_HOST } from './loopback';
import { registerTeardown } from './teardown';

/** Exports the dev entry point for the browser, serves it and returns its URL. */
export async function serveWebBuild(outputDirectory: string): Promise<string> {
  await execa('expo', ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory], {
    cwd: DEV_DIRECTORY,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    preferLocal: true,
  });

  const server = createServer(sirv(outputDirectory, { single: true }));
  const port = await listenOnFreePort(server);
  registerTeardown(() => server.close().closeAllConnections());
  return `http://${LOOPBACK_HOST}:${port}`;
}
