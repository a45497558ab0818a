import type { CodeRequest, CodeVerification, Session } from '@luumo/contract/auth';

import { httpClient } from './httpClient';

export async function requestSignInCode(request: CodeRequest): Promise<void> {
  await httpClient.post('/auth/otp/request', request);
}

export async function verifySignInCode(verification: CodeVerification): Promise<Session> {
  return (await httpClient.post<Session>('/auth/otp/verify', verification)).data;
}

export async function revokeSession(): Promise<void> {
  await httpClient.delete('/auth/session');
}
