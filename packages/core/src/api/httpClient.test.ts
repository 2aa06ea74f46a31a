import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createHttpClient } from './httpClient';

async function createClientForServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => {
    vi.useRealTimers();
    server.close().closeAllConnections();
  });
  await once(server, 'listening');
  return createHttpClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

async function requestReply(status: number, body: string) {
  const sendRequest = await createClientForServer((_, response) => response.writeHead(status).end(body));
  return sendRequest({ url: '/' });
}

test('resolves with the JSON body', async () => {
  expect(await requestReply(200, '{"status":"ok"}')).toEqual({ status: 'ok' });
});

test('resolves with null for status 204', async () => {
  expect(await requestReply(204, '')).toBeNull();
});

test('rejects with the details of the server’s error', async () => {
  const details = { code: 'muted', message: 'Muted.', mutedUntil: '2027-01-09T00:00:00Z' };

  await expect(requestReply(403, JSON.stringify(details))).rejects.toMatchObject({ details });
});

test.each([
  [200, '<html>Sign in to this network</html>'],
  [200, '{"items":['],
  [401, '<html>Proxy login</html>'],
  [502, ''],
])('status %i with the body "%s" is an invalid reply', async (status, body) => {
  await expect(requestReply(status, body)).rejects.toMatchObject({ details: { code: 'invalid_reply' } });
});

test('a server that has not replied after 10 s counts as offline', async () => {
  const sendRequest = await createClientForServer(() => undefined);
  vi.useFakeTimers();

  const request = sendRequest({ url: '/' });
  vi.advanceTimersByTime(10_000);

  await expect(request).rejects.toMatchObject({ details: { code: 'offline' } });
});
