import type { MONEY_ERRORS } from '@luumo/contract/errors/money';

import type { MessageTable } from '../messageTable';

export const moneyErrors: MessageTable<keyof typeof MONEY_ERRORS> = {
  not_enough_credits: { fr: 'Crédits insuffisants', en: 'Not enough credits' },
};
