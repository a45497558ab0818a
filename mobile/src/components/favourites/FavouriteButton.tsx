import type { Listing } from '@luumo/contract/listings';

export function FavouriteButton(_props: { listing: Listing }): null {
  return null;
}
