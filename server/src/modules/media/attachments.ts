import type { Database, Transaction } from '../../database/connection';
import type { AttachmentTargetType } from '../../database/tables/media';
import { createFieldError } from '../../errors';

/** The record that uses an upload. An upload with no target is deleted after a week. */
export interface AttachmentTarget {
  targetType: AttachmentTargetType;
  targetId: string;
}

const PUBLIC_TARGET_TYPES: AttachmentTargetType[] = ['listing', 'banner', 'logo'];

/** Rejects `field` unless every key is a stored upload of the user. */
export async function assertOwnUploads(
  transaction: Transaction,
  userId: string,
  storageKeys: string[],
  field: string,
): Promise<void> {
  const uploads = await transaction
    .selectFrom('uploads')
    .select('id')
    .where('storageKey', 'in', storageKeys)
    .where('userId', '=', userId)
    .where('isStored', '=', true)
    .forNoKeyUpdate()
    .execute();
  if (uploads.length !== storageKeys.length) throw createFieldError(field, 'upload_not_found');
}

/** Replaces the uploads of a target. An empty `storageKeys` detaches them all. */
export async function setAttachments(
  transaction: Transaction,
  target: AttachmentTarget,
  storageKeys: string[],
): Promise<void> {
  const detached = await transaction
    .deleteFrom('uploadAttachments')
    .where('targetType', '=', target.targetType)
    .where('targetId', '=', target.targetId)
    .returning('storageKey')
    .execute();
  if (storageKeys.length > 0) {
    await transaction
      .insertInto('uploadAttachments')
      .values(storageKeys.map((storageKey) => ({ ...target, storageKey })))
      .execute();
  }

  const affectedKeys = [...storageKeys, ...detached.map(({ storageKey }) => storageKey)];
  await transaction
    .updateTable('uploads')
    .set((eb) => ({
      isAttached: eb
        .exists(
          eb
            .selectFrom('uploadAttachments')
            .select('targetId')
            .whereRef('uploadAttachments.storageKey', '=', 'uploads.storageKey'),
        )
        .$castTo<boolean>(),
    }))
    .where((eb) => eb('storageKey', '=', eb.fn.any(eb.val(affectedKeys))))
    .execute();
}

export async function isUploadPublic(database: Database, storageKey: string): Promise<boolean> {
  const attachment = await database
    .selectFrom('uploadAttachments')
    .select('targetId')
    .where('storageKey', '=', storageKey)
    .where('targetType', 'in', PUBLIC_TARGET_TYPES)
    .limit(1)
    .executeTakeFirst();
  return attachment !== undefined;
}
