import { useEffect, useState } from 'react';

import { photoStorage } from '../services/photos/photoStorage';
import { useRecoveredPhotos } from './photos';

type PhotoIdState = [photoId: string | undefined, setPhotoId: (photoId?: string) => void];

/** Holds the one picked photo of a form, and deletes its file once replaced or unmounted. */
export function useFormPhoto(screenPath: string): PhotoIdState {
  const [photoId, setPhotoId] = useState<string>();
  useRecoveredPhotos(screenPath, ([recoveredId]) => setPhotoId(recoveredId));
  useEffect(
    () => () => {
      if (photoId) void photoStorage.deletePhoto(photoId);
    },
    [photoId],
  );
  return [photoId, setPhotoId];
}
