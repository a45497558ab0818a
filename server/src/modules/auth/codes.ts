import { randomInt } from 'node:crypto';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@luumo/contract/auth';
import type { ErrorCode } from '@luumo/contract/errors';

import type { AppContext } from '../../context';
import { acquireAdvisoryLock } from '../../database/advisoryLock';
import type { Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { computeKeyedHash } from '../../keyedHash';
import { addDuration } from '../../time';
import { consumeRateLimit } from '../rateLimits/rateLimits';

const MAX_FAILED_ATTEMPTS = 5;

interface CodeIssue {
  /** What the code proves. Only a verification with the same subject accepts it. */
  subject: string;
  /** The email address or phone number that the rate limits count. */
  recipient: string;
  ip: string;
}

export async function issueCode(
  context: AppContext,
  transaction: Transaction,
  { subject, recipient, ip }: CodeIssue,
): Promise<string> {
  await consumeRateLimit(context, transaction, 'limit_codes_per_day', recipient);
  await consumeRateLimit(context, transaction, 'limit_codes_per_hour', recipient);
  await consumeRateLimit(context, transaction, 'limit_codes_per_ip', ip);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await transaction
    .insertInto('verificationCodes')
    .values({
      subjectHash: computeKeyedHash(context.settings.SECRET_KEY, subject),
      codeHash: computeKeyedHash(context.settings.SECRET_KEY, `${subject}:${code}`),
      expiresAt: addDuration(context.clock.now(), { minutes: CODE_LIFETIME_MINUTES }),
    })
    .execute();
  return code;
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
