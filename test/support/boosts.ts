import type { Boost } from '@luumo/contract/boosts';
import type { PackId, PremiumOption } from '@luumo/contract/pricing';

import type { Account } from '../../dev/apiClient';
import { createAccount } from './accounts';
import { topUpCredits } from './credits';
import { publishListing } from './listings';
import type { TestStack } from './testStack';

/** A new seller with one listing and one pack of credits. */
export async function createFundedSeller(stack: TestStack, packId: PackId = 'pack_50') {
  const seller = await createAccount(stack);
  const [listing] = await Promise.all([
    publishListing(seller),
    topUpCredits(stack, seller, packId),
  ]);
  return { seller, listing };
}

export async function buyBoost(
  { api }: Account,
  listing: { id: string },
  options: PremiumOption[],
  fields: Record<string, unknown> = {},
) {
  return (await api.post<Boost>(`/listings/${listing.id}/boosts`, { options, ...fields })).data;
}
