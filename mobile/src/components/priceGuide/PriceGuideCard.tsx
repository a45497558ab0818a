import type { Listing } from '@luumo/contract/listings';

export function PriceGuideCard(_props: { listing: Listing }): null {
  return null;
}
