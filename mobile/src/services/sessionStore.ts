import type { User } from '@luumo/contract/accounts';
import type { Session } from '@luumo/contract/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

import { tokenStorage } from './tokenStorage';

const TOKEN_KEY = 'luumo.token';
const USER_KEY = 'luumo.user';

interface SessionState {
  session: Session | null;
  /** True from the server's rejection of the token until the next sign-in. */
  isExpired: boolean;
  /** The progress of an account deletion requested on this phone, until the next sign-in. */
  deletionStatus: 'requested' | 'completed' | null;
}

export const sessionStore = createStore<SessionState>(() => ({
  session: null,
  isExpired: false,
  deletionStatus: null,
}));

/** The user is stored beside the token, so that the app opens signed in while offline. */
export async function restoreSession(): Promise<void> {
  // The secure store throws when a reinstall has lost its key; the app then opens signed out.
  const token = await tokenStorage.getItem(TOKEN_KEY).catch(() => null);
  const userJson = await AsyncStorage.getItem(USER_KEY);
  if (token && userJson)
    sessionStore.setState({ session: { token, user: JSON.parse(userJson) as User } });
}

export async function saveSession(session: Session): Promise<void> {
  await tokenStorage.setItem(TOKEN_KEY, session.token);
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(session.user));
  sessionStore.setState({ session, isExpired: false, deletionStatus: null });
}

export async function saveSessionUser(user: User): Promise<void> {
  const { session } = sessionStore.getState();
  if (session?.user.id !== user.id) return;
  sessionStore.setState({ session: { ...session, user } });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function clearSession(): Promise<void> {
  sessionStore.setState({ session: null });
  await AsyncStorage.removeItem(USER_KEY);
  await tokenStorage.removeItem(TOKEN_KEY);
}

/** Clears a session that the server rejected, which returns the user to Sign in. */
export async function expireSession(): Promise<void> {
  if (!sessionStore.getState().session) return;
  await clearSession();
  sessionStore.setState({ isExpired: true });
}

/** Calls `listener` after a sign-out, a 401 or an account deletion. */
export function subscribeToSessionEnd(listener: (userId: string) => void): () => void {
  return sessionStore.subscribe(({ session }, previous) => {
    if (previous.session && !session) listener(previous.session.user.id);
  });
}
