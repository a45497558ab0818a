import type { Account, ApiTarget } from '../../dev/apiClient';
import { verifyPhoneBySms } from '../../dev/phones';

let phoneCount = 0;

export function generatePhone() {
  phoneCount += 1;
  return `+237677${String(phoneCount).padStart(6, '0')}`;
}

/** Gives the account a verified number, updates `account.user`, and returns the number. */
export async function verifyPhone(target: ApiTarget, account: Account, phone = generatePhone()) {
  await verifyPhoneBySms(target, account, phone);
  return phone;
}
