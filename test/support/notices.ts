import type { Page } from '@luumo/contract/common';
import type { Notice } from '@luumo/contract/notices';
import { createNotices, type NewNotice } from '@luumo/server/modules/notices/createNotice';

import type { Account } from '../../dev/apiClient';
import type { TestStack } from './testStack';

/** Adds `count` equal notices, as any module does. */
export function addNotices(
  stack: TestStack,
  { user }: Account,
  fields: Partial<NewNotice> = {},
  count = 1,
) {
  const notice: NewNotice = {
    userId: user.id,
    topic: 'payments',
    kind: 'order_succeeded',
    text: {
      fr: { title: 'Paiement reçu', body: '50 crédits ont été ajoutés à votre solde.' },
      en: { title: 'Payment received', body: '50 credits were added to your balance.' },
    },
    subject: { type: 'account', id: null },
    createdAt: stack.clock.now(),
    ...fields,
  };
  return stack.app.context.database
    .transaction()
    .execute((transaction) => createNotices(transaction, Array(count).fill(notice)));
}

export async function listNotices({ api }: Account, language = 'fr') {
  const headers = { 'accept-language': language };
  return (await api.get<Page<Notice>>('/notices', { headers })).data.items;
}
