import { useMutation } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { importPhotos } from '../../services/photos/importPhotos';
import {
  pickPhotos,
  requestCameraAccess,
  type PhotoSource,
} from '../../services/photos/photoPicker';
import { Button } from '../kit/Button';
import { Callout } from '../kit/Callout';
import { Sheet } from '../kit/Sheet';

interface PhotoSourceSheetProps {
  selectionLimit?: number;
  /** Receives at least one id of `photoStorage`. The caller deletes each photo when done with it. */
  onPicked: (photoIds: [string, ...string[]]) => void;
  /** Called after `onClose` when a gallery that ignores `selectionLimit` returned more photos. */
  onLimitExceeded?: () => void;
  onClose: () => void;
}

/** Picks photos from the camera or the gallery and compresses them. It stays open on a failure. */
export function PhotoSourceSheet({
  selectionLimit = 1,
  onPicked,
  onLimitExceeded,
  onClose,
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const screenPath = usePathname();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const pick = useMutation({
    async mutationFn(source: PhotoSource) {
      const isDenied = source === 'camera' && !(await requestCameraAccess());
      if (isDenied) setIsCameraDenied(true);
      const uris = await pickPhotos(isDenied ? 'gallery' : source, selectionLimit, screenPath);
      return { ...(await importPhotos(uris.slice(0, selectionLimit))), pickedCount: uris.length };
    },
    onSuccess({ photoIds: [firstId, ...otherIds], failureCode, pickedCount }) {
      if (firstId === undefined) return;
      onPicked([firstId, ...otherIds]);
      if (failureCode) return;
      onClose();
      if (pickedCount > selectionLimit) onLimitExceeded?.();
    },
  });
  const failureCode = pick.data?.failureCode;

  return (
    <Sheet title={t('publish.addPhoto')} onClose={onClose}>
      {isCameraDenied && (
        <Callout tone="warning" icon={CameraOff} text={t('publish.cameraDenied')} />
      )}
      {(pick.isError || failureCode) && (
        <Callout
          tone="danger"
          icon={CircleAlert}
          text={failureCode ? t(`errors.${failureCode}`) : t('publish.pickFailed')}
        />
      )}
      <Button
        label={t('publish.takePhoto')}
        icon={Camera}
        disabled={pick.isPending}
        isLoading={pick.isPending && pick.variables === 'camera'}
        onPress={() => pick.mutate('camera')}
      />
      <Button
        label={t('publish.chooseFromGallery')}
        icon={Images}
        variant="secondary"
        disabled={pick.isPending}
        isLoading={pick.isPending && pick.variables === 'gallery'}
        onPress={() => pick.mutate('gallery')}
      />
    </Sheet>
  );
}
