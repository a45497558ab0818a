import type { Listing } from '@luumo/contract/listings';

export function ShareButton(_props: { listing: Listing }): null {
  return null;
}
