import type { Boost, BoostCreate } from '@luumo/contract/boosts';

import { httpClient } from './httpClient';

export async function buyBoost(listingId: string, boost: BoostCreate): Promise<Boost> {
  return (await httpClient.post<Boost>(`/listings/${listingId}/boosts`, boost)).data;
}
