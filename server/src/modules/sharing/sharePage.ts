import { formatXaf } from '@luumo/contract/amounts';
import { idSchema, type Language } from '@luumo/contract/common';
import { formatDate } from '@luumo/contract/dates';
import { getMediaPath } from '@luumo/contract/media';
import { REGION_NAMES } from '@luumo/contract/regions';
import { formatListingSummary, getShareUrl } from '@luumo/contract/sharing';
import { formatUnit } from '@luumo/contract/units';
import Mustache from 'mustache';

import type { AppContext } from '../../context';
import { prepareQuery, type BindParameter } from '../../database/preparedQuery';
import { CARD_COLUMNS } from '../listings/cards';
import { getEffectiveStatus, isPubliclyViewable } from '../listings/visibility';
import { PAGE_TEMPLATE } from './pageTemplate';
import { PAGE_TEXTS } from './pageTexts';

const selectSharedListing = prepareQuery((database, bind: BindParameter<{ listingId: string }>) =>
  database
    .selectFrom('listings')
    .innerJoin('profiles', 'profiles.id', 'listings.profileId')
    .select(CARD_COLUMNS)
    .select(['description', 'status', 'expiresAt', 'ownerSuspended', 'profiles.name as sellerName'])
    .where('listings.id', '=', bind('listingId', 'uuid')),
);

type SharedListing = Awaited<ReturnType<typeof selectSharedListing>>[number];

export async function findSharedListing(
  context: AppContext,
  listingId: string,
): Promise<SharedListing | undefined> {
  if (!idSchema.safeParse(listingId).success) return undefined;
  const [listing] = await selectSharedListing(context, { listingId });
  return listing && isPubliclyViewable(listing) ? listing : undefined;
}

function buildListingView(
  { settings, clock }: AppContext,
  listing: SharedListing,
  language: Language,
): Record<string, unknown> {
  const status = getEffectiveStatus(listing, clock.now());
  return {
    title: listing.title,
    description: listing.description,
    sellerName: listing.sellerName,
    isNegotiable: listing.negotiable,
    closure: (status === 'sold' || status === 'expired') && PAGE_TEXTS[language][status],
    summary: formatListingSummary(listing, language),
    price: formatXaf(listing.priceXaf, language),
    unit: formatUnit(listing.unit, language),
    town: listing.town,
    region: REGION_NAMES[listing.region][language],
    date: formatDate(listing.createdAt, language),
    shareUrl: getShareUrl(settings.PUBLIC_URL, listing.id),
    imageUrl: settings.PUBLIC_URL + getMediaPath(listing.coverKey, 'full.jpg'),
    previewPath: getMediaPath(listing.coverKey, 'preview.webp'),
  };
}

/** Without `listing`, renders the page that says that it is unavailable. */
export function renderSharePage(
  context: AppContext,
  listing: SharedListing | undefined,
  language: Language,
): string {
  const { PUBLIC_URL, WEB_DIR, WEB_ORIGINS } = context.settings;
  return Mustache.render(PAGE_TEMPLATE, {
    language,
    texts: PAGE_TEXTS[language],
    listing: listing && buildListingView(context, listing, language),
    webAppUrl: WEB_DIR ? PUBLIC_URL : (WEB_ORIGINS[0] ?? PUBLIC_URL),
    screenPath: listing ? `ad/${listing.id}` : '',
  });
}
