import type { AppContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { computeKeyedHash } from '../../keyedHash';
import { addDuration } from '../../time';
import { consumeRateLimit } from '../rateLimits/rateLimits';

export const CHALLENGE_LIFETIME = { minutes: 5 };

interface NewChallenge {
  challenge: string;
  /** The session that is adding a passkey; null for a sign-in. */
  sessionId: string | null;
  ip: string;
}

export async function saveChallenge(
  context: AppContext,
  transaction: Transaction,
  { challenge, sessionId, ip }: NewChallenge,
): Promise<void> {
  await consumeRateLimit(context, transaction, 'limit_passkey_challenges', ip);
  await transaction
    .insertInto('passkeyChallenges')
    .values({
      challengeHash: computeKeyedHash(context.settings.SECRET_KEY, challenge),
      sessionId,
      expiresAt: addDuration(context.clock.now(), CHALLENGE_LIFETIME),
    })
    .execute();
}

/** Resolves to true at most once, for an unexpired challenge that was saved with `sessionId`. */
export async function consumeChallenge(
  { database, clock, settings }: AppContext,
  challenge: string,
  sessionId: string | null,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('passkeyChallenges')
    .where('challengeHash', '=', computeKeyedHash(settings.SECRET_KEY, challenge))
    .where('sessionId', 'is not distinct from', (eb) => eb.val(sessionId))
    .where('expiresAt', '>', clock.now())
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function deleteExpiredChallenges({ database, clock }: AppContext): Promise<void> {
  await database.deleteFrom('passkeyChallenges').where('expiresAt', '<=', clock.now()).execute();
}
