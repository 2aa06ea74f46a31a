import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createInMemoryFiles } from '@leeward/dev/stand-ins/files';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createContentApi } from '../../api/contentApi';
import { REQUEST_TIMEOUT_MS } from '../../api/httpClient';
import { buildBundle } from '../../domain/content/testing/samples';

import { createContentStore } from './contentStore';

type SendReply = (response: ServerResponse) => unknown;

const BUNDLES = { en: buildBundle(), de: buildBundle({ locale: 'de' }) };
const UPDATE_JSON = JSON.stringify(buildBundle({ version: 20 }));
const JSON_HEADERS = { 'Content-Type': 'application/json' };
const HTML_HEADERS = { 'Content-Type': 'text/html' };

/** Runs one update check through the real HTTP client against a loopback server. */
async function checkForUpdate(sendReply: SendReply) {
  const server = createServer((_, response) => void sendReply(response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  vi.stubEnv('no_proxy', '127.0.0.1');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => {
    vi.useRealTimers();
    vi.unstubAllEnvs();
    server.close().closeAllConnections();
  });

  const files = createInMemoryFiles();
  const contentApi = createContentApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  const store = createContentStore({
    files,
    contentApi,
    bundledContent: { bundles: BUNDLES, mediaPaths: [] },
  });
  await store.checkForUpdate('en');
  return { version: store.getState().bundles.en.version, fileCount: files.values.size };
}

test('a valid reply is cached and activated', async () => {
  const result = await checkForUpdate((response) => response.writeHead(200, JSON_HEADERS).end(UPDATE_JSON));

  expect(result).toEqual({ version: 20, fileCount: 1 });
});

test.each<[string, SendReply]>([
  ['has nothing newer', (response) => response.writeHead(204).end()],
  ['hangs', () => vi.advanceTimersByTime(REQUEST_TIMEOUT_MS)],
  ['drops the connection', (response) => response.destroy()],
  ['returns an HTML page', (response) => response.writeHead(200, HTML_HEADERS).end('<h1>Hotel Wi-Fi</h1>')],
  ['returns an HTML error', (response) => response.writeHead(502, HTML_HEADERS).end('<h1>Bad gateway</h1>')],
  ['returns invalid JSON', (response) => response.writeHead(200, JSON_HEADERS).end(UPDATE_JSON.slice(0, -9))],
  ['returns JSON of another shape', (response) => response.writeHead(200, JSON_HEADERS).end('[]')],
])('a server that %s changes nothing', async (_, sendReply) => {
  expect(await checkForUpdate(sendReply)).toEqual({ version: 10, fileCount: 0 });
});
