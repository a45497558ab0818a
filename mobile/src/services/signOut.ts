import { isAxiosError } from 'axios';

import { httpClient } from './httpClient';
import { clearSession, sessionStore } from './sessionStore';
import { tokenStorage } from './tokenStorage';

const PENDING_TOKENS_KEY = 'luumo.tokensToRevoke';

async function readPendingTokens(): Promise<string[]> {
  // The secure store throws when a reinstall has lost its key.
  const json = await tokenStorage.getItem(PENDING_TOKENS_KEY).catch(() => null);
  return json ? (JSON.parse(json) as string[]) : [];
}

function writePendingTokens(tokens: string[]): Promise<void> {
  return tokenStorage.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens));
}

/** Needs no network: the token is kept aside until `revokePendingSessions` reaches the server. */
export async function signOut(): Promise<void> {
  const { session } = sessionStore.getState();
  if (!session) return;
  await writePendingTokens([...(await readPendingTokens()), session.token]);
  await clearSession();
}

/** Ends the signed-out sessions on the server, which also stops their pushes. */
export async function revokePendingSessions(): Promise<void> {
  for (const token of await readPendingTokens()) {
    try {
      await httpClient.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } });
    } catch (error) {
      if (!isAxiosError(error) || error.status !== 401) throw error;
    }
    await writePendingTokens((await readPendingTokens()).filter((other) => other !== token));
  }
}
