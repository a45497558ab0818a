import type { Session } from '@luumo/contract/auth';
import type { DeletionSummary } from '@luumo/contract/privacy';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { saveExportFile } from '../services/exportFile';
import { deleteAccount, fetchDataExport, fetchDeletionSummary } from '../services/privacy';
import { sessionStore } from '../services/sessionStore';

export function useDownloadData(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => saveExportFile(JSON.stringify(await fetchDataExport(), null, 2)),
  });
}

export function useDeletionSummary(): UseQueryResult<DeletionSummary> {
  return useQuery({ queryKey: ['credits', 'deletionSummary'], queryFn: fetchDeletionSummary });
}

export function useDeleteAccount(): UseMutationResult<void, Error, Session> {
  return useMutation({ mutationFn: deleteAccount });
}

export function useIsAccountDeleted(): boolean {
  return useStore(sessionStore, ({ deletionStatus }) => deletionStatus === 'completed');
}
