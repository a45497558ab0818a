import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { styled } from 'styled-components/native';

import { IconButton } from '../kit/IconButton';
import { FlexColumn, Row } from '../kit/Layout';
import { Photo } from '../kit/Photo';
import { PagerFrame } from './PagerFrame';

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

/** Shows photos full screen, with pinch and double-tap zoom. It is open while mounted. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('listing.photos')}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <Backdrop $topInset={insets.top} $bottomInset={insets.bottom}>
        <Row $justify="flex-end" $padding="sm">
          <IconButton icon={X} variant="overlay" label={t('common.close')} onPress={onClose} />
        </Row>
        {/* On Android a modal is outside the app's gesture root. */}
        <GestureHandlerRootView>
          <PagerFrame
            photoCount={photos.length}
            visibleIndex={visibleIndex}
            onSelectIndex={(index) => galleryRef.current?.setIndex(index)}
            renderPager={(pageSize) => (
              <Gallery
                ref={galleryRef}
                data={photos}
                initialIndex={initialIndex}
                windowSize={3}
                maxScale={4}
                tapOnEdgeToItem={false}
                onIndexChange={setVisibleIndex}
                renderItem={({ uri, previewUri, headers }, index) => (
                  <View style={pageSize}>
                    <Photo
                      uri={uri}
                      headers={headers}
                      placeholder={previewUri === undefined ? null : { uri: previewUri, headers }}
                      contentFit="contain"
                      placeholderContentFit="contain"
                      label={t('listing.photoLabel', { position: index + 1, total: photos.length })}
                    />
                  </View>
                )}
              />
            )}
          />
        </GestureHandlerRootView>
      </Backdrop>
    </Modal>
  );
}
