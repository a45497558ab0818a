import type { Boost, BoostCreate } from '@luumo/contract/boosts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { buyBoost } from '../services/boosts';
import { generateId } from '../services/ids';
import { queryClient } from '../services/queryClient';

export type BoostMutation = UseMutationResult<Boost, Error, Omit<BoostCreate, 'id'>>;

/** Every attempt has the same id, so a component buys at most once, even after a lost response. */
export function useBuyBoost(listingId: string): BoostMutation {
  const [id] = useState(generateId);
  return useMutation({
    mutationFn: (fields) => buyBoost(listingId, { ...fields, id }),
    onSettled() {
      for (const resource of ['credits', 'listings', 'partners']) {
        void queryClient.invalidateQueries({ queryKey: [resource] });
      }
    },
  });
}
