import assert from 'node:assert/strict';

import { CREDIT_PRICE_XAF } from '@luumo/contract/pricing';

import { createApiClient } from '../apiClient';
import { waitUntil } from '../waitUntil';
import type { Journal } from './client';
import { getInstance, type Deployment } from './deployment';
import type { Trader } from './traders';

// A check that died with its instance is repeated by the sweep of the next minute.
const SETTLEMENT_TIMEOUT_MS = 150_000;

export function waitForSettlement({ database }: Deployment): Promise<void> {
  const query = database
    .selectFrom('orders')
    .select('id')
    .where('status', 'not in', ['succeeded', 'failed']);
  return waitUntil(
    'every order has succeeded or failed',
    async () => (await query.executeTakeFirst()) === undefined,
    SETTLEMENT_TIMEOUT_MS,
  );
}

function assertSameRows(actual: unknown[][], expected: unknown[][]): void {
  assert.deepEqual(actual.toSorted(), expected.toSorted());
}

/** Compares the orders, the ledger and the balances with the records of the operators. */
export async function checkLedger(
  deployment: Deployment,
  { acknowledgedIds }: Journal,
  traders: Trader[],
): Promise<void> {
  const { database, standIns } = deployment;
  const orders = await database.selectFrom('orders').selectAll().execute();
  assertSameRows(
    orders.map(({ providerRef, status, amountXaf }) => [providerRef, status, amountXaf]),
    standIns.payments.map(({ id, status, amountXaf }) => [id, status, amountXaf]),
  );

  const entries = await database.selectFrom('creditEntries').selectAll().execute();
  const topUps = entries.filter(({ reason }) => reason === 'topup');
  const charges = entries.filter(({ reason }) => reason !== 'topup');
  const paidPayments = standIns.payments.filter(({ status }) => status === 'succeeded');
  assertSameRows(
    topUps.map(({ providerRef, delta }) => [providerRef, delta * CREDIT_PRICE_XAF]),
    paidPayments.map(({ id, amountXaf }) => [id, amountXaf]),
  );
  assert.equal(charges.length, acknowledgedIds.boosts.length);

  for (const { account, payerPhone } of traders) {
    const paidXaf = paidPayments
      .filter((payment) => payment.payerPhone === payerPhone)
      .reduce((total, { amountXaf }) => total + amountXaf, 0);
    const spentCredits = charges
      .filter(({ userId }) => userId === account.user.id)
      .reduce((total, { delta }) => total - delta, 0);
    const api = createApiClient(getInstance(deployment, 0).url, account.token);
    const { data } = await api.get<{ balance: number }>('/credits/balance');
    assert.equal(data.balance, paidXaf / CREDIT_PRICE_XAF - spentCredits);
  }
}
