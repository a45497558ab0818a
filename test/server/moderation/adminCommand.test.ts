import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parse as parseCsv } from 'csv-parse/sync';
import { expect, onTestFinished } from 'vitest';

import { signInByEmail } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { topUpCredits } from '../../support/credits';
import { getFailure } from '../../support/failures';
import { createModerator, getHistory, suspendAccount } from '../../support/moderation';
import { createBusinessProfile } from '../../support/partners';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';
import { getUser } from './queries';

function runAdmin(stack: TestStack, commandLine: string, environment = {}) {
  const nodeArguments = ['--import', 'tsx', 'server/src/admin.ts', ...commandLine.split(' ')];
  const env = { ...process.env, DATABASE_URL: stack.databaseUrl, ...environment };
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

function liftSuspension(stack: TestStack, email: string) {
  const { SECRET_KEY } = stack.app.context.settings;
  return runAdmin(stack, `suspension lift ${email}`, { SECRET_KEY });
}

async function createSuspendedAddress(stack: TestStack) {
  const account = await createAccount(stack);
  await suspendAccount(stack, account);
  await account.api.delete('/me');
  return account.user.email;
}

async function createOrder(stack: TestStack, columns) {
  const { id } = await topUpCredits(stack, await createAccount(stack));
  const { database } = stack.app.context;
  await database.updateTable('orders').set(columns).where('id', '=', id).execute();
  return id;
}

function createOutputPath() {
  const outputPath = join(tmpdir(), `luumo-orders-${randomUUID()}.csv`);
  onTestFinished(() => rm(outputPath, { force: true }));
  return outputPath;
}

async function exportDay(stack: TestStack, date: string) {
  const outputPath = createOutputPath();
  await runAdmin(stack, `orders export --from ${date} --to ${date} --output ${outputPath}`);
  return parseCsv(await readFile(outputPath), { columns: true });
}

test('moderator grant accepts an address in any letter case, and is logged', async ({ stack }) => {
  const account = await createAccount(stack);
  const result = await runAdmin(stack, `moderator grant ${account.user.email.toUpperCase()}`);
  expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('role moderator') });
  expect(await getHistory(account, account.user.id)).toMatchObject([
    { kind: 'grant_moderator', isAdminCommand: true },
  ]);
});

test('moderator revoke applies to an existing session', async ({ stack }) => {
  const { api, user } = await createModerator(stack);
  await runAdmin(stack, `moderator revoke ${user.email}`);
  expect((await getFailure(api.get('/moderation/reports'))).status).toBe(403);
});

test('partner grant and revoke set the flag', async ({ stack }) => {
  const account = await createAccount(stack);
  const { id } = await createBusinessProfile(account);
  const getProfile = async () => (await getUser(account)).profiles.find((item) => item.id === id);
  await runAdmin(stack, `partner grant ${id.toUpperCase()}`);
  expect((await getProfile()).isPartner).toBe(true);
  await runAdmin(stack, `partner revoke ${id}`);
  expect((await getProfile()).isPartner).toBe(false);
});

test.for([
  ['No account has the address', 'moderator grant nobody@luumo.example'],
  ['No profile has the id', `partner grant ${randomUUID()}`],
  ['Expected a date as YYYY-MM-DD', 'orders export --from 2027-02-30'],
])('a failure exits with 1 and prints "%s"', async ([message, commandLine], { stack }) => {
  const result = await runAdmin(stack, commandLine);
  expect(result).toEqual({ exitCode: 1, stdout: '', stderr: expect.stringContaining(message) });
});

test('suspension lift clears the address of a deleted account', async ({ stack }) => {
  const email = await createSuspendedAddress(stack);
  await liftSuspension(stack, email);
  expect((await signInByEmail(stack, email)).user.status).toBe('active');
});

test('suspension lift reactivates an account that inherited a suspension', async ({ stack }) => {
  const account = await signInByEmail(stack, await createSuspendedAddress(stack));
  expect(account.user.status).toBe('suspended');
  await liftSuspension(stack, account.user.email);
  expect((await getUser(account)).status).toBe('active');
});

test('orders export selects and prints dates in Cameroon’s time', async ({ stack }) => {
  const id = await createOrder(stack, { createdAt: '2020-02-29T23:30:00Z' });
  await createOrder(stack, { createdAt: '2020-03-01T23:30:00Z' });
  expect(await exportDay(stack, '2020-03-01')).toMatchObject([
    { order_id: id, created_at: '2020-03-01 00:30:00', amount_xaf: '5000', status: 'succeeded' },
  ]);
});

test('orders export escapes a value that a spreadsheet would run', async ({ stack }) => {
  await createOrder(stack, { createdAt: '2020-06-01T12:00:00Z', receiptId: '=1+1' });
  expect(await exportDay(stack, '2020-06-01')).toMatchObject([{ receipt_id: "'=1+1" }]);
});

test('orders export does not overwrite a file', async ({ stack }) => {
  const outputPath = createOutputPath();
  await writeFile(outputPath, 'earlier export');
  const result = await runAdmin(stack, `orders export --output ${outputPath}`);
  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('already exists') });
  expect(await readFile(outputPath, 'utf8')).toBe('earlier export');
});
