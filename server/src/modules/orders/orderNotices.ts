import { formatXaf } from '@luumo/contract/amounts';
import type { Timestamp } from '@luumo/contract/common';

import type { Row, Transaction } from '../../database/connection';
import { createNotice } from '../notices/createNotice';
import { getExpiryCutoff } from './orderQueries';

export async function notifyOfPayment(
  transaction: Transaction,
  userId: string,
  { id, credits, amountXaf, createdAt }: Row<'orders'>,
  now: Timestamp,
): Promise<void> {
  const isLate = createdAt <= getExpiryCutoff(now);
  await createNotice(transaction, {
    userId,
    topic: 'payments',
    kind: isLate ? 'late_payment_credited' : 'payment_credited',
    subject: { type: 'order', id },
    createdAt: now,
    text: {
      fr: {
        title: isLate ? 'Votre paiement est finalement arrivé' : 'Paiement reçu',
        body: `${credits} crédits ont été ajoutés à votre solde pour ${formatXaf(amountXaf, 'fr')}.`,
      },
      en: {
        title: isLate ? 'Your payment arrived after all' : 'Payment received',
        body: `${credits} credits were added to your balance for ${formatXaf(amountXaf, 'en')}.`,
      },
    },
  });
}
