import type { SellerContact } from '@luumo/contract/chat';

import type { AppContext } from '../../context';
import { lockActiveUser } from '../accounts/users';
import { lockContactableListing } from '../chat/contactableListing';
import { recordListingContact } from '../chat/listingContacts';
import { consumeRateLimit } from '../rateLimits/rateLimits';

export function revealSellerContact(
  context: AppContext,
  buyerUserId: string,
  listingId: string,
): Promise<SellerContact> {
  return context.database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, buyerUserId);
    const listing = await lockContactableListing(context, transaction, buyerUserId, listingId);
    const { phone, whatsappOptIn } = await transaction
      .selectFrom('profiles')
      .innerJoin('users', 'users.id', 'profiles.userId')
      .select(['phone', 'whatsappOptIn'])
      .where('profiles.id', '=', listing.profileId)
      .executeTakeFirstOrThrow();

    if (phone !== null) {
      await consumeRateLimit(context, transaction, 'limit_contacts', buyerUserId);
      await recordListingContact(transaction, listingId, buyerUserId, context.clock.now());
    }
    return { phone, whatsapp: whatsappOptIn ? phone : null };
  });
}
