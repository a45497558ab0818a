import type { Timestamp } from '@luumo/contract/common';
import { RATE_LIMITS, type RateLimitName } from '@luumo/contract/limits';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql } from 'kysely';

import type { AppContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { prepareTransactionQuery, type BindParameter } from '../../database/preparedQuery';
import { AppError } from '../../errors';
import { computeKeyedHash } from '../../keyedHash';
import type { AppSettings } from '../../settings';
import { addDuration } from '../../time';

function hashWindowKey(settings: AppSettings, name: RateLimitName, subject: string): string {
  return computeKeyedHash(settings.SECRET_KEY, `${name}:${subject}`);
}

const countHit = prepareTransactionQuery(
  (database, bind: BindParameter<{ keyHash: string; now: Timestamp; expiresAt: Timestamp }>) => {
    const isWindowOpen = sql`rate_limit_windows.expires_at > ${bind('now', 'timestamptz')}`;
    return database
      .insertInto('rateLimitWindows')
      .values({
        keyHash: bind('keyHash', 'text'),
        hitCount: 1,
        expiresAt: bind('expiresAt', 'timestamptz'),
      })
      .onConflict((conflict) =>
        conflict.column('keyHash').doUpdateSet({
          hitCount: sql`CASE WHEN ${isWindowOpen} THEN rate_limit_windows.hit_count + 1 ELSE 1 END`,
          expiresAt: sql`CASE WHEN ${isWindowOpen} THEN rate_limit_windows.expires_at ELSE excluded.expires_at END`,
        }),
      )
      .returning(['hitCount', 'expiresAt']);
  },
);

/**
 * Counts one action by `subject` (a user id, address or number) and throws a 429 past the limit.
 * The count rolls back with the transaction, so a rejected action uses none of the allowance.
 */
export async function consumeRateLimit(
  { clock, settings }: AppContext,
  transaction: Transaction,
  name: RateLimitName,
  subject: string,
  maxCount: number = RATE_LIMITS[name].maxCount,
): Promise<void> {
  const now = clock.now();
  const [limitWindow] = await countHit(transaction, {
    keyHash: hashWindowKey(settings, name, subject),
    now,
    expiresAt: addDuration(now, { seconds: RATE_LIMITS[name].windowSeconds }),
  });
  if (limitWindow && limitWindow.hitCount > maxCount) {
    const retryAfterSeconds = differenceInSeconds(limitWindow.expiresAt, now, {
      roundingMethod: 'ceil',
    });
    throw new AppError(name, { retryAfterSeconds });
  }
}

/** Gives back one committed count, for an action that then failed through no fault of `subject`. */
export async function refundRateLimit(
  { settings }: AppContext,
  transaction: Transaction,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await transaction
    .updateTable('rateLimitWindows')
    .set((eb) => ({ hitCount: eb('hitCount', '-', 1) }))
    .where('keyHash', '=', hashWindowKey(settings, name, subject))
    .where('hitCount', '>', 0)
    .execute();
}

export async function deleteExpiredWindows({ database, clock }: AppContext): Promise<void> {
  await database.deleteFrom('rateLimitWindows').where('expiresAt', '<=', clock.now()).execute();
}
