import type { Session } from '@luumo/contract/auth';
import type { DataExport, DeletionSummary } from '@luumo/contract/privacy';

import { eraseDeletedAccount } from './deletedAccount';
import { httpClient } from './httpClient';
import { sessionStore } from './sessionStore';

const EXPORT_TIMEOUT_MS = 120_000;

export async function fetchDataExport(): Promise<DataExport> {
  return (await httpClient.get<DataExport>('/me/export', { timeout: EXPORT_TIMEOUT_MS })).data;
}

export async function fetchDeletionSummary(): Promise<DeletionSummary> {
  return (await httpClient.get<DeletionSummary>('/me/deletion-summary')).data;
}

/** Takes the session, so that a late retry cannot delete the account of the next user. */
export async function deleteAccount({ token, user }: Session): Promise<void> {
  if (sessionStore.getState().session?.token === token)
    sessionStore.setState({ deletionStatus: 'requested' });
  await httpClient.delete('/me', { headers: { Authorization: `Bearer ${token}` } });
  await eraseDeletedAccount(user.id);
}
