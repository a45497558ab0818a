import type { DeletionSummary } from '@luumo/contract/privacy';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { deleteUserOutbox } from '../services/chat/outboxStore';
import { saveExportFile } from '../services/exportFile';
import { deleteFormDrafts } from '../services/listingForm/formDrafts';
import { deleteAccount, fetchDataExport, fetchDeletionSummary } from '../services/privacy';
import { clearSession } from '../services/sessionStore';

export function useDownloadData(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => saveExportFile(JSON.stringify(await fetchDataExport(), null, 2)),
  });
}

export function useDeletionSummary(): UseQueryResult<DeletionSummary> {
  return useQuery({ queryKey: ['credits', 'deletionSummary'], queryFn: fetchDeletionSummary });
}

/** Takes the user's id, whose drafts on this phone are erased too. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, Error, string> {
  return useMutation<void, Error, string>({
    mutationFn: deleteAccount,
    async onSuccess(_result, userId) {
      onDeleted();
      await clearSession();
      await deleteFormDrafts(userId);
      deleteUserOutbox(userId);
    },
  });
}
