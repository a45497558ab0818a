import { BANNER_REVIEW_DAYS } from '@luumo/contract/banners';
import type { Timestamp } from '@luumo/contract/common';
import { formatDate } from '@luumo/contract/dates';

import type { Row, Transaction } from '../../database/connection';
import { createNotice } from '../notices/createNotice';

const BANNER_NOTICE = { topic: 'listings', subject: { type: 'banners', id: null } } as const;

export function notifyOfApproval(
  transaction: Transaction,
  { userId }: Row<'banners'>,
  endsAt: Timestamp,
  now: Timestamp,
): Promise<void> {
  return createNotice(transaction, {
    ...BANNER_NOTICE,
    userId,
    kind: 'banner_approved',
    createdAt: now,
    text: {
      fr: {
        title: 'Votre bannière est en ligne',
        body: `Elle s’affiche jusqu’au ${formatDate(endsAt, 'fr')}.`,
      },
      en: { title: 'Your banner is live', body: `It runs until ${formatDate(endsAt, 'en')}.` },
    },
  });
}

export function notifyOfRejection(
  transaction: Transaction,
  { userId, credits }: Row<'banners'>,
  now: Timestamp,
): Promise<void> {
  return createNotice(transaction, {
    ...BANNER_NOTICE,
    userId,
    kind: 'banner_rejected',
    createdAt: now,
    text: {
      fr: {
        title: 'Votre bannière a été refusée',
        body: `Vos ${credits} crédits vous sont remboursés.`,
      },
      en: { title: 'Your banner was rejected', body: `Your ${credits} credits are refunded.` },
    },
  });
}

export function notifyOfMissedReview(
  transaction: Transaction,
  { userId, credits }: Row<'banners'>,
  now: Timestamp,
): Promise<void> {
  return createNotice(transaction, {
    ...BANNER_NOTICE,
    userId,
    kind: 'banner_unreviewed',
    createdAt: now,
    text: {
      fr: {
        title: 'Votre bannière est remboursée',
        body: `Nous n’avons pas pu l’examiner en ${BANNER_REVIEW_DAYS} jours. Vos ${credits} crédits vous sont rendus.`,
      },
      en: {
        title: 'Your banner is refunded',
        body: `We could not review it within ${BANNER_REVIEW_DAYS} days. Your ${credits} credits are back.`,
      },
    },
  });
}
