import type { ListingCard } from '@luumo/contract/listings';
import { sql } from 'kysely';

import type { AppContext } from '../../context';
import { buildListingCard, CARD_COLUMNS, type CardRow } from '../listings/cards';
import { isPubliclyListed } from '../listings/visibility';

const MAX_NETWORK_LISTINGS = 10;
// These bound the work for a large network to the latest links whose seller has a listing to show.
const MAX_LINKS_PER_PARTNER = 30;
const MAX_LINKS = 120;

/**
 * Lists the newest other listings in the same category, from the profiles that share an accepted
 * partner with the profile of the given listing.
 */
export async function listNetworkListings(
  { database, clock }: AppContext,
  listingId: string,
): Promise<ListingCard[]> {
  const now = clock.now();
  const isCandidate = sql`
    listings.category_id = origin.category_id AND listings.id <> origin.id AND ${isPubliclyListed(now)}
  `;
  // Each LIMIT also keeps the planner on index lookups, whatever the size of a category.
  const memberLinks = sql`
    SELECT latest_links.seller_profile_id
    FROM (
      SELECT DISTINCT partner_profile_id
      FROM partner_links
      JOIN profiles ON profiles.id = partner_profile_id
      JOIN users ON users.id = profiles.user_id AND users.status = 'active'
      WHERE seller_profile_id = origin.profile_id AND partner_links.status = 'accepted'
    ) AS partners
    CROSS JOIN LATERAL (
      SELECT links.seller_profile_id
      FROM partner_links AS links
      CROSS JOIN LATERAL (
        SELECT FROM listings WHERE profile_id = links.seller_profile_id AND ${isCandidate} LIMIT 1
      ) AS first_candidate
      WHERE links.partner_profile_id = partners.partner_profile_id AND links.status = 'accepted'
      ORDER BY links.created_at DESC
      LIMIT ${MAX_LINKS_PER_PARTNER}
    ) AS latest_links
    LIMIT ${MAX_LINKS}
  `;
  const { rows } = await sql<CardRow>`
    SELECT cards.*
    FROM listings AS origin
    CROSS JOIN LATERAL (SELECT DISTINCT * FROM (${memberLinks}) AS member_links) AS members
    CROSS JOIN LATERAL (
      SELECT ${sql.join(CARD_COLUMNS.map((column) => sql.ref(column)))}
      FROM listings
      WHERE profile_id = members.seller_profile_id AND ${isCandidate}
      ORDER BY created_at DESC
      LIMIT ${MAX_NETWORK_LISTINGS}
    ) AS cards
    WHERE origin.id = ${listingId}
    ORDER BY cards.created_at DESC, cards.id DESC
    LIMIT ${MAX_NETWORK_LISTINGS}
  `.execute(database);
  return rows.map((row) => buildListingCard(row, now));
}
