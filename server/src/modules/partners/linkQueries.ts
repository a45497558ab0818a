import type { Page, Timestamp } from '@luumo/contract/common';
import { getMediaPath } from '@luumo/contract/media';
import type { PartnerLink, PartnerLinksQuery } from '@luumo/contract/partners';
import type { SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { buildPage, pageNewestFirst } from '../../database/pagination';
import type { Tables } from '../../database/tables';
import { AppError } from '../../errors';
import { extendObject } from '../../extendObject';
import { getAutomaticDeclineReason, type LinkDetails } from './linkState';

export function selectLinkDetails(
  database: Database,
): SelectQueryBuilder<Tables, 'partnerLinks', LinkDetails> {
  return database
    .selectFrom('partnerLinks')
    .selectAll()
    .select((eb) => [
      eb
        .selectFrom('profiles')
        .select('name')
        .whereRef('profiles.id', '=', 'sellerProfileId')
        .$asScalar()
        .$notNull()
        .as('sellerName'),
      jsonObjectFrom(
        eb
          .selectFrom('profiles')
          .innerJoin('users', 'users.id', 'profiles.userId')
          .select(['userId', 'name', 'isPartner', 'users.status'])
          .whereRef('profiles.id', '=', 'partnerProfileId'),
      ).as('partner'),
      jsonObjectFrom(
        eb
          .selectFrom('listings')
          .select(['listings.id', 'title', 'priceXaf', 'unit', 'coverKey'])
          .select(['listings.status', 'ownerSuspended', 'isRecommended'])
          .whereRef('listings.id', '=', 'listingId'),
      ).as('listing'),
    ]);
}

export function selectReceivedLinks(
  database: Database,
  partnerUserId: string,
): SelectQueryBuilder<Tables, 'partnerLinks', LinkDetails> {
  const businessProfileId = database
    .selectFrom('profiles')
    .select('profiles.id')
    .where('userId', '=', partnerUserId)
    .where('kind', '=', 'business');
  return selectLinkDetails(database).where('partnerProfileId', '=', businessProfileId);
}

export function buildPartnerLink(link: LinkDetails, now: Timestamp): PartnerLink {
  const automaticReason = getAutomaticDeclineReason(link, now);
  return extendObject(link, {
    status: automaticReason ? 'declined' : link.status,
    declineReason: automaticReason ?? link.declineReason,
    partnerName: link.partner?.name ?? null,
    isBadgeHidden: link.status === 'accepted' && link.partner?.status === 'suspended',
    listing:
      link.listing &&
      extendObject(link.listing, {
        thumbnailUrl: getMediaPath(link.listing.coverKey, 'thumbnail.webp'),
      }),
  });
}

/** A link exists only for its seller and its partner. */
export async function getOwnLinkDetails(
  database: Database,
  userId: string,
  linkId: string,
): Promise<LinkDetails> {
  const link = await selectLinkDetails(database).where('id', '=', linkId).executeTakeFirst();
  if (!link || (link.sellerUserId !== userId && link.partner?.userId !== userId)) {
    throw new AppError('not_found');
  }
  return link;
}

export async function getPartnerLink(
  { database, clock }: AppContext,
  userId: string,
  linkId: string,
): Promise<PartnerLink> {
  return buildPartnerLink(await getOwnLinkDetails(database, userId, linkId), clock.now());
}

export async function listPartnerLinks(
  { database, clock }: AppContext,
  userId: string,
  { group, cursor }: PartnerLinksQuery,
): Promise<Page<PartnerLink>> {
  const now = clock.now();
  const receivedLinks = selectReceivedLinks(database, userId).where('listingId', 'is not', null);
  const groupQueries = {
    sent: selectLinkDetails(database).where('sellerUserId', '=', userId),
    incoming: receivedLinks.where('status', '=', 'pending').where('answerDeadline', '>', now),
    recommended: receivedLinks.where('status', '=', 'accepted'),
  };

  const rows = await groupQueries[group]
    .$call(pageNewestFirst('createdAt', 'id', cursor))
    .execute();
  return buildPage(
    rows.map((row) => buildPartnerLink(row, now)),
    ({ createdAt, id }) => [createdAt, id],
  );
}
