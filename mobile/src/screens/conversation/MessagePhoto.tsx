import type { Message } from '@luumo/contract/chat';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Photo } from '../../components/kit/Photo';
import { Touchable } from '../../components/kit/Touchable';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { getAuthorizationHeader, resolveApiUrl } from '../../services/httpClient';
import { PhotoFrame } from './Bubble';

export function MessagePhoto({ photo }: { photo: NonNullable<Message['photo']> }): ReactElement {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const headers = useMemo(() => ({ Authorization: getAuthorizationHeader() ?? '' }), []);
  return (
    <>
      <Touchable aria-label={t('chat.openPhoto')} onPress={() => setIsViewerOpen(true)}>
        <PhotoFrame>
          <Photo uri={resolveApiUrl(photo.previewUrl)} headers={headers} />
        </PhotoFrame>
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer
          photos={[{ uri: resolveApiUrl(photo.url), headers }]}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
