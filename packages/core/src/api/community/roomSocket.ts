import { REQUEST_TIMEOUT_MS } from '../httpClient';
import type { ApiSchemas } from '../schemas';

import { requireKey } from './replyChecks';
import type { RoomListener } from './types';

type ServerFrame = ApiSchemas['SocketServerFrame'];

export const HEARTBEAT_INTERVAL_MS = 25_000;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

function parseFrame(text: string): ServerFrame | null {
  try {
    return requireKey<ServerFrame>('sequence')(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Opens one connection. It calls `onDisconnect` at most once, and never after the returned function. */
function openConnection(url: string, token: string, { onFrame, onDisconnect }: RoomListener): () => void {
  const socket = new WebSocket(url);
  // A phone does not report a dead connection, so the handshake and every ping have a deadline.
  let timeout = setTimeout(abandonConnection, REQUEST_TIMEOUT_MS);

  function closeConnection(): void {
    clearTimeout(timeout);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }

  function abandonConnection(): void {
    closeConnection();
    onDisconnect();
  }

  function sendFrame(frame: ApiSchemas['SocketClientFrame']): void {
    socket.send(JSON.stringify(frame));
  }

  function sendPing(): void {
    timeout = setTimeout(abandonConnection, REQUEST_TIMEOUT_MS);
    sendFrame({ type: 'ping' });
  }

  socket.onopen = () => sendFrame({ type: 'authenticate', token });
  socket.onclose = abandonConnection;
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    const frame = parseFrame(data);
    if (frame?.type === 'sync') {
      clearTimeout(timeout);
      timeout = setTimeout(sendPing, HEARTBEAT_INTERVAL_MS);
    }
    if (frame) onFrame(frame);
    else abandonConnection();
  };

  return closeConnection;
}

/** Keeps a socket to `url` open, with exponential backoff, until the returned function is called. */
export function openRoomSocket(url: string, token: string, listener: RoomListener): () => void {
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let closeConnection: () => void;

  function connect(): void {
    closeConnection = openConnection(url, token, {
      onFrame: (frame) => {
        reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
        listener.onFrame(frame);
      },
      onDisconnect: () => {
        reconnectTimeout = setTimeout(connect, reconnectDelayMs);
        reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
        listener.onDisconnect();
      },
    });
  }

  connect();
  return () => {
    clearTimeout(reconnectTimeout);
    closeConnection();
  };
}
