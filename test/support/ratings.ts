import type { Account } from '../../dev/apiClient';
import { createAccount } from './accounts';
import { agreeOffer } from './chat';
import { verifyPhone } from './phones';
import type { TestStack } from './testStack';

export function rateSeller({ api }: Account, conversationId: string, rating: object) {
  return api.put(`/conversations/${conversationId}/rating`, rating);
}

/** A new buyer with a verified phone and an accepted offer on the listing. */
export async function createEligibleBuyer(stack: TestStack, seller: Account, listingId: string) {
  const buyer = await createAccount(stack, { displayName: 'Test Restaurant' });
  await verifyPhone(stack, buyer);
  const { id: conversationId } = await agreeOffer(buyer, seller, listingId);
  return { buyer, conversationId };
}
