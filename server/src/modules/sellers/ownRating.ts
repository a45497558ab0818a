import { MAX_STARS, type OwnRating, type RatingFields } from '@luumo/contract/sellers';

import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { AppError } from '../../errors';
import { computeKeyedHash } from '../../keyedHash';
import { getUser, lockActiveUser } from '../accounts/users';
import { createNotice } from '../notices/createNotice';

/** The conversation's seller, if `buyerUserId` is its buyer and one of its offers was accepted. */
function findRateableSeller(
  database: Database,
  buyerUserId: string,
  conversationId: string,
): Promise<{ userId: string; profileId: string } | undefined> {
  return database
    .selectFrom('conversations')
    .innerJoin('profiles', 'profiles.id', 'conversations.sellerProfileId')
    .select(['profiles.userId', 'profiles.id as profileId'])
    .where('conversations.id', '=', conversationId)
    .where('conversations.buyerUserId', '=', buyerUserId)
    .where('conversations.hasAcceptedOffer', '=', true)
    .executeTakeFirst();
}

function findRating(
  database: Database,
  authorUserId: string,
  sellerUserId: string,
): Promise<RatingFields | undefined> {
  return database
    .selectFrom('ratings')
    .select(['stars', 'comment'])
    .where((eb) => eb.and({ authorUserId, sellerUserId }))
    .executeTakeFirst();
}

export async function getOwnRating(
  { database }: AppContext,
  userId: string,
  conversationId: string,
): Promise<OwnRating> {
  const seller = await findRateableSeller(database, userId, conversationId);
  const rating = seller && (await findRating(database, userId, seller.userId));
  return { isEligible: seller !== undefined, rating: rating ?? null };
}

export async function rateSeller(
  { database, clock, settings }: AppContext,
  userId: string,
  conversationId: string,
  rating: RatingFields,
): Promise<OwnRating> {
  await database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const seller = await findRateableSeller(transaction, userId, conversationId);
    if (!seller) throw new AppError('rating_requires_offer');
    const { phone, displayName } = await getUser(transaction, userId);
    if (phone === null) throw new AppError('rating_requires_phone');

    const createdAt = clock.now();
    const previousRating = await findRating(transaction, userId, seller.userId);
    const authorPhoneHash = computeKeyedHash(settings.SECRET_KEY, phone);
    const columns = { ...rating, authorPhoneHash, createdAt };
    await transaction
      .deleteFrom('ratings')
      .where((eb) => eb.and({ authorPhoneHash, sellerUserId: seller.userId }))
      .where('authorUserId', '<>', userId)
      .execute();
    await transaction
      .insertInto('ratings')
      .values({ ...columns, authorUserId: userId, sellerUserId: seller.userId })
      .onConflict((conflict) =>
        conflict.columns(['authorUserId', 'sellerUserId']).doUpdateSet(columns),
      )
      .execute();
    if (previousRating) return;

    const score = `${rating.stars}/${MAX_STARS}`;
    await createNotice(transaction, {
      userId: seller.userId,
      topic: 'account',
      kind: 'rating_received',
      subject: { type: 'profile', id: seller.profileId },
      quotedUserId: userId,
      createdAt,
      text: {
        fr: { title: 'Nouvel avis', body: `${displayName} vous a donné la note de ${score}.` },
        en: { title: 'New rating', body: `${displayName} rated you ${score}.` },
      },
    });
  });
  return { isEligible: true, rating };
}
