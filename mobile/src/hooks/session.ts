import type { Profile, User } from '@luumo/contract/accounts';
import { useStore } from 'zustand';

import { sessionStore } from '../services/sessionStore';

/** The signed-in user, or undefined for a visitor. */
export function useUser(): User | undefined {
  return useStore(sessionStore, ({ session }) => session?.user);
}

export function useActiveProfile(): Profile | undefined {
  return useUser()?.profiles.find(({ activeProfile }) => activeProfile);
}
