import type { Session } from '@luumo/contract/auth';
import type { Page } from '@luumo/contract/common';
import type { Passkey } from '@luumo/contract/passkeys';
import { requireOptionalNativeModule } from 'expo';
import { getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';
import type * as Authenticator from 'react-native-passkeys';

import { httpClient } from './httpClient';

type CreationOptions = Parameters<typeof Authenticator.create>[0];
type RequestOptions = Parameters<typeof Authenticator.get>[0];

/** The library throws on import where its native module is missing, as in Expo Go. */
function loadAuthenticator(): Promise<typeof Authenticator> {
  return import('react-native-passkeys');
}

/** True when this device can itself hold a passkey, which on a phone needs a screen lock. */
export async function hasPlatformAuthenticator(): Promise<boolean> {
  if (Platform.OS === 'web') {
    if (typeof PublicKeyCredential === 'undefined') return false;
    return PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable();
  }
  if (!requireOptionalNativeModule('ReactNativePasskeys')) return false;
  const authenticator = await loadAuthenticator();
  return authenticator.isSupported() && (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export async function createPasskey(): Promise<void> {
  const authenticator = await loadAuthenticator();
  const { data: options } = await httpClient.post<CreationOptions>('/me/passkeys/options', {});
  const credential = await authenticator.create(options);
  await httpClient.post('/me/passkeys', { credential, platform: Platform.OS });
}

export async function signInWithPasskey(): Promise<Session> {
  const authenticator = await loadAuthenticator();
  const { data: options } = await httpClient.post<RequestOptions>('/auth/passkey/options', {});
  const assertion = await authenticator.get(options);
  return (await httpClient.post<Session>('/auth/passkey/verify', assertion)).data;
}

export async function fetchPasskeys(): Promise<Passkey[]> {
  return (await httpClient.get<Page<Passkey>>('/me/passkeys')).data.items;
}

export async function deletePasskey(id: string): Promise<void> {
  await httpClient.delete(`/me/passkeys/${id}`);
}
