import type { AppContext } from '../context';
import { AppError } from '../errors';
import type { HttpServer } from '../http/httpServer';
import { findViewer } from '../modules/auth/sessions';
import type { Viewer } from '../viewer';
import { getSessionRoom, getUserRoom } from './rooms';
import { handleSocketError } from './socketErrors';
import type { ClientSocket } from './socketServer';

const SESSION_CHECK_INTERVAL_MS = 30_000;

export async function authenticateSocket(
  context: AppContext,
  socket: ClientSocket,
): Promise<Viewer> {
  const token: unknown = socket.handshake.auth.token;
  const viewer = typeof token === 'string' ? await findViewer(context, token) : undefined;
  if (!viewer) throw new AppError('unauthenticated');
  return viewer;
}

/** Covers a revocation that raced a handshake, or whose broadcast did not reach this instance. */
export async function disconnectEndedSessions({ database, clock, io }: AppContext): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  const sessionIds = sockets.map(({ data }) => data.sessionId);
  const validSessions = await database
    .selectFrom('sessions')
    .select('id')
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(sessionIds))))
    .where('expiresAt', '>', clock.now())
    .execute();
  const validIds = new Set(validSessions.map(({ id }) => id));
  for (const socket of sockets) {
    if (!validIds.has(socket.data.sessionId)) socket.disconnect(true);
  }
}

export function registerSocketAuthentication(server: HttpServer, context: AppContext): void {
  async function admitSocket(socket: ClientSocket): Promise<void> {
    const { userId, sessionId } = await authenticateSocket(context, socket);
    socket.data.sessionId = sessionId;
    await socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
  }

  context.io.use((socket, next) => {
    admitSocket(socket).then(
      () => next(),
      (error: unknown) => {
        const data = handleSocketError(context.logger, error);
        next(Object.assign(new Error(data.error.message), { data }));
      },
    );
  });

  const timer = setInterval(() => {
    disconnectEndedSessions(context).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'Socket session check failed');
    });
  }, SESSION_CHECK_INTERVAL_MS).unref();
  server.addHook('preClose', (done) => {
    clearInterval(timer);
    done();
  });
}
