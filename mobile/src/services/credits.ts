import type { Balance, LedgerPage } from '@luumo/contract/credits';

import { httpClient } from './httpClient';

export async function fetchBalance(): Promise<number> {
  return (await httpClient.get<Balance>('/credits/balance')).data.balance;
}

export async function fetchLedger(cursor: string | undefined): Promise<LedgerPage> {
  return (await httpClient.get<LedgerPage>('/credits', { params: { cursor } })).data;
}
