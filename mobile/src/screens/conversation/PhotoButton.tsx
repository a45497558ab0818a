import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/kit/IconButton';
import { PhotoSourceSheet } from '../../components/photos/PhotoSourceSheet';
import { useIsOnline } from '../../hooks/connectivity';
import { useRecoveredPhotos } from '../../hooks/photos';
import { enqueueMessage } from '../../services/chat/outboxDelivery';
import type { OutboxScope } from '../../services/chat/outboxStore';

const SELECTION_LIMIT = 5;

export function PhotoButton({ scope }: { scope: OutboxScope }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function sendPhotos(photoIds: string[]): void {
    for (const photoId of photoIds) enqueueMessage(scope, { kind: 'photo', photoId });
  }
  useRecoveredPhotos(`/chat/${scope.conversationId}`, sendPhotos);

  return (
    <>
      <IconButton
        icon={Camera}
        label={t('chat.sendPhoto')}
        disabled={!isOnline}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PhotoSourceSheet
          selectionLimit={SELECTION_LIMIT}
          onPicked={sendPhotos}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
