import { formatXaf } from '@luumo/contract/amounts';
import type { Timestamp } from '@luumo/contract/common';

import type { AppContext } from '../../context';
import type { Transaction } from '../../database/connection';
import type { NoticeText } from '../../database/tables/notices';
import type { JobPayloads } from '../../jobs/queue';
import { subtractDuration } from '../../time';
import { isPubliclyListed } from '../listings/visibility';
import { createNotices } from '../notices/createNotice';

const QUIET_PERIOD = { days: 1 };
const FURTHER_DROP_RATIO = 0.95;

/**
 * Returns false within `QUIET_PERIOD` of the last announcement, unless the price has fallen to
 * `FURTHER_DROP_RATIO` of the announced one, so that repeated edits cannot flood buyers.
 */
async function claimAnnouncement(
  transaction: Transaction,
  listingId: string,
  priceXaf: number,
  now: Timestamp,
): Promise<boolean> {
  const announcement = await transaction
    .insertInto('priceDrops')
    .values({ listingId, priceXaf, announcedAt: now })
    .onConflict((conflict) =>
      conflict
        .column('listingId')
        .doUpdateSet({ priceXaf, announcedAt: now })
        .where((eb) =>
          eb.or([
            eb('priceDrops.announcedAt', '<=', subtractDuration(now, QUIET_PERIOD)),
            eb('priceDrops.priceXaf', '>=', Math.ceil(priceXaf / FURTHER_DROP_RATIO)),
          ]),
        ),
    )
    .returning('listingId')
    .executeTakeFirst();
  return announcement !== undefined;
}

function buildNoticeText(title: string, previousPriceXaf: number, priceXaf: number): NoticeText {
  return {
    fr: {
      title: 'Baisse de prix sur un favori',
      body: `« ${title} » passe de ${formatXaf(previousPriceXaf, 'fr')} à ${formatXaf(priceXaf, 'fr')}.`,
    },
    en: {
      title: 'Price drop on a favourite',
      body: `“${title}” went from ${formatXaf(previousPriceXaf, 'en')} to ${formatXaf(priceXaf, 'en')}.`,
    },
  };
}

export async function notifyPriceDrop(
  { database, clock }: AppContext,
  { listingId, previousPriceXaf }: JobPayloads['notify_price_drop'],
): Promise<void> {
  const now = clock.now();
  await database.transaction().execute(async (transaction) => {
    const listing = await transaction
      .selectFrom('listings')
      .select(['userId', 'title', 'priceXaf'])
      .where('id', '=', listingId)
      .where('priceXaf', '<', previousPriceXaf)
      .where(isPubliclyListed(now))
      .forKeyShare()
      .executeTakeFirst();
    if (!listing) return;

    const favourites = await transaction
      .selectFrom('favourites')
      .select('userId')
      .where('listingId', '=', listingId)
      .where('userId', '<>', listing.userId)
      .execute();
    if (favourites.length === 0) return;
    if (!(await claimAnnouncement(transaction, listingId, listing.priceXaf, now))) return;

    const text = buildNoticeText(listing.title, previousPriceXaf, listing.priceXaf);
    await createNotices(
      transaction,
      favourites.map(({ userId }) => ({
        userId,
        topic: 'alerts',
        kind: 'price_drop',
        text,
        subject: { type: 'listing', id: listingId },
        quotedUserId: listing.userId,
        createdAt: now,
      })),
    );
  });
}
