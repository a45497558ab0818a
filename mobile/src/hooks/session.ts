import type { Profile, User } from '@luumo/contract/accounts';
import type { Session } from '@luumo/contract/auth';
import { useStore } from 'zustand';

import { sessionStore } from '../services/sessionStore';

export function useSession(): Session | null {
  return useStore(sessionStore, ({ session }) => session);
}

/** The signed-in user, or undefined for a visitor. */
export function useUser(): User | undefined {
  return useStore(sessionStore, ({ session }) => session?.user);
}

export function useActiveProfile(): Profile | undefined {
  return useUser()?.profiles.find(({ activeProfile }) => activeProfile);
}
