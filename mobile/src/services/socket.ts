import type { ClientToServerEvents, ServerToClientEvents } from '@luumo/contract/socketEvents';
import { io, type Socket } from 'socket.io-client';

import { resolveApiUrl } from './httpClient';
import { queryClient } from './queryClient';

type AppSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

const REJECTION_RETRY_DELAY_MS = 3000;
export const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

let appSocket: AppSocket | undefined;

/** The app's one socket. It is created on first use, once the server's address is set. */
export function getSocket(): AppSocket {
  // Long polling would need sticky sessions in front of several server instances.
  appSocket ??= io(resolveApiUrl('/'), { autoConnect: false, transports: ['websocket'] });
  return appSocket;
}

/** Keeps the socket connected with `token` until the returned function is called. */
export function connectSocket(token: string): () => void {
  const socket = getSocket();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects by itself unless the server refused or closed the connection. That may be
  // a passing fault, so only a 401 from the refetch of the user ends the session.
  function retryAfterRejection(): void {
    if (socket.active) return;
    void queryClient.invalidateQueries({ queryKey: ['me'] }, { cancelRefetch: false });
    retryTimer = setTimeout(() => socket.connect(), REJECTION_RETRY_DELAY_MS);
  }

  socket.auth = { token };
  socket.on('connect_error', retryAfterRejection).on('disconnect', retryAfterRejection).connect();
  return () => {
    clearTimeout(retryTimer);
    socket.off('connect_error', retryAfterRejection).off('disconnect', retryAfterRejection);
    socket.disconnect();
  };
}
