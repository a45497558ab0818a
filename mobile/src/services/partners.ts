import type { Page } from '@luumo/contract/common';
import type { ListingCard } from '@luumo/contract/listings';
import type {
  Partner,
  PartnerApplication,
  PartnerApplicationCreate,
  PartnerLink,
  PartnerLinkCreate,
  PartnerLinksQuery,
  PartnerLinkUpdate,
  PartnerSearchQuery,
} from '@luumo/contract/partners';

import { httpClient } from './httpClient';

export async function searchPartners(params: PartnerSearchQuery): Promise<Page<Partner>> {
  return (await httpClient.get<Page<Partner>>('/partners', { params })).data;
}

export async function fetchPartner(id: string): Promise<Partner> {
  return (await httpClient.get<Partner>(`/partners/${encodeURIComponent(id)}`)).data;
}

export async function fetchPartnerLinks(params: PartnerLinksQuery): Promise<Page<PartnerLink>> {
  return (await httpClient.get<Page<PartnerLink>>('/partner-links', { params })).data;
}

export async function createPartnerLink(link: PartnerLinkCreate): Promise<PartnerLink> {
  return (await httpClient.post<PartnerLink>('/partner-links', link)).data;
}

export async function updatePartnerLink(
  id: string,
  update: PartnerLinkUpdate,
): Promise<PartnerLink> {
  return (await httpClient.patch<PartnerLink>(`/partner-links/${id}`, update)).data;
}

export async function fetchNetworkListings(listingId: string): Promise<ListingCard[]> {
  return (await httpClient.get<Page<ListingCard>>(`/listings/${listingId}/network`)).data.items;
}

export async function fetchPartnerApplication(): Promise<PartnerApplication | null> {
  return (await httpClient.get<PartnerApplication | null>('/me/partner-application')).data;
}

export async function submitPartnerApplication(
  application: PartnerApplicationCreate,
): Promise<PartnerApplication> {
  return (await httpClient.put<PartnerApplication>('/me/partner-application', application)).data;
}
