import { randomBytes } from 'node:crypto';

import type { Upload } from '@luumo/contract/media';

import type { AppContext } from '../../context';
import { acquireAdvisoryLock } from '../../database/advisoryLock';
import type { Row } from '../../database/connection';
import { AppError } from '../../errors';
import { enqueueJob } from '../../jobs/queue';
import { subtractDuration } from '../../time';
import { lockActiveUser } from '../accounts/users';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import { deleteImageFiles, writeImageFiles } from './imageFiles';
import { createImageVariants } from './imageProcessing';

const UNATTACHED_RETENTION_DAYS = 7;

function reserveUpload(context: AppContext, userId: string, id: string): Promise<Row<'uploads'>> {
  return context.database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    await acquireAdvisoryLock(transaction, id);
    const existing = await transaction
      .selectFrom('uploads')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (existing && existing.userId !== userId) throw new AppError('id_conflict');
    if (existing) return existing;

    await consumeRateLimit(context, transaction, 'limit_uploads', userId);
    return transaction
      .insertInto('uploads')
      .values({
        id,
        userId,
        storageKey: randomBytes(16).toString('hex'),
        createdAt: context.clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export async function storeUpload(
  context: AppContext,
  userId: string,
  id: string,
  filePath: string,
): Promise<Upload> {
  const { storageKey, isStored } = await reserveUpload(context, userId, id);
  if (isStored) return { storageKey };

  await writeImageFiles(context, storageKey, await createImageVariants(filePath));
  const upload = await context.database
    .updateTable('uploads')
    .set({ isStored: true })
    .where('storageKey', '=', storageKey)
    .returning('storageKey')
    .executeTakeFirst();
  if (upload) return upload;

  // An account deletion or the sweep removed the row while the files were being written.
  await deleteImageFiles(context, { storageKey });
  throw new AppError('upload_not_found');
}

export async function deleteUnattachedUploads({ database, clock }: AppContext): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const uploads = await transaction
      .deleteFrom('uploads')
      .where('isAttached', '=', false)
      .where('createdAt', '<=', subtractDuration(clock.now(), { days: UNATTACHED_RETENTION_DAYS }))
      .returning('storageKey')
      .execute();
    for (const upload of uploads) await enqueueJob(transaction, 'delete_upload_files', upload);
  });
}
