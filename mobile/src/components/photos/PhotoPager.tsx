import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type LayoutChangeEvent } from 'react-native';
import { styled } from 'styled-components/native';

import { IconButton } from '../kit/IconButton';
import { FlexColumn } from '../kit/Layout';
import { Text } from '../kit/Text';

interface PhotoPagerProps<Item> {
  photos: Item[];
  initialIndex?: number;
  renderPhoto: (photo: Item, index: number) => ReactElement;
}

const Arrow = styled.View<{ $side: 'left' | 'right' }>`
  position: absolute;
  top: 50%;
  ${({ theme, $side }) => `${$side}: ${theme.space.sm}px;`}
  margin-top: -${({ theme }) => theme.size.touchTarget / 2}px;
`;

const Counter = styled.View`
  position: absolute;
  right: 12px;
  bottom: 12px;
  padding: 4px 10px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.photoGround};
  pointer-events: none;
`;

/** Swipeable photos that fill their parent. Only the neighbours of the visible one are loaded. */
export function PhotoPager<Item>({
  photos,
  initialIndex = 0,
  renderPhoto,
}: PhotoPagerProps<Item>): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<Item>>(null);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser reports a zero size while another screen covers this one.
    if (layout.width > 0) setSize(layout);
  }

  function showPhoto(index: number): void {
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <FlexColumn onLayout={handleLayout}>
      {width > 0 && (
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          data={photos}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          renderItem={({ item, index }) => (
            <View style={{ width, height }}>{renderPhoto(item, index)}</View>
          )}
          onScroll={({ nativeEvent }) =>
            setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
        />
      )}
      {visibleIndex > 0 && (
        <Arrow $side="left">
          <IconButton
            icon={ChevronLeft}
            variant="overlay"
            label={t('listing.previousPhoto')}
            onPress={() => showPhoto(visibleIndex - 1)}
          />
        </Arrow>
      )}
      {visibleIndex < photos.length - 1 && (
        <Arrow $side="right">
          <IconButton
            icon={ChevronRight}
            variant="overlay"
            label={t('listing.nextPhoto')}
            onPress={() => showPhoto(visibleIndex + 1)}
          />
        </Arrow>
      )}
      {photos.length > 1 && (
        <Counter>
          <Text variant="captionStrong" color="onScrim">
            {`${visibleIndex + 1} / ${photos.length}`}
          </Text>
        </Counter>
      )}
    </FlexColumn>
  );
}
