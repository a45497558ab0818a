import type { Account } from '../../../dev/apiClient';

export async function getListing({ api }: Account, listingId: string) {
  return (await api.get(`/listings/${listingId}`)).data;
}

export async function getUser({ api }: Account) {
  return (await api.get('/me')).data;
}
