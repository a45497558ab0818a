import { getMediaPath } from '@luumo/contract/media';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Badge } from '../../components/kit/Badge';
import { Icon } from '../../components/kit/Icon';
import { Photo } from '../../components/kit/Photo';
import { Touchable } from '../../components/kit/Touchable';
import { LocalPhoto } from '../../components/photos/LocalPhoto';
import { resolveApiUrl } from '../../services/httpClient';
import type { FormPhoto } from '../../services/listingForm/formValues';
import { UploadBadge } from './UploadBadge';

interface PhotoTileProps {
  photo: FormPhoto;
  index: number;
  photoCount: number;
  onPress: () => void;
  onRemove: () => void;
}

const Tile = styled(Touchable)`
  aspect-ratio: 1;
  align-items: flex-start;
  justify-content: flex-end;
  gap: 2px;
  padding: 5px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const RemoveButton = styled(Touchable)`
  position: absolute;
  top: 0;
  right: 0;
  width: ${({ theme }) => theme.size.touchTarget}px;
  height: ${({ theme }) => theme.size.touchTarget}px;
  align-items: flex-end;
  padding: 9px;
`;

const RemoveDisc = styled.View`
  padding: 5px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

export function PhotoTile({
  photo,
  index,
  photoCount,
  onPress,
  onRemove,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const position = index + 1;
  return (
    <>
      <Tile aria-label={t('listing.photoLabel', { position, total: photoCount })} onPress={onPress}>
        {photo.location === 'server' ? (
          <Photo uri={resolveApiUrl(getMediaPath(photo.id, 'thumbnail.webp'))} />
        ) : (
          <>
            <LocalPhoto photoId={photo.id} />
            <UploadBadge photoId={photo.id} />
          </>
        )}
        {index === 0 && <Badge tone="solid" label={t('publish.cover')} />}
      </Tile>
      <RemoveButton aria-label={t('publish.removePhoto', { position })} onPress={onRemove}>
        <RemoveDisc>
          <Icon icon={X} size={16} color="onScrim" />
        </RemoveDisc>
      </RemoveButton>
    </>
  );
}
