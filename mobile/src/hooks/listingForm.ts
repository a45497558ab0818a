import type { Listing, ListingDraft } from '@luumo/contract/listings';
import type { TitleMatch } from '@luumo/contract/search';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { generateId } from '../services/ids';
import {
  formDraftHydration,
  formDraftStore,
  updateFormDraft,
} from '../services/listingForm/formDrafts';
import { getUploadOptions, uploadProgressStore } from '../services/listingForm/photoUploads';
import {
  reserveFormListing,
  submitListingForm,
  type FormSubmission,
} from '../services/listingForm/submitForm';
import { fetchListingDraft, fetchTitleMatch } from '../services/listings';
import { isUploadFailure } from '../services/photos/uploadPhoto';
import { queryClient, shouldRetry } from '../services/queryClient';
import { useIsOnline } from './connectivity';
import { cacheSavedListing } from './listings';
import { useUser } from './session';

const SERVER_DRAFT_KEY = ['listings', 'draft'];

/**
 * The id of the current user's newest draft, or a new id if there is none; undefined while the
 * drafts load. A form keyed by it remounts when its draft is deleted or its author signs out,
 * and stays mounted while a visitor signs in.
 */
export function useFormId(editedListingId: string | null): string | undefined {
  const userId = useUser()?.id ?? null;
  const [isHydrated, setIsHydrated] = useState(formDraftStore.persist.hasHydrated);
  const [blankForm, setBlankForm] = useState(() => ({ id: generateId(), userId }));
  const draftId = useStore(
    formDraftStore,
    ({ drafts }) =>
      drafts.find(
        (draft) =>
          draft.editedListingId === editedListingId && [null, userId].includes(draft.authorId),
      )?.id,
  );
  if (blankForm.id === draftId || blankForm.userId !== userId)
    setBlankForm({ id: generateId(), userId });

  useEffect(() => void formDraftHydration.then(() => setIsHydrated(true)), []);
  useEffect(() => {
    if (draftId && userId) updateFormDraft(draftId, { authorId: userId });
  }, [draftId, userId]);

  return isHydrated ? (draftId ?? blankForm.id) : undefined;
}

export function useHasFormDraft(formId: string): boolean {
  return useStore(formDraftStore, ({ drafts }) => drafts.some(({ id }) => id === formId));
}

/** Uploads a photo in the background once the user is signed in and online. */
export function usePhotoUpload(photoId: string): {
  query: UseQueryResult<string>;
  progress: number;
} {
  const isOnline = useIsOnline();
  const isSignedIn = Boolean(useUser()?.termsAcceptedAt);
  return {
    query: useQuery({ ...getUploadOptions(photoId), enabled: isOnline && isSignedIn }),
    progress: useStore(uploadProgressStore, (state) => state[photoId] ?? 0),
  };
}

export function useSubmitListingForm(): UseMutationResult<Listing, Error, FormSubmission> {
  return useMutation({
    mutationFn: submitListingForm,
    // An upload has used its own retries by the time it fails.
    retry: (failureCount, error) => !isUploadFailure(error) && shouldRetry(failureCount, error),
    onSuccess(listing) {
      queryClient.setQueryData(SERVER_DRAFT_KEY, null);
      cacheSavedListing(listing);
    },
  });
}

export function useServerDraft(): UseQueryResult<ListingDraft | null> {
  const isSignedIn = useUser() !== undefined;
  return useQuery({ queryKey: SERVER_DRAFT_KEY, queryFn: fetchListingDraft, enabled: isSignedIn });
}

export function useReserveServerDraft(
  formId: string,
): UseMutationResult<ListingDraft, Error, void> {
  return useMutation({
    mutationFn: () => reserveFormListing(formId),
    onSuccess: (draft) => queryClient.setQueryData(SERVER_DRAFT_KEY, draft),
  });
}

export function useTitleMatch(title: string): UseQueryResult<TitleMatch> {
  return useQuery({
    queryKey: ['products', 'match', title],
    queryFn: () => fetchTitleMatch(title),
    enabled: title !== '',
    gcTime: 60_000,
  });
}
