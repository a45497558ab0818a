import { randomUUID } from 'node:crypto';

import type { Timestamp } from '@luumo/contract/common';
import { PREMIUM_OPTION_CREDITS, type PremiumOption } from '@luumo/contract/pricing';

import type { Row, Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { spendCredits } from './ledger';

interface NewPremiumPurchase {
  /** Also the `refId` of the ledger entry. */
  id?: string;
  listing: Pick<Row<'listings'>, 'id' | 'userId'>;
  option: PremiumOption;
  startsAt: Timestamp;
  endsAt: Timestamp | null;
}

/** Records the purchase and charges the owner of the listing. The caller applies its effect. */
export async function buyPremiumOption(
  transaction: Transaction,
  { id = randomUUID(), listing, option, startsAt, endsAt }: NewPremiumPurchase,
  now: Timestamp,
): Promise<void> {
  const credits = PREMIUM_OPTION_CREDITS[option];
  await spendCredits(
    transaction,
    { userId: listing.userId, credits, item: option, refId: id },
    now,
  );
  await transaction
    .insertInto('premiumPurchases')
    .values({ id, listingId: listing.id, option, credits, startsAt, endsAt })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new AppError('id_conflict'));
}
