import type { Page } from '@luumo/contract/common';
import type {
  CaseReport,
  HistoryQuery,
  QueueCounts,
  ReportCase,
  StaffAction,
} from '@luumo/contract/moderation';
import type {
  BusinessesQuery,
  PendingBanner,
  ReviewedBusiness,
  StaffOrder,
} from '@luumo/contract/staffReviews';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  checkOrder,
  fetchBusinesses,
  fetchCaseReports,
  fetchOpenCases,
  fetchPendingBanners,
  fetchQueueCounts,
  fetchStaffActions,
  findOrders,
} from '../services/moderation';
import { queryClient } from '../services/queryClient';
import { usePagedQuery, type PagedQuery } from './paging';

const AFFECTED_RESOURCES = ['moderation', 'listings', 'banners', 'partners'];

export function useQueueCounts(): UseQueryResult<QueueCounts> {
  return useQuery({ queryKey: ['moderation', 'counts'], queryFn: fetchQueueCounts });
}

export function useOpenCases(): PagedQuery<Page<ReportCase>> {
  return usePagedQuery({ queryKey: ['moderation', 'cases'], fetchPage: fetchOpenCases });
}

export function useCaseReports(caseId: string): PagedQuery<Page<CaseReport>> {
  return usePagedQuery({
    queryKey: ['moderation', 'cases', caseId],
    fetchPage: (cursor) => fetchCaseReports(caseId, cursor),
  });
}

export function usePendingBanners(): PagedQuery<Page<PendingBanner>> {
  return usePagedQuery({ queryKey: ['moderation', 'banners'], fetchPage: fetchPendingBanners });
}

export function useBusinesses(group: BusinessesQuery['group']): PagedQuery<Page<ReviewedBusiness>> {
  return usePagedQuery({
    queryKey: ['moderation', 'partners', group],
    fetchPage: (cursor) => fetchBusinesses({ group, cursor }),
  });
}

export function useStaffActions(filter: HistoryQuery['filter']): PagedQuery<Page<StaffAction>> {
  return usePagedQuery({
    queryKey: ['moderation', 'actions', filter],
    fetchPage: (cursor) => fetchStaffActions({ filter, cursor }),
  });
}

export function useOrderLookup(q: string): PagedQuery<Page<StaffOrder>> {
  return usePagedQuery({
    queryKey: ['moderation', 'orders', q],
    fetchPage: (cursor) => findOrders({ q, cursor }),
  });
}

/** Refetches after a failure too, since another moderator may have decided the case. */
export function useDecision<Variables>(
  mutationFn: (variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  return useMutation({
    mutationFn,
    onSettled() {
      for (const resource of AFFECTED_RESOURCES) {
        void queryClient.invalidateQueries({ queryKey: [resource] });
      }
    },
  });
}

/** Takes a client-made id. Stays pending until the lookup shows the operator's answer. */
export function useOrderCheck(orderId: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (requestId) => checkOrder(orderId, requestId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['moderation'] }),
  });
}
