import type { Profile } from '@luumo/contract/accounts';
import type { ProfileCreate, ProfileUpdate } from '@luumo/contract/profiles';

import { httpClient } from './httpClient';

export async function createProfile(profile: ProfileCreate): Promise<Profile> {
  return (await httpClient.post<Profile>('/profiles', profile)).data;
}

export async function updateProfile(id: string, update: ProfileUpdate): Promise<Profile> {
  return (await httpClient.patch<Profile>(`/profiles/${id}`, update)).data;
}
