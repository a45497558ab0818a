import type { AppContext } from '../../context';
import type { Row, Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { getEffectiveStatus, isPubliclyViewable } from '../listings/visibility';
import { selectBlockReason } from './blocks';

/**
 * Returns a listing whose seller the buyer may write to or call, locked against deletion. A sold
 * or expired listing qualifies only for a buyer who already has a conversation about it.
 */
export async function lockContactableListing(
  { clock }: AppContext,
  transaction: Transaction,
  buyerUserId: string,
  listingId: string,
): Promise<Pick<Row<'listings'>, 'userId' | 'profileId' | 'title'>> {
  const listing = await transaction
    .selectFrom('listings')
    .select(['userId', 'profileId', 'title', 'status', 'expiresAt', 'ownerSuspended'])
    .select((eb) => [
      selectBlockReason(buyerUserId, eb.ref('listings.userId')).as('blockReason'),
      eb
        .selectFrom('conversations')
        .select('conversations.id')
        .where('listingId', '=', listingId)
        .where('buyerUserId', '=', buyerUserId)
        .as('conversationId'),
    ])
    .where('id', '=', listingId)
    .forKeyShare()
    .executeTakeFirst();

  if (listing?.userId === buyerUserId) throw new AppError('own_listing');
  if (!listing || !isPubliclyViewable(listing)) throw new AppError('not_found');
  if (listing.blockReason) throw new AppError(listing.blockReason);
  if (getEffectiveStatus(listing, clock.now()) !== 'active' && !listing.conversationId) {
    throw new AppError('listing_closed');
  }
  return listing;
}
