import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { styled } from 'styled-components/native';

import { IconButton } from '../kit/IconButton';
import { FlexColumn } from '../kit/Layout';
import { Text } from '../kit/Text';

interface PageSize {
  width: number;
  height: number;
}

interface PagerFrameProps {
  photoCount: number;
  visibleIndex: number;
  onSelectIndex: (index: number) => void;
  renderPager: (pageSize: PageSize) => ReactElement;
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

/** Fills its parent, gives a photo pager its size, and lays arrows and a counter over it. */
export function PagerFrame({
  photoCount,
  visibleIndex,
  onSelectIndex,
  renderPager,
}: PagerFrameProps): ReactElement {
  const { t } = useTranslation();
  const [pageSize, setPageSize] = useState<PageSize>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser reports a zero size while another screen covers this one.
    if (layout.width > 0) setPageSize({ width: layout.width, height: layout.height });
  }

  return (
    <FlexColumn onLayout={handleLayout}>
      {pageSize && renderPager(pageSize)}
      {visibleIndex > 0 && (
        <Arrow $side="left">
          <IconButton
            icon={ChevronLeft}
            variant="overlay"
            label={t('listing.previousPhoto')}
            onPress={() => onSelectIndex(visibleIndex - 1)}
          />
        </Arrow>
      )}
      {visibleIndex < photoCount - 1 && (
        <Arrow $side="right">
          <IconButton
            icon={ChevronRight}
            variant="overlay"
            label={t('listing.nextPhoto')}
            onPress={() => onSelectIndex(visibleIndex + 1)}
          />
        </Arrow>
      )}
      {photoCount > 1 && (
        <Counter>
          <Text variant="captionStrong" color="onScrim">
            {`${visibleIndex + 1} / ${photoCount}`}
          </Text>
        </Counter>
      )}
    </FlexColumn>
  );
}
