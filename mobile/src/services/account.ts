import type { User, UserUpdate } from '@luumo/contract/accounts';

import { httpClient } from './httpClient';

export async function fetchUser(): Promise<User> {
  return (await httpClient.get<User>('/me')).data;
}

export async function updateUser(update: UserUpdate): Promise<User> {
  return (await httpClient.patch<User>('/me', update)).data;
}
