import type { SellerContact } from '@luumo/contract/chat';
import { openURL } from 'expo-linking';

import { httpClient } from './httpClient';

export async function fetchSellerContact(listingId: string): Promise<SellerContact> {
  return (await httpClient.get<SellerContact>(`/listings/${listingId}/contact`)).data;
}

export async function openDialer(phone: string): Promise<void> {
  await openURL(`tel:${phone}`);
}

export async function openWhatsapp(phone: string, text: string): Promise<void> {
  await openURL(`https://wa.me/${phone.replace('+', '')}?text=${encodeURIComponent(text)}`);
}
