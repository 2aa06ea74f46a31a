import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { REQUEST_TIMEOUT_MS } from '../httpClient';

import { HEARTBEAT_INTERVAL_MS, openRoomSocket } from './roomSocket';

const SYNC_EVENT = { data: '{"type":"sync","sequence":4}' };

function openTestSocket() {
  const sockets: FakeSocket[] = [];
  class FakeSocket {
    send = vi.fn();
    close = vi.fn();
    onopen?: () => void;
    onclose?: () => void;
    onmessage?: (event: { data: string }) => void;
    constructor() {
      sockets.push(this);
    }
  }
  vi.stubGlobal('WebSocket', FakeSocket);
  const listener = { onFrame: vi.fn(), onDisconnect: vi.fn() };
  return { ...listener, sockets, unsubscribe: openRoomSocket('wss://server.invalid', 'secret', listener) };
}

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('the first frame carries the token', () => {
  const { sockets } = openTestSocket();

  sockets[0]?.onopen?.();

  expect(sockets[0]?.send).toHaveBeenCalledExactlyOnceWith('{"type":"authenticate","token":"secret"}');
});

test('an unanswered ping counts as a disconnect', () => {
  const { sockets, onDisconnect } = openTestSocket();
  sockets[0]?.onmessage?.(SYNC_EVENT);

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + REQUEST_TIMEOUT_MS);

  expect(sockets[0]?.send).toHaveBeenLastCalledWith('{"type":"ping"}');
  expect(onDisconnect).toHaveBeenCalledOnce();
});

test('an answered ping keeps the connection', () => {
  const { sockets, onDisconnect } = openTestSocket();
  sockets[0]?.onmessage?.(SYNC_EVENT);
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  sockets[0]?.onmessage?.(SYNC_EVENT);
  vi.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(onDisconnect).not.toHaveBeenCalled();
});

test('the reconnect delay doubles', () => {
  const { sockets } = openTestSocket();
  sockets[0]?.onclose?.();
  vi.advanceTimersByTime(1000);
  sockets[1]?.onclose?.();

  vi.advanceTimersByTime(1999);
  expect(sockets).toHaveLength(2);
  vi.advanceTimersByTime(1);
  expect(sockets).toHaveLength(3);
});

test.each(['<html>', '{}', 'null'])('the invalid frame %s closes the connection', (data) => {
  const { sockets, onFrame } = openTestSocket();

  sockets[0]?.onmessage?.({ data });

  expect(onFrame).not.toHaveBeenCalled();
  expect(sockets[0]?.close).toHaveBeenCalledOnce();
});

test('unsubscribing cancels a pending reconnect', () => {
  const { sockets, unsubscribe } = openTestSocket();
  sockets[0]?.onclose?.();

  unsubscribe();

  expect(vi.getTimerCount()).toBe(0);
});
