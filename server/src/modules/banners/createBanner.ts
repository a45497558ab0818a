import { randomUUID } from 'node:crypto';

import { BANNER_REVIEW_DAYS, getBannerCredits, type BannerCreate } from '@luumo/contract/banners';
import type { Timestamp } from '@luumo/contract/common';

import type { AppContext } from '../../context';
import { acquireAdvisoryLock } from '../../database/advisoryLock';
import type { Transaction } from '../../database/connection';
import { AppError, createFieldError } from '../../errors';
import { addDuration } from '../../time';
import { getActiveProfile } from '../accounts/profiles';
import { lockActiveUser } from '../accounts/users';
import { spendCredits } from '../credits/ledger';
import { isPubliclyListed } from '../listings/visibility';
import { assertOwnUploads, setAttachments } from '../media/attachments';

async function assertValidReferences(
  transaction: Transaction,
  profileId: string,
  { targetCategory, listingId }: BannerCreate,
  now: Timestamp,
): Promise<void> {
  if (targetCategory) {
    await transaction
      .selectFrom('categories')
      .select('id')
      .where('id', '=', targetCategory)
      .executeTakeFirstOrThrow(() => createFieldError('targetCategory', 'category_required'));
  }
  if (listingId) {
    await transaction
      .selectFrom('listings')
      .select('id')
      .where('id', '=', listingId)
      .where('profileId', '=', profileId)
      .where(isPubliclyListed(now))
      .executeTakeFirstOrThrow(() => createFieldError('listingId', 'listing_required'));
  }
}

/** Charges for a banner of the active profile and returns its id. A repeat changes nothing. */
export async function createBanner(
  { database, clock }: AppContext,
  userId: string,
  { id = randomUUID(), ...fields }: BannerCreate,
): Promise<string> {
  await database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    await acquireAdvisoryLock(transaction, id);
    const existingBanner = await transaction
      .selectFrom('banners')
      .select('userId')
      .where('id', '=', id)
      .executeTakeFirst();
    if (existingBanner?.userId === userId) return;
    if (existingBanner) throw new AppError('id_conflict');

    const now = clock.now();
    const profile = await getActiveProfile(transaction, userId);
    await assertValidReferences(transaction, profile.id, fields, now);
    await assertOwnUploads(transaction, userId, [fields.imageKey], 'imageKey');

    const credits = getBannerCredits(fields.weeks);
    await spendCredits(transaction, { userId, credits, item: 'banner', refId: id }, now);
    await transaction
      .insertInto('banners')
      .values({
        ...fields,
        id,
        userId,
        credits,
        profileId: profile.id,
        status: 'pending_review',
        createdAt: now,
        reviewDeadline: addDuration(now, { days: BANNER_REVIEW_DAYS }),
      })
      .execute();
    await setAttachments(transaction, { targetType: 'banner', targetId: id }, [fields.imageKey]);
  });
  return id;
}
