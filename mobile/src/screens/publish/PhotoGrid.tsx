import { EXTRA_PHOTO_LIMIT } from '@luumo/contract/pricing';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import { Icon } from '../../components/kit/Icon';
import { Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';
import { deleteDeviceCopy } from '../../services/listingForm/formDrafts';
import type { FormPhoto } from '../../services/listingForm/formValues';
import { PhotoActionsSheet } from './PhotoActionsSheet';
import { PhotoTile } from './PhotoTile';

interface PhotoGridProps {
  photos: FormPhoto[];
  isAdding: boolean;
  onChange: (photos: FormPhoto[]) => void;
  onAdd: () => void;
}

const Grid = styled(Row)`
  margin: -${({ theme }) => theme.space.xs}px;
  margin-bottom: 0;
`;

const Cell = styled.View<{ $isFlexible?: boolean }>`
  flex-grow: ${({ $isFlexible }) => ($isFlexible ? 1 : 0)};
  width: 33.33%;
  padding: ${({ theme }) => theme.space.xs}px;
`;

const AddTile = styled(Touchable)<{ $isLarge: boolean }>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 2px;
  min-height: ${({ $isLarge }) => ($isLarge ? 112 : 64)}px;
  padding: ${({ theme }) => theme.space.sm}px;
  border-width: 1.5px;
  border-style: dashed;
  border-color: ${({ theme }) => theme.colors.primary};
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

export function PhotoGrid({ photos, isAdding, onChange, onAdd }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedPhoto = photos.find(({ id }) => id === selectedId);
  const isEmpty = photos.length === 0;

  function removePhoto(photo: FormPhoto): void {
    onChange(photos.filter(({ id }) => id !== photo.id));
    deleteDeviceCopy(photo);
  }

  function movePhoto(photo: FormPhoto, targetIndex: number): void {
    const otherPhotos = photos.filter(({ id }) => id !== photo.id);
    onChange([...otherPhotos.slice(0, targetIndex), photo, ...otherPhotos.slice(targetIndex)]);
    setSelectedId(null);
  }

  return (
    <Grid $wrap $align="stretch">
      {photos.map((photo, index) => (
        <Cell key={photo.id}>
          <PhotoTile
            photo={photo}
            index={index}
            photoCount={photos.length}
            onPress={() => setSelectedId(photo.id)}
            onRemove={() => removePhoto(photo)}
          />
        </Cell>
      ))}
      {photos.length < EXTRA_PHOTO_LIMIT && (
        <Cell $isFlexible>
          <AddTile $isLarge={isEmpty} disabled={isAdding} onPress={onAdd}>
            {isAdding ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Icon icon={Camera} size={isEmpty ? 32 : 22} />
            )}
            <Text variant={isEmpty ? 'bodyStrong' : 'label'} color="accent" align="center">
              {t('publish.addPhoto')}
            </Text>
          </AddTile>
        </Cell>
      )}
      {selectedPhoto && (
        <PhotoActionsSheet
          index={photos.indexOf(selectedPhoto)}
          photoCount={photos.length}
          onMove={(targetIndex) => movePhoto(selectedPhoto, targetIndex)}
          onRemove={() => removePhoto(selectedPhoto)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Grid>
  );
}
