import type { Banner } from '@luumo/contract/banners';
import type { Page, Timestamp } from '@luumo/contract/common';
import { getMediaPath } from '@luumo/contract/media';

import type { AppContext } from '../../context';
import type { Row } from '../../database/connection';
import { buildPage, pageNewestFirst } from '../../database/pagination';
import { AppError } from '../../errors';
import { extendObject } from '../../extendObject';
import { getActiveProfile } from '../accounts/profiles';

/** A banner ends at `endsAt` or at its review deadline, even before a sweep updates its row. */
function buildBanner(row: Row<'banners'>, now: Timestamp): Banner {
  const isUnreviewed = row.status === 'pending_review' && row.reviewDeadline <= now;
  const hasExpired = row.endsAt !== null && row.endsAt <= now;
  return extendObject(row, {
    imageUrl: getMediaPath(row.imageKey, 'preview.webp'),
    status: isUnreviewed || hasExpired ? 'ended' : row.status,
    refundReason: isUnreviewed ? 'unreviewed' : row.refundReason,
  });
}

export async function getBanner(
  { database, clock }: AppContext,
  bannerId: string,
): Promise<Banner> {
  const row = await database
    .selectFrom('banners')
    .selectAll()
    .where('id', '=', bannerId)
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
  return buildBanner(row, clock.now());
}

/** Lists the active profile's banners, newest first. */
export async function listOwnBanners(
  { database, clock }: AppContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Banner>> {
  const now = clock.now();
  const profile = await getActiveProfile(database, userId);
  const rows = await database
    .selectFrom('banners')
    .selectAll()
    .where('profileId', '=', profile.id)
    .$call(pageNewestFirst('createdAt', 'id', cursor))
    .execute();
  return buildPage(
    rows.map((row) => buildBanner(row, now)),
    ({ createdAt, id }) => [createdAt, id],
  );
}
