import type { Upload } from '@luumo/contract/media';
import { isAxiosError } from 'axios';

import { httpClient } from '../httpClient';
import { PhotoError } from './photoErrors';
import { photoStorage } from './photoStorage';

const UPLOAD_PATH = '/media';
// 500 KB takes about 100 seconds at the 40 kbit/s of a weak 2G signal.
const UPLOAD_TIMEOUT_MS = 180_000;

/**
 * Returns the storage key. `photoId` is the client-made id, so a retry is idempotent; call this
 * from a mutation, which does the retrying. `onProgress` receives a fraction from 0 to 1.
 */
export async function uploadPhoto(
  photoId: string,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const file = await photoStorage.getFormPart(photoId);
  if (!file) throw new PhotoError('upload_not_image');
  const formData = new FormData();
  formData.append('id', photoId);
  formData.append('file', file as Blob);

  // With no Content-Type set, axios passes FormData through and the platform adds the boundary.
  const { data } = await httpClient.post<Upload>(UPLOAD_PATH, formData, {
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
  return data.storageKey;
}

export function isUploadFailure(error: unknown): boolean {
  return isAxiosError(error) && error.config?.url === UPLOAD_PATH;
}
