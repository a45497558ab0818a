import { setTimeout } from 'node:timers/promises';

import type { ErrorResponse } from '@luumo/contract/errors';
import { isAxiosError } from 'axios';
import { io, type Socket } from 'socket.io-client';

import { getInstance, type Deployment } from './deployment';

const RETRY_DELAY_MS = 200;
const RETRY_TIMEOUT_MS = 45_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

/** What the clients observed. */
export interface Journal {
  acknowledgedIds: Record<'uploads' | 'listings' | 'messages' | 'orders' | 'boosts', string[]>;
  verifiedSessions: { token: string; phone: string }[];
  retryCount: number;
}

export interface Client {
  /** The index of the instance that gets the first attempt of each request. */
  instanceIndex: number;
  deployment: Deployment;
  journal: Journal;
}

/** Returns the code of an HTTP or socket refusal, and undefined for a failed connection. */
export function getErrorCode(error: unknown): string | undefined {
  const response = isAxiosError(error) ? error.response : error;
  const { data } = (response ?? {}) as { data?: Partial<ErrorResponse> };
  return data === undefined ? undefined : (data.error?.code ?? 'malformed_response');
}

/** Retries as the app does, alternating between the instances as a proxy would. */
export async function sendWithRetry<Result>(
  { instanceIndex, deployment, journal }: Client,
  sendRequest: (url: string) => Promise<Result>,
): Promise<Result> {
  const deadlineMs = Date.now() + RETRY_TIMEOUT_MS;
  for (let attempt = 0; ; attempt += 1) {
    try {
      return await sendRequest(getInstance(deployment, instanceIndex + attempt).url);
    } catch (error) {
      const isRetryable = [undefined, 'service_unavailable', 'code_delivery_failed'].includes(
        getErrorCode(error),
      );
      if (!isRetryable || Date.now() > deadlineMs) throw error;
      journal.retryCount += 1;
      await setTimeout(RETRY_DELAY_MS);
    }
  }
}

export async function withSocket(
  url: string,
  token: string,
  useSocket: (socket: Socket) => Promise<void>,
): Promise<void> {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  try {
    await new Promise<void>((resolve, reject) => {
      socket.on('connect', resolve).on('connect_error', reject);
      socket.io.on('close', (reason) => reject(new Error(`The socket closed: ${reason}`)));
    });
    await useSocket(socket);
  } finally {
    socket.close();
  }
}

export function sendSocketMessage(url: string, token: string, message: object): Promise<void> {
  return withSocket(url, token, async (socket) => {
    const data = (await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck('message:send', message)) as Partial<ErrorResponse>;
    if (data.error) throw Object.assign(new Error(data.error.message), { data });
  });
}
