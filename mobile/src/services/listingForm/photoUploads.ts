import { queryOptions } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { uploadPhoto } from '../photos/uploadPhoto';
import { queryClient } from '../queryClient';
import type { FormPhoto } from './formValues';

/** The uploaded fraction of each photo, by photo id. */
export const uploadProgressStore = createStore<Partial<Record<string, number>>>(() => ({}));

let previousUpload: Promise<unknown> = Promise.resolve();

/** Parallel uploads would share a weak signal and all time out, so they run one at a time. */
function enqueueUpload(photoId: string): Promise<string> {
  const setProgress = (fraction: number): void =>
    uploadProgressStore.setState({ [photoId]: fraction });
  setProgress(0);
  const upload = previousUpload.then(() => uploadPhoto(photoId, setProgress));
  previousUpload = upload.catch(() => undefined);
  return upload;
}

/** A query for a photo's storage key, so that its tile and the submission share one upload. */
export function getUploadOptions(photoId: string): ReturnType<typeof queryOptions<string>> {
  return queryOptions<string>({
    queryKey: ['uploads', photoId],
    queryFn: () => enqueueUpload(photoId),
    staleTime: 'static',
    networkMode: 'always',
  });
}

export function getStorageKeys(photos: FormPhoto[]): Promise<string[]> {
  return Promise.all(
    photos.map(async ({ id, location }) =>
      location === 'server' ? id : queryClient.fetchQuery(getUploadOptions(id)),
    ),
  );
}

export function resetUploads(): Promise<void> {
  return queryClient.resetQueries({ queryKey: ['uploads'] });
}
