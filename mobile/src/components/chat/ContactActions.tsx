import type { Listing } from '@luumo/contract/listings';

export function ContactActions(_props: { listing: Listing }): null {
  return null;
}
