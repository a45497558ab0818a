import { formatXaf } from './amounts';
import type { Language } from './common';
import type { ListingCard } from './listings';
import { REGION_NAMES } from './regions';
import { formatUnit } from './units';

export function getShareUrl(publicUrl: string, listingId: string): string {
  return `${publicUrl}/l/${listingId}`;
}

/** Price and place on one line: `15,000 FCFA / bag · Douala, Littoral`. */
export function formatListingSummary(
  { priceXaf, unit, town, region }: Pick<ListingCard, 'priceXaf' | 'unit' | 'town' | 'region'>,
  language: Language,
): string {
  const price = `${formatXaf(priceXaf, language)} / ${formatUnit(unit, language)}`;
  return `${price} · ${town}, ${REGION_NAMES[region][language]}`;
}
