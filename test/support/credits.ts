import type { LedgerPage } from '@luumo/contract/credits';
import type { Order } from '@luumo/contract/orders';

import type { Account } from '../../dev/apiClient';

export {
  answerOrder,
  buyCreditPack as topUpCredits,
  getPayment,
  placeOrder,
  waitForOrderStatus,
} from '../../dev/payments';

export async function getLedger({ api }: Account) {
  return (await api.get<LedgerPage>('/credits')).data;
}

export async function getBalance(account: Account) {
  return (await getLedger(account)).balance;
}

export async function getOrder({ api }: Account, orderId: string) {
  return (await api.get<Order>(`/orders/${orderId}`)).data;
}
