import { OPERATORS } from '@luumo/contract/orders';
import { PACK_IDS } from '@luumo/contract/pricing';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { sendCallbacks } from '../../../dev/standIns/paymentCallbacks';
import { createAccount } from '../../support/accounts';
import { getBalance, getPaymentsFrom, placeOrder, waitForChecks } from '../../support/credits';
import { publishListing } from '../../support/listings';
import { createPartner, updateLink, type PartnerAccount } from '../../support/partners';
import { startTestStack, type TestStack } from '../../support/testStack';

let stack: TestStack;
let partner: PartnerAccount;

beforeAll(async () => {
  stack = await startTestStack({ PAYMENT_TIMEOUT_MS: '250', LOG_LEVEL: 'error' });
  partner = await createPartner(stack);
});

afterAll(() => stack.close());

const REFUSAL_ALLOWED = { validateStatus: (status) => status === 201 || status === 402 };

function setOperatorFault(fault?: 'stalledPaths' | 'droppedPaths') {
  for (const operator of OPERATORS) {
    const server = stack.standIns.servers[operator];
    server.stalledPaths = server.droppedPaths = undefined;
    if (fault) server[fault] = /requesttopay|mp\/pay/;
  }
}

/** Each step acts on a run, which records what the user was charged and refunded. */
const STEPS = {
  async order(run, { operator, packId }) {
    if (run.orderCount++ < 10) await placeOrder(run.seller, { operator, packId });
  },

  /** The callbacks for the states before and after the answer may be sent later, or never. */
  async answer(run, { result }) {
    const payments = getPaymentsFrom(stack, run.payerPhone);
    const payment = payments.find(({ status }) => status === 'pending');
    if (!payment) return;
    run.callbacks.push({ ...payment }, { ...payment, status: result });
    payment.status = result;
  },

  async callback(run, { index, count }) {
    if (run.callbacks.length === 0) return;
    await sendCallbacks(run.callbacks[index % run.callbacks.length], count);
  },

  async advanceTime(_run, { count }) {
    await stack.advanceTime({ minutes: 4 * count });
  },

  async spend(run) {
    const path = `/listings/${run.listing.id}/boosts`;
    const body = { options: ['priority', 'extend_duration'] };
    const { status } = await run.seller.api.post(path, body, REFUSAL_ALLOWED);
    if (status === 201) run.spentCredits += 18;
  },

  async spendAndRefund(run) {
    const { id: listingId } = await publishListing(run.seller);
    const body = { listingId, partnerProfileId: partner.profile.id };
    const { status, data } = await run.seller.api.post('/partner-links', body, REFUSAL_ALLOWED);
    if (status !== 201) return;
    run.spentCredits += 5;
    await updateLink(partner, data, 'declined');
    run.refundedCredits += 5;
  },
};

/** The steps of a round run at once, under one operator fault or none. */
const roundArbitrary = fc.record({
  fault: fc.constantFrom(undefined, undefined, undefined, 'stalledPaths', 'droppedPaths'),
  steps: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(STEPS), 'answer', 'callback'),
      operator: fc.constantFrom(...OPERATORS),
      packId: fc.constantFrom(...PACK_IDS),
      result: fc.constantFrom('succeeded', 'succeeded', 'failed'),
      index: fc.nat(20),
      count: fc.integer({ min: 1, max: 3 }),
    }),
    { minLength: 2, maxLength: 4 },
  ),
});

async function startRun() {
  const seller = await createAccount(stack);
  const { payerPhone } = await placeOrder(seller);
  const totals = { orderCount: 1, spentCredits: 0, refundedCredits: 0 };
  return { seller, payerPhone, listing: await publishListing(seller), callbacks: [], ...totals };
}

test('balance = paid packs - spends + refunds', { timeout: 180_000 }, async () => {
  const roundsArbitrary = fc.array(roundArbitrary, { minLength: 8, maxLength: 12 });
  const property = fc.asyncProperty(roundsArbitrary, async (rounds) => {
    const run = await startRun();
    for (const { fault, steps } of rounds) {
      setOperatorFault(fault);
      await Promise.all(steps.map((step) => STEPS[step.name](run, step)));
    }
    setOperatorFault();

    const paidCredits = getPaymentsFrom(stack, run.payerPhone)
      .filter(({ status }) => status === 'succeeded')
      .reduce((total, { amountXaf }) => total + amountXaf / 100, 0);
    await expect
      .poll(async () => {
        await stack.advanceTime({ days: 1 });
        await waitForChecks(stack);
        return getBalance(run.seller);
      })
      .toBe(paidCredits - run.spentCredits + run.refundedCredits);
  });
  await fc.assert(property, { seed: 237, numRuns: 10, endOnFailure: true });
});
