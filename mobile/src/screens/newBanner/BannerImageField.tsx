import { BANNER_ASPECT_RATIO } from '@luumo/contract/banners';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { BannerFrame } from '../../components/banners/BannerFrame';
import { Button } from '../../components/kit/Button';
import { Field } from '../../components/kit/Field';
import { Icon } from '../../components/kit/Icon';
import { Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';
import { LocalPhoto } from '../../components/photos/LocalPhoto';
import { PhotoSourceSheet } from '../../components/photos/PhotoSourceSheet';

interface BannerImageFieldProps {
  photoId: string | undefined;
  error: string | undefined;
  onPicked: (photoId: string) => void;
}

const EmptyFrame = styled(Touchable)<{ $hasError: boolean }>`
  aspect-ratio: ${BANNER_ASPECT_RATIO};
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.xs}px;
  border: 1.5px dashed ${({ theme, $hasError }) => theme.colors[$hasError ? 'danger' : 'primary']};
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

export function BannerImageField({
  photoId,
  error,
  onPicked,
}: BannerImageFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Field label={t('banners.image')} hint={t('banners.imageHint')} error={error}>
      {photoId ? (
        <>
          <BannerFrame>
            <LocalPhoto photoId={photoId} label={t('banners.preview')} />
          </BannerFrame>
          <Button
            label={t('banners.changeImage')}
            icon={ImagePlus}
            variant="plain"
            size="compact"
            onPress={() => setIsPicking(true)}
          />
        </>
      ) : (
        <EmptyFrame $hasError={error !== undefined} onPress={() => setIsPicking(true)}>
          <Icon icon={ImagePlus} size={28} />
          <Text variant="label" color="accent">
            {t('banners.addImage')}
          </Text>
        </EmptyFrame>
      )}
      {isPicking && (
        <PhotoSourceSheet
          onPicked={([pickedId]) => onPicked(pickedId)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
