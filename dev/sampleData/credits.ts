import { answerOrder, buyCreditPack, placeOrder, waitForOrderStatus } from '../payments';
import type { SampleAccountKey } from './accounts';
import { getSampleListing, type SampleData } from './sampleData';

const FUNDED_ACCOUNTS: SampleAccountKey[] = [
  'noun',
  'partner',
  'menoua',
  'moungo',
  'wouri',
  'lekie',
  'mbam',
  'mezam',
];

const BOOSTS = [
  { seller: 'noun', title: 'Tomates fraîches du Noun', options: ['priority', 'extend_duration'] },
  { seller: 'moungo', title: 'Ananas Cayenne bien sucrés', options: ['priority'] },
  { seller: 'mbam', title: 'Poulets de chair de 45 jours', options: ['priority', 'extra_images'] },
] as const;

export async function buySampleCredits(sampleData: SampleData): Promise<void> {
  const { stack, accounts } = sampleData;
  const { id } = await placeOrder(accounts.noun);
  await answerOrder(stack, await waitForOrderStatus(accounts.noun, id, 'pending'), 'failed');

  await Promise.all(FUNDED_ACCOUNTS.map((key) => buyCreditPack(stack, accounts[key], 'pack_120')));
  for (const { seller, title, options } of BOOSTS) {
    const listing = getSampleListing(sampleData, title);
    await accounts[seller].api.post(`/listings/${listing.id}/boosts`, { options });
  }
}
