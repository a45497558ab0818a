import type { Session } from '@luumo/contract/auth';
import type { Upload } from '@luumo/contract/media';
import { create as createAxios, type AxiosInstance } from 'axios';

import type { StandIns } from './standIns/startStandIns';

export interface ApiTarget {
  url: string;
  standIns: Pick<StandIns, 'inbox'>;
}

export interface Account extends Session {
  /** Rejects on any status other than 2xx. */
  api: AxiosInstance;
}

export function createApiClient(url: string, token?: string): AxiosInstance {
  return createAxios({
    baseURL: url,
    proxy: false,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
}

export function getLatestCode(
  { standIns }: Pick<ApiTarget, 'standIns'>,
  recipient: string,
): string {
  const code = standIns.inbox.find(({ to }) => to === recipient)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The inbox has no code for recipient ${recipient}`);
  return code;
}

/** Signs in as a user does: requests a code and reads it from the received email. */
export async function signInByEmail(target: ApiTarget, email: string): Promise<Account> {
  const visitorApi = createApiClient(target.url);
  await visitorApi.post('/auth/otp/request', { email });
  const { data: session } = await visitorApi.post<Session>('/auth/otp/verify', {
    email,
    code: getLatestCode(target, email),
  });
  return { ...session, api: createApiClient(target.url, session.token) };
}

export async function uploadImage(api: AxiosInstance, content: Buffer): Promise<string> {
  const { data } = await api.postForm<Upload>(
    '/media',
    { file: new File([content], 'photo.jpg') },
    { env: { FormData } },
  );
  return data.storageKey;
}
