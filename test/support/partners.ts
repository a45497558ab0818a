import type { Profile } from '@luumo/contract/accounts';
import type { PartnerLink } from '@luumo/contract/partners';
import { grantPartnerFlag } from '@luumo/server/modules/partners/partnerFlag';

import type { Account } from '../../dev/apiClient';
import { createAccount } from './accounts';
import { topUpCredits } from './credits';
import { publishListing } from './listings';
import type { TestStack } from './testStack';
import { runUseCase } from './useCases';

export type PartnerAccount = Account & { profile: Profile };

export async function createBusinessProfile(
  account: Account,
  fields: Record<string, unknown> = {},
) {
  const { data } = await account.api.post<Profile>('/profiles', {
    kind: 'business',
    name: 'Coopérative du Moungo',
    businessType: 'cooperative',
    region: 'littoral',
    ...fields,
  });
  return data;
}

/** Grants the flag through the use case of the admin command. */
export async function createPartner(
  stack: TestStack,
  fields: Record<string, unknown> = {},
): Promise<PartnerAccount> {
  const account = await createAccount(stack);
  const profile = await createBusinessProfile(account, fields);
  await runUseCase(stack, grantPartnerFlag, profile.id);
  const { data: user } = await account.api.get('/me');
  return { ...account, user, profile: { ...profile, isPartner: true } };
}

export async function requestLink(
  seller: Account,
  listing: { id: string },
  partner: PartnerAccount,
  id?: string,
) {
  const { data } = await seller.api.post<PartnerLink>('/partner-links', {
    id,
    listingId: listing.id,
    partnerProfileId: partner.profile.id,
  });
  return data;
}

export async function updateLink(account: Account, link: { id: string }, status: string) {
  return (await account.api.patch<PartnerLink>(`/partner-links/${link.id}`, { status })).data;
}

export async function listLinks({ api }: Account, group: string): Promise<PartnerLink[]> {
  return (await api.get('/partner-links', { params: { group } })).data.items;
}

/** Buys the seller a pack of 50 credits, spends 5 on the request, and has the partner accept. */
export async function recommendListing(
  stack: TestStack,
  seller: Account,
  listing: { id: string },
  partner: PartnerAccount,
) {
  await topUpCredits(stack, seller);
  return updateLink(partner, await requestLink(seller, listing, partner), 'accepted');
}

/** A new seller, left with 45 credits, whose request awaits a new partner. */
export async function createPendingLink(stack: TestStack) {
  const [seller, partner] = await Promise.all([createAccount(stack), createPartner(stack)]);
  const [listing] = await Promise.all([publishListing(seller), topUpCredits(stack, seller)]);
  return { seller, partner, listing, link: await requestLink(seller, listing, partner) };
}
