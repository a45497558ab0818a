import type { Listing } from '@luumo/contract/listings';

export function PartnerBadges(_props: { listing: Listing }): null {
  return null;
}
