import type { Boost, BoostCreate } from '@luumo/contract/boosts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { buyBoost } from '../services/boosts';
import { queryClient } from '../services/queryClient';
import { useRequestIds } from './requestIds';

export type BoostMutation = UseMutationResult<Boost, Error, Omit<BoostCreate, 'id'>>;

export function useBuyBoost(listingId: string): BoostMutation {
  const getRequestId = useRequestIds();
  return useMutation({
    mutationFn: (fields) => buyBoost(listingId, { ...fields, id: getRequestId(fields) }),
    onSettled() {
      for (const resource of ['credits', 'listings', 'partners']) {
        void queryClient.invalidateQueries({ queryKey: [resource] });
      }
    },
  });
}
