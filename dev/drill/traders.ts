import type { Conversation } from '@luumo/contract/chat';
import type { Listing } from '@luumo/contract/listings';
import sharp from 'sharp';

import { signInByEmail, uploadImage, type Account, type ApiTarget } from '../apiClient';

/** A user with one listing, and one conversation as the buyer of another trader's listing. */
export interface Trader {
  account: Account;
  payerPhone: string;
  listingId: string;
  conversationId: string;
  seller: Account;
}

export const LISTING_FIELDS = {
  categoryId: 'fruits_vegetables',
  title: 'Plantain mûr',
  description: '',
  priceXaf: 4000,
  unit: 'bunch',
  region: 'west',
  town: 'Bafoussam',
};

export const PHOTO = await sharp({
  create: { width: 640, height: 480, channels: 3, background: 'green' },
})
  .jpeg()
  .toBuffer();

export function formatPhone(serialNumber: number): string {
  return `+237677${String(serialNumber).padStart(6, '0')}`;
}

/** The push token of each account is its user id. */
async function createSeller(
  target: ApiTarget,
  index: number,
): Promise<Pick<Trader, 'account' | 'payerPhone' | 'listingId'>> {
  const account = await signInByEmail(target, `trader-${index}@luumo.example`);
  const { api, user } = account;
  await api.put('/me/push-token', { token: user.id, platform: 'android' });
  const photos = [await uploadImage(api, PHOTO)];
  const { data: listing } = await api.post<Listing>('/listings', { ...LISTING_FIELDS, photos });
  return { account, payerPhone: formatPhone(index), listingId: listing.id };
}

export async function createTraders(target: ApiTarget, count: number): Promise<Trader[]> {
  const traders: Trader[] = [];
  let seller = await createSeller(target, 0);
  for (let index = 1; index <= count; index += 1) {
    const buyer = await createSeller(target, index);
    const { data } = await buyer.account.api.post<Conversation>('/conversations', {
      listingId: seller.listingId,
    });
    traders.push({ ...buyer, conversationId: data.id, seller: seller.account });
    seller = buyer;
  }
  return traders;
}
