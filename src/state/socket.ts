/** The app's one socket. It is open while a signed-in, online component uses it. */
import { useEffect, useState } from 'react';
import { io, type Socket } from 'socket.io-client';

import { API_URL, tokenRejected, type ApiError } from '@/shared/api';

import { useAppStore, useIsOnline, useSession } from './hooks';
import type { AppStore } from './store';

const REQUEST_TIMEOUT_MS = 10_000;
const RECONNECT_DELAY_MS = 1000;

const connections = new Map<string, { socket: Socket; userCount: number }>();

function openSocket(token: string, store: AppStore): Socket {
  const socket = io(API_URL, { transports: ['websocket'], auth: { token }, forceNew: true });

  // socket.io reconnects by itself only after a transport failure. When the server closed or
  // refused the socket, the next attempt tells whether the session was revoked.
  function reconnectIfInactive(): void {
    if (socket.active) return;
    setTimeout(() => {
      if (connections.get(token)?.socket === socket) socket.connect();
    }, RECONNECT_DELAY_MS);
  }

  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') reconnectIfInactive();
  });
  socket.on('connect_error', ({ message }) => {
    if (message !== 'unauthenticated') reconnectIfInactive();
    else if (store.getState().session?.token === token) store.dispatch(tokenRejected());
  });
  return socket;
}

function acquireSocket(token: string, store: AppStore) {
  const connection = connections.get(token) ?? { socket: openSocket(token, store), userCount: 0 };
  connections.set(token, connection);
  connection.userCount += 1;

  function releaseSocket(): void {
    connection.userCount -= 1;
    // Deferred, so that the next screen takes the socket over from the one that it replaces.
    queueMicrotask(() => {
      if (connection.userCount === 0 && connections.delete(token)) connection.socket.disconnect();
    });
  }
  return { socket: connection.socket, releaseSocket };
}

/** Returns the socket while it is connected, so an effect that depends on it reruns on reconnect. */
export function useSocket(isEnabled = true): Socket | null {
  const store = useAppStore();
  const token = useSession()?.token;
  const isOnline = useIsOnline();
  const [connectedSocket, setConnectedSocket] = useState<Socket | null>(null);

  useEffect(() => {
    if (!isEnabled || !isOnline || token === undefined) return undefined;
    const { socket, releaseSocket } = acquireSocket(token, store);
    const updateSocket = () => setConnectedSocket(socket.connected ? socket : null);
    socket.on('connect', updateSocket).on('disconnect', updateSocket);
    updateSocket();
    return () => {
      socket.off('connect', updateSocket).off('disconnect', updateSocket);
      setConnectedSocket(null);
      releaseSocket();
    };
  }, [isEnabled, isOnline, token, store]);

  return connectedSocket;
}

type SocketAnswer<Data> = { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

/** Emits an event and returns its acknowledgement. With none, the error's status is 0. */
export function emitRequest<Data>(
  socket: Socket,
  eventName: string,
  payload: object,
): Promise<SocketAnswer<Data>> {
  return socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch(() => ({ error: { status: 0, code: 'timeout' } }));
}
