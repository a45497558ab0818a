import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, test, vi } from 'vitest';

import { createAccount } from '../../support/accounts';
import { startTestStack } from '../../support/testStack';

const stack = await startTestStack({ REQUEST_TIMEOUT_MS: '6000', LOG_LEVEL: 'silent' });
afterAll(() => stack.close());

function openConnection({ url }) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  return socket.on('error', () => socket.destroy()).resume();
}

/** Announces a body of 60,000 bytes and sends only `bodyStart`. */
function startRequest(
  urlPath = '/auth/otp/request',
  headers = ['Content-Type: application/json'],
  bodyStart = '{',
) {
  const socket = openConnection(stack);
  const head = [`POST ${urlPath} HTTP/1.1`, 'Host: localhost', 'Content-Length: 60000', ...headers];
  socket.write([...head, '', bodyStart].join('\r\n'));
  return socket;
}

test('the connection of a stalled body is closed', async () => {
  const socket = startRequest();
  await expect.poll(() => socket.closed).toBe(true);
});

test('the connection of a body that arrives too slowly is closed', async ({ onTestFinished }) => {
  const socket = startRequest();
  const timer = setInterval(() => socket.write(' '), 50);
  onTestFinished(() => clearInterval(timer));
  await expect.poll(() => socket.closed).toBe(true);
});

test('a stalled upload leaves no temporary file', async ({ onTestFinished }) => {
  const { token } = await createAccount(stack);
  const directory = await mkdtemp(path.join(tmpdir(), 'luumo-uploads-'));
  vi.stubEnv('TMPDIR', directory);
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await rm(directory, { recursive: true });
  });

  startRequest(
    '/media',
    [`Authorization: Bearer ${token}`, 'Content-Type: multipart/form-data; boundary=b'],
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nstart of a photo',
  );
  await expect.poll(() => readdir(directory, { recursive: true })).toHaveLength(2);
  await expect.poll(() => readdir(directory)).toEqual([]);
});

test('shutdown closes a connection that has sent no request', async () => {
  const closingStack = await startTestStack();
  const socket = openConnection(closingStack);
  await once(closingStack.app.server.server, 'connection');
  const shutdown = closingStack.close();
  await expect.poll(() => socket.closed).toBe(true);
  await shutdown;
});
