import type { User } from '@luumo/contract/accounts';
import type { PhoneRequest, PhoneVerification } from '@luumo/contract/auth';

import { httpClient } from './httpClient';

export async function requestPhoneCode(request: PhoneRequest): Promise<void> {
  await httpClient.post('/me/phone/request', request);
}

export async function verifyPhoneCode(verification: PhoneVerification): Promise<User> {
  return (await httpClient.post<User>('/me/phone/verify', verification)).data;
}

export async function removePhone(): Promise<User> {
  return (await httpClient.delete<User>('/me/phone')).data;
}
