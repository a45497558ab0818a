import type { CodeRequest, CodeVerification, OtherSessions, Session } from '@luumo/contract/auth';

import { httpClient } from './httpClient';

export async function requestSignInCode(request: CodeRequest): Promise<void> {
  await httpClient.post('/auth/otp/request', request);
}

export async function verifySignInCode(verification: CodeVerification): Promise<Session> {
  return (await httpClient.post<Session>('/auth/otp/verify', verification)).data;
}

export async function fetchOtherSessions(): Promise<OtherSessions> {
  return (await httpClient.get<OtherSessions>('/auth/other-sessions')).data;
}

export async function revokeOtherSessions(): Promise<void> {
  await httpClient.delete('/auth/other-sessions');
}
