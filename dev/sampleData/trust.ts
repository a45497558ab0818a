import type { PartnerLink } from '@luumo/contract/partners';
import { grantPartnerFlag } from '@luumo/server/modules/partners/partnerFlag';

import { createSampleBanners } from './banners';
import { createSampleBusiness } from './businesses';
import { getSampleListing, type SampleData } from './sampleData';

/** The links of each partner's account, as [seller, listing title, status]. */
const LINKS = {
  partner: [
    ['noun', 'Maïs sec en grains', 'accepted'],
    ['mezam', 'Ndop rice, well polished', 'accepted'],
    ['mbam', 'Maïs jaune pour provende', 'accepted'],
    ['menoua', 'Choux pommés', 'accepted'],
    ['menoua', 'Avocats beurre', 'pending'],
    ['noun', 'Piment frais', 'pending'],
  ],
  lekie: [
    ['mbam', 'Oranges juteuses', 'accepted'],
    ['moungo', 'Ananas Cayenne bien sucrés', 'accepted'],
    ['noun', 'Fiente de poule séchée', 'declined'],
  ],
} as const;

async function createSamplePartner(
  sampleData: SampleData,
  accountKey: keyof typeof LINKS,
): Promise<void> {
  const { accounts, stack } = sampleData;
  const profile = await createSampleBusiness(sampleData, accountKey);
  await stack.app.context.database
    .transaction()
    .execute((transaction) => grantPartnerFlag(transaction, profile.id, stack.clock.now()));

  for (const [seller, title, status] of LINKS[accountKey]) {
    const { data: link } = await accounts[seller].api.post<PartnerLink>('/partner-links', {
      listingId: getSampleListing(sampleData, title).id,
      partnerProfileId: profile.id,
    });
    if (status !== 'pending') {
      await accounts[accountKey].api.patch(`/partner-links/${link.id}`, { status });
    }
  }
}

export async function createSampleBusinesses(sampleData: SampleData): Promise<void> {
  await createSamplePartner(sampleData, 'partner');
  await createSamplePartner(sampleData, 'lekie');
  // The applicant's banner opens a listing of its personal profile, which must still be active.
  await createSampleBanners(sampleData);
  await createSampleBusiness(sampleData, 'wouri');
  await sampleData.accounts.wouri.api.put('/me/partner-application', {
    note: 'Nous fournissons du matériel et des intrants aux exploitations du Littoral. (Candidature d’exemple)',
  });
}
