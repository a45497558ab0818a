import type { Listing } from '@luumo/contract/listings';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { styled } from 'styled-components/native';

import { Photo } from '../../components/kit/Photo';
import { Touchable } from '../../components/kit/Touchable';
import { PagerFrame } from '../../components/photos/PagerFrame';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { resolveApiUrl } from '../../services/httpClient';

const Frame = styled.View`
  aspect-ratio: 4 / 3;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Slide = styled(Touchable)`
  flex: 1;
`;

/** Swipeable photos. Only the neighbours of the visible one are loaded. */
export function Gallery({ photos }: Pick<Listing, 'photos'>): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Listing['photos'][number]>>(null);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  return (
    <Frame>
      <PagerFrame
        photoCount={photos.length}
        visibleIndex={visibleIndex}
        onSelectIndex={(index) => listRef.current?.scrollToIndex({ index, animated: false })}
        renderPager={({ width, height }) => (
          <FlatList
            ref={listRef}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            data={photos}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
            renderItem={({ item, index }) => (
              <View style={{ width, height }}>
                <Slide
                  aria-label={t('listing.photoLabel', {
                    position: index + 1,
                    total: photos.length,
                  })}
                  onPress={() => setOpenIndex(index)}
                >
                  <Photo uri={resolveApiUrl(item.previewUrl)} />
                </Slide>
              </View>
            )}
            onScroll={({ nativeEvent }) =>
              setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))
            }
          />
        )}
      />
      {openIndex !== null && (
        <PhotoViewer
          photos={photos.map(({ url, previewUrl }) => ({
            uri: resolveApiUrl(url),
            previewUri: resolveApiUrl(previewUrl),
          }))}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Frame>
  );
}
