import { randomInt } from 'node:crypto';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@luumo/contract/auth';
import type { ErrorCode } from '@luumo/contract/errors';
import type { RateLimitName } from '@luumo/contract/limits';

import type { AppContext } from '../../context';
import { acquireAdvisoryLock } from '../../database/advisoryLock';
import { AppError } from '../../errors';
import { computeKeyedHash } from '../../keyedHash';
import { addDuration } from '../../time';
import { consumeRateLimit, refundRateLimit } from '../rateLimits/rateLimits';

const MAX_FAILED_ATTEMPTS = 5;

interface Allowance {
  name: RateLimitName;
  subject: string;
  maxCount?: number;
}

interface CodeDelivery {
  /** What the code proves. Only a verification with the same subject accepts it. */
  subject: string;
  /** The email address or phone number that the rate limits count. */
  recipient: string;
  ip: string;
  /** The limits of the channel, counted on top of the recipient's. */
  channelAllowances?: Allowance[];
  deliverCode: (code: string) => Promise<void>;
}

/** A code that someone has tried to guess stays counted, or an outage would allow endless guesses. */
function cancelCode(context: AppContext, codeId: string, allowances: Allowance[]): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { numDeletedRows } = await transaction
      .deleteFrom('verificationCodes')
      .where('id', '=', codeId)
      .where('failedAttempts', '=', 0)
      .executeTakeFirst();
    if (numDeletedRows === 0n) return;
    for (const { name, subject } of allowances)
      await refundRateLimit(context, transaction, name, subject);
  });
}

/** A failed delivery counts against the IP address only. */
export async function sendCode(
  context: AppContext,
  { subject, recipient, ip, channelAllowances = [], deliverCode }: CodeDelivery,
): Promise<void> {
  const { database, clock, settings } = context;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const allowances: Allowance[] = [
    ...channelAllowances,
    { name: 'limit_codes_per_day', subject: recipient },
    { name: 'limit_codes_per_hour', subject: recipient },
  ];
  const { id: codeId } = await database.transaction().execute(async (transaction) => {
    for (const allowance of allowances)
      await consumeRateLimit(
        context,
        transaction,
        allowance.name,
        allowance.subject,
        allowance.maxCount,
      );
    await consumeRateLimit(context, transaction, 'limit_codes_per_ip', ip);
    return transaction
      .insertInto('verificationCodes')
      .values({
        subjectHash: computeKeyedHash(settings.SECRET_KEY, subject),
        codeHash: computeKeyedHash(settings.SECRET_KEY, `${subject}:${code}`),
        expiresAt: addDuration(clock.now(), { minutes: CODE_LIFETIME_MINUTES }),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  try {
    await deliverCode(code);
  } catch (cause) {
    await cancelCode(context, codeId, allowances);
    throw new AppError('code_delivery_failed', { cause });
  }
}

export async function consumeCode(
  { database, clock, settings }: AppContext,
  subject: string,
  code: string,
): Promise<void> {
  const subjectHash = computeKeyedHash(settings.SECRET_KEY, subject);

  // The failure is returned, not thrown, because the attempt count must commit.
  const errorCode = await database
    .transaction()
    .execute(async (transaction): Promise<ErrorCode | null> => {
      await acquireAdvisoryLock(transaction, subjectHash);
      const consumed = await transaction
        .deleteFrom('verificationCodes')
        .where('subjectHash', '=', subjectHash)
        .where('codeHash', '=', computeKeyedHash(settings.SECRET_KEY, `${subject}:${code}`))
        .where('expiresAt', '>', clock.now())
        .returning('id')
        .executeTakeFirst();
      if (consumed) return null;

      const liveCodes = await transaction
        .updateTable('verificationCodes')
        .set((eb) => ({ failedAttempts: eb('failedAttempts', '+', 1) }))
        .where('subjectHash', '=', subjectHash)
        .where('expiresAt', '>', clock.now())
        .returning('failedAttempts')
        .execute();
      if (liveCodes.every(({ failedAttempts }) => failedAttempts < MAX_FAILED_ATTEMPTS))
        return 'code_invalid';

      await transaction
        .deleteFrom('verificationCodes')
        .where('subjectHash', '=', subjectHash)
        .execute();
      return 'code_attempts_exhausted';
    });
  if (errorCode) throw new AppError(errorCode, { fields: { code: errorCode } });
}

export async function deleteExpiredCodes({ database, clock }: AppContext): Promise<void> {
  await database.deleteFrom('verificationCodes').where('expiresAt', '<=', clock.now()).execute();
}
