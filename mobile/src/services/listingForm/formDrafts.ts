import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { photoStorage } from '../photos/photoStorage';
import type { FormPhoto, ListingFormValues } from './formValues';

interface FormDraft {
  id: string;
  /** Null for a visitor's draft, until that visitor signs in. */
  authorId: string | null;
  /** Null for a new listing. */
  editedListingId: string | null;
  /** The id that every publish request of this form repeats, and all the photos they sent. */
  publishAttempt?: { listingId: string; storageKeys: string[] };
  values: ListingFormValues;
}

/** Has its own storage key, so neither a sign-out nor a full query cache removes a draft. */
export const formDraftStore = createStore(
  persist<{ drafts: FormDraft[] }>(() => ({ drafts: [] }), {
    name: 'luumo.formDrafts',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** A write before this resolves would replace the stored drafts. */
export const formDraftHydration = Promise.resolve(formDraftStore.persist.rehydrate());

export function getFormDraft(id: string): FormDraft | undefined {
  return formDraftStore.getState().drafts.find((draft) => draft.id === id);
}

export function updateFormDraft(id: string, changes: Partial<FormDraft>): void {
  formDraftStore.setState(({ drafts }) => ({
    drafts: drafts.map((draft) => (draft.id === id ? { ...draft, ...changes } : draft)),
  }));
}

/** Drafts are ordered newest first. */
export function saveFormDraft(draft: FormDraft): void {
  if (getFormDraft(draft.id)) updateFormDraft(draft.id, { values: draft.values });
  else formDraftStore.setState(({ drafts }) => ({ drafts: [draft, ...drafts] }));
}

export function deleteDeviceCopy({ id, location }: FormPhoto): void {
  if (location === 'device') void photoStorage.deletePhoto(id);
}

export function deleteFormDraft(id: string): void {
  getFormDraft(id)?.values.photos.forEach(deleteDeviceCopy);
  formDraftStore.setState(({ drafts }) => ({ drafts: drafts.filter((draft) => draft.id !== id) }));
}

async function deleteMatchingDrafts(isMatch: (draft: FormDraft) => boolean): Promise<void> {
  await formDraftHydration;
  for (const { id } of formDraftStore.getState().drafts.filter(isMatch)) deleteFormDraft(id);
}

export function deleteFormDrafts(authorId: string): Promise<void> {
  return deleteMatchingDrafts((draft) => draft.authorId === authorId);
}

export function deleteEditDrafts(listingId: string): Promise<void> {
  return deleteMatchingDrafts((draft) => draft.editedListingId === listingId);
}
