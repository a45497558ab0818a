import type { Timestamp } from '@luumo/contract/common';
import { formatListingSummary } from '@luumo/contract/sharing';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { AppContext } from '../../context';
import type { Database, Row, Transaction } from '../../database/connection';
import type { NoticeText } from '../../database/tables/notices';
import type { JobPayloads } from '../../jobs/queue';
import { subtractDuration } from '../../time';
import { isPubliclyListed } from '../listings/visibility';
import { createNotices } from '../notices/createNotice';
import { filterMatchingSearches } from '../search/savedSearchMatching';

const NOTICE_INTERVAL = { hours: 1 };

function isNoticeAllowed(now: Timestamp): Expression<SqlBool> {
  return sql`(notified_at IS NULL OR notified_at <= ${subtractDuration(now, NOTICE_INTERVAL)})`;
}

/** Narrows the saved searches by index; `filterMatchingSearches` then decides. */
function listCandidateSearches(
  database: Database,
  listing: Row<'listings'>,
  now: Timestamp,
): Promise<Omit<Row<'savedSearches'>, 'userId' | 'createdAt' | 'notifiedAt'>[]> {
  return database
    .selectFrom('savedSearches')
    .select(['id', 'q', 'category', 'region', 'priceMin', 'priceMax', 'recommended'])
    .where((eb) => eb('category', 'is', null).or('category', '=', listing.categoryId))
    .where((eb) => eb('region', 'is', null).or('region', '=', listing.region))
    .where('recommended', '=', listing.isRecommended)
    .where('userId', '<>', listing.userId)
    .where(isNoticeAllowed(now))
    .execute();
}

/** Returns the users to notify. A locked row is skipped, since another job is notifying it. */
async function claimRecipients(
  transaction: Transaction,
  searchIds: string[],
  now: Timestamp,
): Promise<string[]> {
  const claimableIds = transaction
    .selectFrom('savedSearches')
    .select('id')
    .where(sql<SqlBool>`id = ANY(${searchIds}::uuid[])`)
    .where(isNoticeAllowed(now))
    .forNoKeyUpdate()
    .skipLocked();
  const searches = await transaction
    .updateTable('savedSearches')
    .set({ notifiedAt: now })
    .where('id', 'in', claimableIds)
    .returning('userId')
    .execute();
  return [...new Set(searches.map(({ userId }) => userId))];
}

function buildNoticeText(listing: Row<'listings'>): NoticeText {
  return {
    fr: {
      title: 'Nouvelle annonce pour votre alerte',
      body: `${listing.title} · ${formatListingSummary(listing, 'fr')}`,
    },
    en: {
      title: 'New listing for your alert',
      body: `${listing.title} · ${formatListingSummary(listing, 'en')}`,
    },
  };
}

/**
 * Runs when a listing is published, and again when a partner recommends it. The second run serves
 * only the searches with `recommended`, so that no search reports a listing twice.
 */
export async function matchSavedSearches(
  context: AppContext,
  { listingId }: JobPayloads['match_saved_searches'],
): Promise<void> {
  const { database, clock } = context;
  const now = clock.now();
  const listing = await database
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', listingId)
    .where(isPubliclyListed(now))
    .executeTakeFirst();
  if (!listing) return;

  const candidates = await listCandidateSearches(database, listing, now);
  const matches = await filterMatchingSearches(context, listing, candidates);
  const searchIds = matches.map(({ id }) => id);
  if (searchIds.length === 0) return;

  const text = buildNoticeText(listing);
  await database.transaction().execute(async (transaction) => {
    const userIds = await claimRecipients(transaction, searchIds, now);
    await createNotices(
      transaction,
      userIds.map((userId) => ({
        userId,
        topic: 'alerts',
        kind: 'saved_search_match',
        text,
        subject: { type: 'listing', id: listingId },
        quotedUserId: listing.userId,
        createdAt: now,
      })),
    );
  });
}
