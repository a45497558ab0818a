import type { User } from '@luumo/contract/accounts';

import { getLatestCode, type Account, type ApiTarget } from './apiClient';

/** Verifies an E.164 `phone` as a user does: requests a code and reads it from the received SMS. */
export async function verifyPhoneBySms(
  target: ApiTarget,
  account: Account,
  phone: string,
): Promise<void> {
  await account.api.post('/me/phone/request', { phone });
  const code = getLatestCode(target, phone);
  account.user = (await account.api.post<User>('/me/phone/verify', { phone, code })).data;
}
