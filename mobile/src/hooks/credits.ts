import type { LedgerPage } from '@luumo/contract/credits';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchBalance, fetchLedger } from '../services/credits';
import { usePagedQuery, type PagedQuery } from './paging';
import { useRefetchOnFocus } from './refetchOnFocus';

const RESOURCES = ['credits'];

export function useBalance(): UseQueryResult<number> {
  useRefetchOnFocus(RESOURCES);
  return useQuery({ queryKey: ['credits', 'balance'], queryFn: fetchBalance });
}

export function useLedger(): PagedQuery<LedgerPage> {
  return usePagedQuery({ queryKey: ['credits', 'ledger'], fetchPage: fetchLedger });
}
