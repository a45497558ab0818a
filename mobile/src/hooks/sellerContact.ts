import type { SellerContact } from '@luumo/contract/chat';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { queryClient } from '../services/queryClient';
import { fetchSellerContact } from '../services/sellerContact';

export type NumberRequest = UseMutationResult<string | null, Error, void>;

/**
 * A mutation, so that a number is fetched only on request and never enters the offline cache. Its
 * result is null if the seller has withdrawn the number since the screen was loaded.
 */
export function useSellerNumber(
  listingId: string,
  channel: keyof SellerContact,
  openApp?: (phone: string) => Promise<void>,
): NumberRequest {
  return useMutation({
    async mutationFn() {
      const phone = (await fetchSellerContact(listingId))[channel];
      if (phone === null) void queryClient.invalidateQueries({ queryKey: ['listings'] });
      else await openApp?.(phone);
      return phone;
    },
  });
}
