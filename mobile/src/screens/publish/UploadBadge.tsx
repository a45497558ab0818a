import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/kit/Badge';
import { usePhotoUpload } from '../../hooks/listingForm';

/** Starts the upload of a photo and shows its progress. Submitting retries a failed upload. */
export function UploadBadge({ photoId }: { photoId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { query, progress } = usePhotoUpload(photoId);
  if (query.isFetching) {
    const percent = Math.round(progress * 100);
    return <Badge icon={CloudUpload} label={t('publish.uploadProgress', { percent })} />;
  }
  return query.isError ? <Badge tone="danger" label={t('publish.uploadFailed')} /> : null;
}
