import { MAX_JSON_BYTES } from '@luumo/contract/limits';
import type { ClientToServerEvents } from '@luumo/contract/socketEvents';
import type { z } from 'zod';

import type { AppContext } from '../context';
import { AppError, createValidationError } from '../errors';
import type { Viewer } from '../viewer';
import { authenticateSocket } from './authentication';
import { handleSocketError } from './socketErrors';
import type { ClientSocket } from './socketServer';

type EventHandler = (payload: unknown, viewer: Viewer, socket: ClientSocket) => Promise<object>;

function getPayloadBytes(payload: unknown): number {
  try {
    return Buffer.byteLength(JSON.stringify(payload) ?? '');
  } catch (cause) {
    // Deep nesting overflows the stack of JSON.stringify.
    throw new AppError('bad_request', { cause });
  }
}

export function parsePayload<Payload>(schema: z.ZodType<Payload>, payload: unknown): Payload {
  if (getPayloadBytes(payload) > MAX_JSON_BYTES) throw new AppError('body_too_large');
  const result = schema.safeParse(payload);
  if (!result.success) throw createValidationError(result.error.issues);
  return result.data;
}

function isAcknowledgement(value: unknown): value is (response: object) => void {
  return typeof value === 'function';
}

/** Authenticates each event, and acknowledges it with its handler's result or with an error. */
export function registerEventHandlers(
  context: AppContext,
  handlers: Record<keyof ClientToServerEvents, EventHandler>,
): void {
  const handlersByName = new Map<unknown, EventHandler>(Object.entries(handlers));

  async function handleEvent(socket: ClientSocket, name: unknown, args: unknown[]): Promise<void> {
    const acknowledge = args.find(isAcknowledgement);
    try {
      const handler = handlersByName.get(name);
      if (!handler) throw new AppError('bad_request');
      const result = await handler(args[0], await authenticateSocket(context, socket), socket);
      acknowledge?.(result);
    } catch (error) {
      const response = handleSocketError(context.logger, error);
      acknowledge?.(response);
      if (response.error.code === 'unauthenticated') socket.disconnect(true);
    }
  }

  context.io.on('connection', (socket) => {
    // One event at a time, so that a burst keeps its order and holds one database connection.
    let previousEvent = Promise.resolve();
    socket.onAny((name: unknown, ...args: unknown[]) => {
      previousEvent = previousEvent.then(() => handleEvent(socket, name, args));
    });
  });
}
