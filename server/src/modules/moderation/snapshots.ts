import type { ReportedContent } from '@luumo/contract/moderation';
import type { ReportTargetType } from '@luumo/contract/reports';

import type { Database, Transaction } from '../../database/connection';
import type { ReportSnapshot } from '../../database/tables/moderation';
import { AppError } from '../../errors';
import { getPhotoKeys } from '../listings/content';

const MAX_EXCERPT_COUNT = 5;

const EMPTY_SNAPSHOT: ReportSnapshot = {
  title: null,
  body: null,
  priceXaf: null,
  unit: null,
  photoKeys: [],
  listingTitles: [],
  ratingComments: [],
};

async function captureListing(transaction: Transaction, id: string): Promise<ReportSnapshot> {
  const listing = await transaction
    .selectFrom('listings')
    .select(['title', 'description as body', 'priceXaf', 'unit'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
  return { ...EMPTY_SNAPSHOT, ...listing, photoKeys: await getPhotoKeys(transaction, id) };
}

async function captureMessage(transaction: Transaction, id: string): Promise<ReportSnapshot> {
  const { photoKey, ...message } = await transaction
    .selectFrom('messages')
    .select(['body', 'offerXaf as priceXaf', 'offerUnit as unit', 'photoKey'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
  return { ...EMPTY_SNAPSHOT, ...message, photoKeys: photoKey ? [photoKey] : [] };
}

async function captureUser(transaction: Transaction, id: string): Promise<ReportSnapshot> {
  const profiles = await transaction
    .selectFrom('profiles')
    .select(['name', 'logoKey'])
    .where('userId', '=', id)
    .orderBy('kind', 'desc')
    .execute();
  const listings = await transaction
    .selectFrom('listings')
    .select('title')
    .where('userId', '=', id)
    .where('status', '<>', 'draft')
    .orderBy('createdAt', 'desc')
    .limit(MAX_EXCERPT_COUNT)
    .execute();
  const ratings = await transaction
    .selectFrom('ratings')
    .select('comment')
    .where('authorUserId', '=', id)
    .where('comment', '<>', '')
    .orderBy('createdAt', 'desc')
    .limit(MAX_EXCERPT_COUNT)
    .execute();
  return {
    ...EMPTY_SNAPSHOT,
    title: profiles.map(({ name }) => name).join(' · '),
    photoKeys: profiles.flatMap(({ logoKey }) => logoKey ?? []),
    listingTitles: listings.map(({ title }) => title),
    ratingComments: ratings.map(({ comment }) => comment),
  };
}

/** A snapshot holds only what the target's author wrote, so their account deletion covers it. */
export function captureSnapshot(
  transaction: Transaction,
  targetType: ReportTargetType,
  targetId: string,
): Promise<ReportSnapshot> {
  switch (targetType) {
    case 'listing':
      return captureListing(transaction, targetId);
    case 'message':
      return captureMessage(transaction, targetId);
    case 'user':
      return captureUser(transaction, targetId);
  }
}

export function buildReportedContent({ photoKeys, ...fields }: ReportSnapshot): ReportedContent {
  const photos = photoKeys.map((storageKey) => ({
    url: `/moderation/photos/${storageKey}/full.jpg`,
    thumbnailUrl: `/moderation/photos/${storageKey}/thumbnail.webp`,
  }));
  return { photos, ...fields };
}

export async function assertPhotoReported(database: Database, storageKey: string): Promise<void> {
  await database
    .selectFrom('uploadAttachments')
    .select('targetId')
    .where('storageKey', '=', storageKey)
    .where('targetType', '=', 'report')
    .limit(1)
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
}
