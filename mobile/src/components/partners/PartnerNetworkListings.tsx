import type { Listing } from '@luumo/contract/listings';

export function PartnerNetworkListings(_props: { listing: Listing }): null {
  return null;
}
