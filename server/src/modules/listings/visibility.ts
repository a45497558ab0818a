import type { Timestamp } from '@luumo/contract/common';
import type { ListingStatus } from '@luumo/contract/listings';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Row } from '../../database/connection';

/** The condition of every public list. Its literals match the predicates of the partial indexes. */
export function isPubliclyListed(now: Timestamp | Expression<Timestamp>): Expression<SqlBool> {
  return sql`listings.status = 'active' AND NOT listings.owner_suspended AND listings.expires_at > ${now}`;
}

/** Sold and expired listings leave the lists, yet still open from a link or a chat. */
export function isPubliclyViewable({
  status,
  ownerSuspended,
}: Pick<Row<'listings'>, 'status' | 'ownerSuspended'>): boolean {
  return status !== 'draft' && status !== 'hidden' && !ownerSuspended;
}

/** A listing is expired from `expiresAt`, even before the sweep updates its row. */
export function getEffectiveStatus(
  { status, expiresAt }: Pick<Row<'listings'>, 'status' | 'expiresAt'>,
  now: Timestamp,
): ListingStatus {
  return status === 'active' && expiresAt <= now ? 'expired' : status;
}
