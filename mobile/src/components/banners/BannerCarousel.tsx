import type { LiveBanner } from '@luumo/contract/banners';
import type { Region } from '@luumo/contract/regions';
import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { styled } from 'styled-components/native';

import { useLiveBanners } from '../../hooks/banners';
import { useRefetchOnFocus } from '../../hooks/refetchOnFocus';
import { resolveApiUrl } from '../../services/httpClient';
import { FlexColumn, Row } from '../kit/Layout';
import { Photo } from '../kit/Photo';
import { Touchable } from '../kit/Touchable';
import { BannerFrame } from './BannerFrame';

const RESOURCES = ['banners'];
const AUTOPLAY_INTERVAL_MS = 6000;
const CAROUSEL_STYLE = { flex: 1 };

const Dots = styled(Row)`
  position: absolute;
  bottom: ${({ theme }) => theme.space.xs}px;
  align-self: center;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.scrim};
  pointer-events: none;
`;

const Dot = styled.View<{ $isCurrent: boolean }>`
  width: ${({ $isCurrent }) => ($isCurrent ? 14 : 5)}px;
  height: 5px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.onScrim};
  opacity: ${({ $isCurrent }) => ($isCurrent ? 1 : 0.6)};
`;

/** Leaves vertical drags to the list that contains the carousel. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]);
}

function renderSlide({ item }: { item: LiveBanner }): ReactElement {
  return (
    <FlexColumn>
      <Photo uri={resolveApiUrl(item.imageUrl)} />
    </FlexColumn>
  );
}

function BannerSlides({ banners }: { banners: LiveBanner[] }): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [wasTouched, setWasTouched] = useState(false);
  const [currentIndex, setCurrentIndex] = useState(0);
  const currentBanner = banners[currentIndex];
  if (!currentBanner) return null;

  const { listingId, profileId, advertiserName } = currentBanner;
  const hasSeveral = banners.length > 1;
  return (
    <Touchable
      role="link"
      aria-label={t('banners.advertBy', { name: advertiserName })}
      onPressIn={() => setWasTouched(true)}
      onPress={() => router.push(listingId ? `/ad/${listingId}` : `/seller/${profileId}`)}
    >
      <BannerFrame>
        <Carousel
          style={CAROUSEL_STYLE}
          data={banners}
          renderItem={renderSlide}
          renderWindowSize={3}
          loop={hasSeveral}
          scrollEnabled={hasSeveral}
          autoplay={hasSeveral && isFocused && !isMotionReduced && !wasTouched}
          autoplayInterval={AUTOPLAY_INTERVAL_MS}
          onConfigurePanGesture={configurePanGesture}
          onSnapToItem={setCurrentIndex}
        />
        {hasSeveral && (
          <Dots $gap="xs" $padding="xs">
            {banners.map(({ id }) => (
              <Dot key={id} $isCurrent={id === currentBanner.id} />
            ))}
          </Dots>
        )}
      </BannerFrame>
    </Touchable>
  );
}

export function BannerCarousel({
  region,
  categoryId,
}: {
  region?: Region;
  categoryId?: string;
}): ReactElement {
  const { data: banners = [] } = useLiveBanners({ region, category: categoryId });
  useRefetchOnFocus(RESOURCES);
  // A different set of banners starts again from its first slide.
  return <BannerSlides key={banners.map(({ id }) => id).join()} banners={banners} />;
}
