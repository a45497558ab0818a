import type { Listing } from '@luumo/contract/listings';

export function SellerCard(_props: { listing: Listing }): null {
  return null;
}
