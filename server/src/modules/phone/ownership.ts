import type { User } from '@luumo/contract/accounts';

import type { AppContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { acquireMultiUserLock } from '../accounts/multiUserLock';
import { getUser, lockActiveUser, lockUser } from '../accounts/users';
import { createNotice } from '../notices/createNotice';

const PHONE_REASSIGNED_TEXT = {
  fr: {
    title: 'Votre numéro a été retiré',
    body: 'Il vient d’être vérifié sur un autre compte. Vérifiez un numéro pour que les acheteurs puissent vous appeler.',
  },
  en: {
    title: 'Your phone number was removed',
    body: 'It was just verified on another account. Verify a number so that buyers can call you.',
  },
};

/** The WhatsApp consent was given for the number, so it ends with it. */
async function clearPhone(transaction: Transaction, userId: string): Promise<void> {
  await transaction.updateTable('users').set({ phone: null }).where('id', '=', userId).execute();
  await transaction
    .updateTable('profiles')
    .set({ whatsappOptIn: false })
    .where('userId', '=', userId)
    .execute();
}

/** Operators reissue numbers, so the latest proof takes the number from any other account. */
export function assignPhone(
  { database, clock }: AppContext,
  userId: string,
  phone: string,
): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    await acquireMultiUserLock(transaction);
    await lockActiveUser(transaction, userId);
    const previousOwner = await transaction
      .selectFrom('users')
      .select('id')
      .where('phone', '=', phone)
      .where('id', '<>', userId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (previousOwner) {
      await clearPhone(transaction, previousOwner.id);
      await createNotice(transaction, {
        userId: previousOwner.id,
        topic: 'account',
        kind: 'phone_reassigned',
        text: PHONE_REASSIGNED_TEXT,
        subject: { type: 'phone', id: null },
        createdAt: clock.now(),
      });
    }
    await transaction.updateTable('users').set({ phone }).where('id', '=', userId).execute();
    return getUser(transaction, userId);
  });
}

export function removePhone({ database }: AppContext, userId: string): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await clearPhone(transaction, userId);
    return getUser(transaction, userId);
  });
}
