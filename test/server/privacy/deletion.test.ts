import { readdir } from 'node:fs/promises';

import { expect } from 'vitest';

import { signInByEmail } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { connectSocket, getMessages, waitForEvent } from '../../support/chat';
import { getBalance, placeOrder, topUpCredits } from '../../support/credits';
import { getFailure } from '../../support/failures';
import { suspendAccount } from '../../support/moderation';
import { createPendingLink } from '../../support/partners';
import { test as serverTest } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';
import { createFullAccount, OTHER_MARKER, OWNER_MARKER, OWNER_OFFER_XAF } from './fullAccount';

const test = serverTest.extend({
  deleted: [
    async ({ stack }, provide) => {
      const account = await createFullAccount(stack);
      const { data: dataExport } = await account.owner.api.get('/me/export');
      await account.owner.api.delete('/me');
      await stack.waitForJobs();
      await provide({ ...account, dataExport });
    },
    { scope: 'file' },
  ],
});

/** Searches every row of every table, the job queue included. */
async function findTablesContaining({ app }: TestStack, texts: string[]) {
  const { pool } = app.context;
  const { rows: tables } = await pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const patterns = texts.map((text) => `%${text}%`);
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${name} AS record WHERE record::text ILIKE ANY ($1)`,
      [patterns],
    );
    if (rowCount) tableNames.push(name);
  }
  return tableNames;
}

test('no table keeps the name, address, number, texts or offers', async ({ stack, deleted }) => {
  const { email, phone } = deleted.owner.user;
  const texts = [OWNER_MARKER, email, phone.slice(4), String(OWNER_OFFER_XAF)];
  expect(await findTablesContaining(stack, texts)).toEqual([]);
});

test('the other user’s data remains', async ({ stack, deleted }) => {
  expect(await findTablesContaining(stack, [deleted.other.user.email])).toEqual(['public.users']);
});

test('only shared threads and moderation records still refer to the user id', async ({
  stack,
  deleted,
}) => {
  expect((await findTablesContaining(stack, [deleted.owner.user.id])).sort()).toEqual([
    'public.conversation_participants',
    'public.conversations',
    'public.messages',
    'public.report_cases',
    'public.reports',
    'public.users',
  ]);
});

test('the media store keeps none of the files', async ({ stack, deleted }) => {
  const fileNames = (await readdir(stack.mediaDirectory, { recursive: true })).join();
  const { uploads } = deleted.dataExport;
  expect(uploads.length).toBeGreaterThan(4);
  expect(uploads.filter(({ storageKey }) => fileNames.includes(storageKey))).toEqual([]);
});

test('orders remain without their user and payer number', async ({ stack, deleted }) => {
  const { orders } = deleted.dataExport;
  const rows = await stack.app.context.database
    .selectFrom('orders')
    .select(['userId', 'payerPhone', 'amountXaf'])
    .where(
      'id',
      'in',
      orders.map(({ id }) => id),
    )
    .execute();
  expect(rows).toEqual(Array(3).fill({ userId: null, payerPhone: null, amountXaf: 5000 }));
});

test('the other side of a chat keeps only their own message texts', async ({ deleted }) => {
  const messages = await getMessages(deleted.other, deleted.conversationId);
  expect(messages.flatMap(({ body }) => body ?? [])).toEqual([`${OTHER_MARKER} reply`]);
});

test('a deleted partner’s badge leaves the listings that it recommended', async ({ deleted }) => {
  const { data } = await deleted.other.api.get(`/listings/${deleted.otherListing.id}`);
  expect(data).toMatchObject({ partners: [], isRecommended: false });
});

test('the token is refused as that of a deleted account', async ({ deleted }) => {
  expect(await getFailure(deleted.owner.api.get('/me'))).toMatchObject({
    status: 401,
    code: 'account_deleted',
  });
});

test('signing in again creates a new, empty account', async ({ stack, deleted }) => {
  const { api, user } = await signInByEmail(stack, deleted.owner.user.email);
  expect(user.id).not.toBe(deleted.owner.user.id);
  expect((await api.get('/me/export')).data).toMatchObject({
    listings: [],
    orders: [],
    messages: [],
    creditEntries: [],
  });
  await api.delete('/me');
});

test('the hash of a token is dropped when its session would have expired', async ({ stack }) => {
  const { api } = await createAccount(stack);
  await api.delete('/me');
  await stack.advanceTime({ days: 181 });
  expect((await getFailure(api.get('/me'))).code).toBe('unauthenticated');
});

test('open sockets are closed', async ({ stack }) => {
  const account = await createAccount(stack);
  const disconnection = waitForEvent(await connectSocket(stack, account), 'disconnect');
  await account.api.delete('/me');
  expect(await disconnection).toBe('io server disconnect');
});

test('a seller is refunded when the asked partner deletes their account', async ({ stack }) => {
  const { seller, partner } = await createPendingLink(stack);
  await partner.api.delete('/me');
  expect(await getBalance(seller)).toBe(50);
});

test('the summary names the credits and the pending payment', async ({ stack }) => {
  const account = await createAccount(stack);
  await topUpCredits(stack, account);
  await placeOrder(account, { packId: 'pack_120' });
  expect((await account.api.get('/me/deletion-summary')).data).toEqual({
    balance: 50,
    pendingPaymentXaf: 12000,
  });
});

test.for([
  [364, 'suspended'],
  [366, 'active'],
])(
  'a suspended user who returns %i days after deletion is %s',
  async ([days, expectedStatus], { stack }) => {
    const account = await createAccount(stack);
    await suspendAccount(stack, account);
    await account.api.delete('/me');
    stack.clock.advance({ days });
    expect((await signInByEmail(stack, account.user.email)).user.status).toBe(expectedStatus);
  },
);
