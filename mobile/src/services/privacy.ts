import type { DataExport, DeletionSummary } from '@luumo/contract/privacy';

import { httpClient } from './httpClient';

const EXPORT_TIMEOUT_MS = 120_000;

export async function fetchDataExport(): Promise<DataExport> {
  return (await httpClient.get<DataExport>('/me/export', { timeout: EXPORT_TIMEOUT_MS })).data;
}

export async function fetchDeletionSummary(): Promise<DeletionSummary> {
  return (await httpClient.get<DeletionSummary>('/me/deletion-summary')).data;
}

export async function deleteAccount(): Promise<void> {
  await httpClient.delete('/me');
}
