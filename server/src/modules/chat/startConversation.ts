import { randomUUID } from 'node:crypto';

import type { ConversationCreate } from '@luumo/contract/chat';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { lockActiveUser } from '../accounts/users';
import { lockContactableListing } from './contactableListing';

/** Returns the id of the buyer's one conversation about the listing, creating it if necessary. */
export function startConversation(
  context: AppContext,
  buyerUserId: string,
  { id = randomUUID(), listingId }: ConversationCreate,
): Promise<string> {
  return context.database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, buyerUserId);
    const existing = await transaction
      .selectFrom('conversations')
      .select('id')
      .where((eb) => eb.or([eb.and({ id, buyerUserId }), eb.and({ listingId, buyerUserId })]))
      .executeTakeFirst();
    if (existing) return existing.id;

    const listing = await lockContactableListing(context, transaction, buyerUserId, listingId);
    const createdAt = context.clock.now();
    await transaction
      .insertInto('conversations')
      .values({
        id,
        listingId,
        listingTitle: listing.title,
        sellerProfileId: listing.profileId,
        sellerUserId: listing.userId,
        buyerUserId,
        createdAt,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => new AppError('id_conflict'));
    await transaction
      .insertInto('conversationParticipants')
      .values([
        { conversationId: id, userId: buyerUserId, lastActivityAt: createdAt },
        { conversationId: id, userId: listing.userId, lastActivityAt: null },
      ])
      .execute();
    return id;
  });
}
