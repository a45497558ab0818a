import type { ReactElement } from 'react';

import { useLocalPhotoUri } from '../../hooks/photos';
import { Photo } from '../kit/Photo';

interface LocalPhotoProps {
  photoId: string;
  label?: string;
}

/** A `Photo` that is stored on the device. */
export function LocalPhoto({ photoId, label }: LocalPhotoProps): ReactElement | null {
  const uri = useLocalPhotoUri(photoId);
  return uri === undefined ? null : <Photo uri={uri} label={label} />;
}
