import { expect } from 'vitest';

import { isHealthy } from '../../../dev/serverProcess';
import { createAccount } from '../../support/accounts';
import { connectSocket, createChat, sendMessage, waitForEvent } from '../../support/chat';
import { placeOrder } from '../../support/credits';
import { getFailure } from '../../support/failures';
import { registerPushToken } from '../../support/pushes';
import { test } from './processTest';

test('a database that refuses connections is named at startup', async ({
  startServer,
  database,
}) => {
  await database.cutConnections();
  await expect(startServer()).rejects.toThrow('DATABASE_URL: Cannot connect to PostgreSQL');
});

test('a media directory that cannot be written is named at startup', async ({ startServer }) => {
  await expect(startServer({ MEDIA_DIR: 'package.json' })).rejects.toThrow(
    'MEDIA_DIR: Cannot write',
  );
});

test('a request in progress completes after repeated SIGTERMs', async ({ startServer }) => {
  const server = await startServer();
  const { servers, payments } = server.standIns;
  servers.orange.stalledPaths = /mp\/pay$/;
  const order = placeOrder(await createAccount(server));
  await expect.poll(() => payments).toHaveLength(1);

  void server.stop('SIGTERM');
  await expect.poll(() => isHealthy(server.url)).toBe(false);
  const exitCode = server.stop('SIGTERM');
  servers.orange.stalledPaths = undefined;

  expect((await order).providerRef).toBe(payments[0].id);
  expect(await exitCode).toBe(0);
});

test('a lost database gives service_unavailable over HTTP and the socket', async ({
  startServer,
  database,
}) => {
  const server = await startServer();
  const { buyer, conversationId } = await createChat(server);
  const socket = await connectSocket(server, buyer);
  await database.cutConnections();

  expect(await getFailure(buyer.api.get('/me'))).toMatchObject({
    status: 503,
    code: 'service_unavailable',
  });
  const { error } = await socket.emitWithAck('conversation:join', { conversationId });
  expect(error.code).toBe('service_unavailable');
});

test('a job that ends during a database outage does not end the process', async ({
  startServer,
  database,
}) => {
  const server = await startServer();
  const { servers, pushes } = server.standIns;
  const { buyer, seller, conversationId } = await createChat(server);
  await registerPushToken(seller);
  servers.push.stalledPaths = /push/;
  await sendMessage(buyer, conversationId);
  await expect.poll(() => pushes).toHaveLength(1);

  await database.cutConnections();
  servers.push.stalledPaths = undefined;
  await expect.poll(server.getOutput).toContain('Background query failed');
  await database.allowConnections();

  await sendMessage(buyer, conversationId);
  await expect.poll(() => pushes).toHaveLength(2);
});

test('sockets are told to reconnect after a database outage', async ({ startServer, database }) => {
  const server = await startServer();
  const socket = await connectSocket(server, await createAccount(server));
  const disconnection = waitForEvent(socket, 'disconnect');
  await database.cutConnections();
  await database.allowConnections();
  expect(await disconnection).toBe('transport close');
});
