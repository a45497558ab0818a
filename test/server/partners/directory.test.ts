import { withdrawPartnerFlag } from '@luumo/server/modules/partners/partnerFlag';
import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { suspendAccount } from '../../support/moderation';
import { createPartner, createPendingLink, requestLink } from '../../support/partners';
import { test } from '../../support/serverTest';
import { runUseCase } from '../../support/useCases';

async function searchPartnerIds({ api }, params = {}) {
  return (await api.get('/partners', { params })).data.items.map(({ id }) => id);
}

test.for(['lekie', 'LÉKIÉ', ' coeur  coop ', 'd’obala'])(
  '"%s" finds a partner by name',
  async (q, { stack }) => {
    const partner = await createPartner(stack, { name: "Coopérative Cœur de la Lékié d'Obala" });
    expect(await searchPartnerIds(await createAccount(stack), { q })).toContain(partner.profile.id);
  },
);

test('a renamed partner is found under the new name only', async ({ stack }) => {
  const partner = await createPartner(stack, { name: 'Union du Nkam' });
  await partner.api.patch(`/profiles/${partner.profile.id}`, { name: 'Union du Ndé' });
  const seller = await createAccount(stack);
  expect(await searchPartnerIds(seller, { q: 'nde' })).toEqual([partner.profile.id]);
  expect(await searchPartnerIds(seller, { q: 'nkam' })).toEqual([]);
});

test('a partner does not find itself', async ({ stack }) => {
  const partner = await createPartner(stack, { name: 'Union du Faro' });
  expect(await searchPartnerIds(partner, { q: 'faro' })).toEqual([]);
});

test('a search for a listing omits the partners already asked', async ({ stack }) => {
  const { seller, partner, listing } = await createPendingLink(stack);
  expect(await searchPartnerIds(seller)).toContain(partner.profile.id);
  expect(await searchPartnerIds(seller, { listingId: listing.id })).not.toContain(
    partner.profile.id,
  );
});

test.for([
  ['suspended', (stack, partner) => suspendAccount(stack, partner)],
  ['former', (stack, partner) => runUseCase(stack, withdrawPartnerFlag, partner.profile.id)],
])('a %s partner cannot be found or asked', async ([, disablePartner], { stack }) => {
  const { seller, listing } = await createPendingLink(stack);
  const partner = await createPartner(stack, { name: 'Union du Dja' });
  await disablePartner(stack, partner);
  expect(await searchPartnerIds(seller, { q: 'dja' })).toEqual([]);
  expect((await getFailure(requestLink(seller, listing, partner))).code).toBe(
    'partner_unavailable',
  );
});

test('21 partners with one name each appear once over two pages', async ({ stack }) => {
  const partners = await Promise.all(
    Array.from({ length: 21 }, () => createPartner(stack, { name: 'GIC Sanaga' })),
  );
  const seller = await createAccount(stack);
  const { data: firstPage } = await seller.api.get('/partners?q=sanaga');
  const secondPageIds = await searchPartnerIds(seller, {
    q: 'sanaga',
    cursor: firstPage.nextCursor,
  });
  expect([...firstPage.items.map(({ id }) => id), ...secondPageIds]).toEqual(
    partners.map(({ profile }) => profile.id).sort(),
  );
});
