import type { DataExport } from '@luumo/contract/privacy';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { getUser } from '../accounts/users';

type ExportQueries = Record<string, { execute(): Promise<unknown[]> }>;

function buildAccountQueries(database: Database, userId: string): ExportQueries {
  return {
    preferences: database
      .selectFrom('users')
      .select(['deviceLanguage', 'mutedTopics'])
      .where('id', '=', userId),
    sessions: database
      .selectFrom('sessions')
      .leftJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
      .select([
        'createdAt',
        'expiresAt',
        'pushTokens.platform as pushPlatform',
        'pushTokens.token as pushToken',
      ])
      .where('userId', '=', userId),
    passkeys: database
      .selectFrom('passkeys')
      .select(['platform', 'createdAt', 'lastUsedAt'])
      .where('userId', '=', userId),
    notices: database
      .selectFrom('notices')
      .select(['kind', 'subjectType', 'subjectId', 'createdAt', 'readAt'])
      .select((eb) =>
        eb.case().when('quotedUserId', 'is', null).then(eb.ref('text')).end().as('text'),
      )
      .where('userId', '=', userId)
      .orderBy('createdAt'),
  };
}

function buildSellerQueries(database: Database, userId: string): ExportQueries {
  return {
    listings: database
      .selectFrom('listings')
      .select(['id', 'profileId', 'categoryId', 'title', 'description', 'priceXaf', 'unit'])
      .select(['negotiable', 'quantity', 'unitWeightKg', 'region', 'town', 'lat', 'lng'])
      .select(['status', 'hiddenReason', 'viewCount', 'createdAt', 'expiresAt'])
      .select((eb) => [
        jsonArrayFrom(
          eb
            .selectFrom('listingPhotos')
            .select(['storageKey', 'position'])
            .whereRef('listingId', '=', 'listings.id'),
        ).as('photos'),
        jsonArrayFrom(
          eb.selectFrom('premiumPurchases').selectAll().whereRef('listingId', '=', 'listings.id'),
        ).as('premiumPurchases'),
      ])
      .where('userId', '=', userId)
      .orderBy('createdAt'),
    banners: database.selectFrom('banners').selectAll().where('userId', '=', userId),
    partnerApplications: database
      .selectFrom('partnerApplications')
      .innerJoin('profiles', 'profiles.id', 'profileId')
      .selectAll('partnerApplications')
      .where('userId', '=', userId),
    partnerRequestsSent: database
      .selectFrom('partnerLinks')
      .selectAll()
      .where('sellerUserId', '=', userId),
    partnerRequestsReceived: database
      .selectFrom('partnerLinks')
      .innerJoin('profiles', 'profiles.id', 'partnerProfileId')
      .select(['listingId', 'status', 'createdAt'])
      .where('userId', '=', userId),
    orders: database
      .selectFrom('orders')
      .select(['id', 'packId', 'amountXaf', 'operator', 'payerPhone', 'providerRef', 'receiptId'])
      .select(['status', 'failureReason', 'createdAt', 'settledAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt'),
    creditEntries: database
      .selectFrom('creditEntries')
      .select(['delta', 'balanceAfter', 'reason', 'item', 'refId', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('sequenceNumber'),
  };
}

/** What others wrote (messages received, rating comments, reports) is theirs, and is left out. */
function buildActivityQueries(database: Database, userId: string): ExportQueries {
  return {
    conversations: database
      .selectFrom('conversations')
      .select(['id', 'listingId', 'createdAt'])
      .where((eb) => eb.or({ buyerUserId: userId, sellerUserId: userId })),
    messages: database
      .selectFrom('messages')
      .selectAll()
      .where('senderId', '=', userId)
      .orderBy('createdAt'),
    blocks: database
      .selectFrom('blocks')
      .select(['blockedUserId', 'createdAt'])
      .where('blockerUserId', '=', userId),
    favourites: database.selectFrom('favourites').selectAll().where('userId', '=', userId),
    contactedListings: database
      .selectFrom('listingContacts')
      .selectAll()
      .where('userId', '=', userId),
    savedSearches: database.selectFrom('savedSearches').selectAll().where('userId', '=', userId),
    ratings: database
      .selectFrom('ratings')
      .select(['sellerUserId', 'stars', 'comment', 'createdAt'])
      .where('authorUserId', '=', userId),
    starsReceived: database
      .selectFrom('ratings')
      .select(['stars', 'createdAt'])
      .where('sellerUserId', '=', userId),
    reports: database
      .selectFrom('reports')
      .innerJoin('reportCases', 'reportCases.id', 'caseId')
      .select(['targetType', 'targetId', 'reason', 'note', 'status', 'reports.createdAt'])
      .where('reporterId', '=', userId),
    moderationDecisions: database
      .selectFrom('staffActions')
      .select(['kind', 'reason', 'createdAt', 'undoneAt'])
      .where('affectedUserId', '=', userId)
      // A dismissal would reveal that someone reported the user.
      .where('kind', '<>', 'dismiss'),
  };
}

export function exportUserData(
  { database, clock }: AppContext,
  userId: string,
): Promise<DataExport> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const data: DataExport = {
        exportedAt: clock.now(),
        user: await getUser(transaction, userId),
      };
      const queries = {
        ...buildAccountQueries(transaction, userId),
        ...buildSellerQueries(transaction, userId),
        ...buildActivityQueries(transaction, userId),
        uploads: transaction
          .selectFrom('uploads')
          .select(['storageKey', 'createdAt'])
          .where('userId', '=', userId),
      };
      for (const [name, query] of Object.entries(queries)) data[name] = await query.execute();
      return data;
    });
}
