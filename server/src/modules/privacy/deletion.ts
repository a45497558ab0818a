import type { DeletionSummary } from '@luumo/contract/privacy';

import type { AppContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { enqueueJobs } from '../../jobs/queue';
import { computeKeyedHash } from '../../keyedHash';
import { getUserRoom } from '../../realtime/rooms';
import { addDuration } from '../../time';
import { acquireMultiUserLock } from '../accounts/multiUserLock';
import { getUser, lockUser } from '../accounts/users';
import { recordDeletedAccountTokens } from '../auth/sessions';
import { getBalance } from '../credits/ledger';
import { eraseModerationData } from '../moderation/erasure';
import { withdrawPartnerFlag } from '../partners/partnerFlag';

const SUSPENSION_RETENTION_DAYS = 365;

/** In deletion order. Rows that depend on a listing, profile, session or upload cascade. */
const OWNED_TABLES = [
  'sessions',
  'passkeys',
  'favourites',
  'savedSearches',
  'listingContacts',
  'creditEntries',
  'notices',
  'listings',
  'profiles',
] as const;

/** The other side keeps the thread and their own messages. */
async function eraseChatData(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .updateTable('conversations')
    .set({ listingTitle: null })
    .where('sellerUserId', '=', userId)
    .execute();
  const contentErasure = transaction.updateTable('messages').set({
    body: null,
    photoKey: null,
    offerXaf: null,
    offerQuantity: null,
    offerUnit: null,
    offerStatus: null,
  });
  const sentMessageIds = transaction
    .selectFrom('messages')
    .select('id')
    .where('senderId', '=', userId);
  await contentErasure.where('senderId', '=', userId).execute();
  // The other side's answer to an offer copies its terms.
  await contentErasure.where('answeredOfferId', 'in', sentMessageIds).execute();
  // A buyer's offer copies the listing's unit, which the seller may have typed.
  await transaction
    .updateTable('messages')
    .from('conversations')
    .set({ offerUnit: null })
    .whereRef('conversations.id', '=', 'conversationId')
    .where('sellerUserId', '=', userId)
    .where('offerUnit', 'is not', null)
    .execute();
  await transaction
    .deleteFrom('blocks')
    .where((eb) => eb.or({ blockerUserId: userId, blockedUserId: userId }))
    .execute();
}

async function eraseOwnedData(transaction: Transaction, userId: string): Promise<void> {
  for (const table of OWNED_TABLES)
    await transaction.deleteFrom(table).where('userId', '=', userId).execute();
  await transaction.deleteFrom('notices').where('quotedUserId', '=', userId).execute();
  await transaction
    .deleteFrom('ratings')
    .where((eb) => eb.or({ authorUserId: userId, sellerUserId: userId }))
    .execute();
  await transaction
    .updateTable('orders')
    .set({ userId: null, payerPhone: null })
    .where('userId', '=', userId)
    .execute();
  const uploads = await transaction
    .deleteFrom('uploads')
    .where('userId', '=', userId)
    .returning('storageKey')
    .execute();
  await enqueueJobs(transaction, 'delete_upload_files', uploads);
}

/** Keeps the blanked `users` row, to which the other side of a chat and the audit log refer. */
export async function deleteAccount(
  { database, clock, settings, io }: AppContext,
  userId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await acquireMultiUserLock(transaction);
    const status = await lockUser(transaction, userId);
    const { email, profiles } = await getUser(transaction, userId);
    const now = clock.now();

    if (status === 'suspended') {
      const expiresAt = addDuration(now, { days: SUSPENSION_RETENTION_DAYS });
      await transaction
        .insertInto('suspendedAddresses')
        .values({ emailHash: computeKeyedHash(settings.SECRET_KEY, email), expiresAt })
        .onConflict((conflict) => conflict.column('emailHash').doUpdateSet({ expiresAt }))
        .execute();
    }
    for (const profile of profiles) await withdrawPartnerFlag(transaction, profile.id, now);
    const userUpdate = transaction.updateTable('users').where('id', '=', userId);
    // The ledger accepts the deletion of entries only once their user has this status.
    await userUpdate.set({ status: 'deleted', displayName: '', role: 'user' }).execute();
    await recordDeletedAccountTokens(transaction, userId);
    await eraseModerationData(transaction, userId);
    await eraseOwnedData(transaction, userId);
    await eraseChatData(transaction, userId);
    // Last, because changing a unique column blocks every insert that references the user.
    await userUpdate.set({ authSubject: null, phone: null }).execute();
  });
  io.in(getUserRoom(userId)).disconnectSockets(true);
}

export async function getDeletionSummary(
  { database }: AppContext,
  userId: string,
): Promise<DeletionSummary> {
  // An expired order counts too while it is polled, since a late payment is still credited.
  const pendingOrders = await database
    .selectFrom('orders')
    .select('amountXaf')
    .where('userId', '=', userId)
    .where('status', 'in', ['created', 'pending', 'expired'])
    .where('nextCheckAt', 'is not', null)
    .execute();
  return {
    balance: await getBalance(database, userId),
    pendingPaymentXaf: pendingOrders.reduce((total, { amountXaf }) => total + amountXaf, 0),
  };
}
