import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { IconButton } from '../kit/IconButton';
import { FlexColumn, Row } from '../kit/Layout';
import { Photo } from '../kit/Photo';
import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  /** `previewUri` is a smaller copy that is shown while `uri` loads. */
  photos: { uri: string; previewUri?: string; headers?: Record<string, string> }[];
  initialIndex?: number;
  onClose: () => void;
}

const Backdrop = styled(FlexColumn)<{ $topInset: number; $bottomInset: number }>`
  padding: ${({ $topInset, $bottomInset }) => `${$topInset}px 0px ${$bottomInset}px`};
  background-color: ${({ theme }) => theme.colors.photoGround};
`;

/** Shows photos full screen. It is open while mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('listing.photos')}
      onRequestClose={onClose}
    >
      <Backdrop $topInset={insets.top} $bottomInset={insets.bottom}>
        <Row $justify="flex-end" $padding="sm">
          <IconButton icon={X} variant="overlay" label={t('common.close')} onPress={onClose} />
        </Row>
        <PhotoPager
          photos={photos}
          initialIndex={initialIndex}
          renderPhoto={({ uri, previewUri, headers }, index) => (
            <Photo
              uri={uri}
              headers={headers}
              placeholder={previewUri === undefined ? null : { uri: previewUri, headers }}
              contentFit="contain"
              placeholderContentFit="contain"
              label={t('listing.photoLabel', { position: index + 1, total: photos.length })}
            />
          )}
        />
      </Backdrop>
    </Modal>
  );
}
