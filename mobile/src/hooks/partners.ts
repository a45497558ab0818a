import type { Page } from '@luumo/contract/common';
import type { ListingCard } from '@luumo/contract/listings';
import type {
  Partner,
  PartnerApplication,
  PartnerApplicationCreate,
  PartnerLink,
  PartnerLinkCreate,
  PartnerLinkGroup,
  PartnerLinkUpdate,
  PartnerSearchQuery,
} from '@luumo/contract/partners';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createPartnerLink,
  fetchNetworkListings,
  fetchPartner,
  fetchPartnerApplication,
  fetchPartnerLinks,
  searchPartners,
  submitPartnerApplication,
  updatePartnerLink,
} from '../services/partners';
import { queryClient } from '../services/queryClient';
import { invalidateListings } from './listings';
import { usePagedQuery, type PagedQuery } from './paging';

const APPLICATION_KEY = ['partners', 'application'];

export function usePartnerSearch(query: PartnerSearchQuery): PagedQuery<Page<Partner>> {
  return usePagedQuery({
    queryKey: ['partners', 'search', query],
    fetchPage: (cursor) => searchPartners({ ...query, cursor }),
  });
}

export function usePartner(id: string): UseQueryResult<Partner> {
  return useQuery({ queryKey: ['partners', 'detail', id], queryFn: () => fetchPartner(id) });
}

export function usePartnerLinks(group: PartnerLinkGroup): PagedQuery<Page<PartnerLink>> {
  return usePagedQuery({
    queryKey: ['partners', 'links', group],
    fetchPage: (cursor) => fetchPartnerLinks({ group, cursor }),
  });
}

export function useCreatePartnerLink(): UseMutationResult<PartnerLink, Error, PartnerLinkCreate> {
  return useMutation({
    mutationFn: createPartnerLink,
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: ['credits'] });
      void queryClient.invalidateQueries({ queryKey: ['partners'] });
    },
  });
}

export function useUpdatePartnerLink(
  id: string,
): UseMutationResult<PartnerLink, Error, PartnerLinkUpdate> {
  return useMutation({
    mutationFn: (update) => updatePartnerLink(id, update),
    async onSuccess() {
      invalidateListings();
      await queryClient.invalidateQueries({ queryKey: ['partners'] });
    },
  });
}

export function useNetworkListings(listingId: string): UseQueryResult<ListingCard[]> {
  return useQuery({
    queryKey: ['listings', 'network', listingId],
    queryFn: () => fetchNetworkListings(listingId),
  });
}

export function usePartnerApplication(): UseQueryResult<PartnerApplication | null> {
  return useQuery({ queryKey: APPLICATION_KEY, queryFn: fetchPartnerApplication });
}

export function useSubmitPartnerApplication(): UseMutationResult<
  PartnerApplication,
  Error,
  PartnerApplicationCreate
> {
  return useMutation({
    mutationFn: submitPartnerApplication,
    onSuccess: (application) => queryClient.setQueryData(APPLICATION_KEY, application),
  });
}
