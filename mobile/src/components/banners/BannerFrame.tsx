import { BANNER_ASPECT_RATIO } from '@luumo/contract/banners';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Text } from '../kit/Text';

const Frame = styled.View`
  aspect-ratio: ${BANNER_ASPECT_RATIO};
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const AdvertLabel = styled.View`
  position: absolute;
  top: 6px;
  right: 6px;
  padding: 1px ${({ theme }) => theme.space.sm}px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.card};
  pointer-events: none;
`;

/** The proportions and the advert label that every banner is shown with. */
export function BannerFrame({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <Frame>
      {children}
      <AdvertLabel>
        <Text variant="captionStrong" color="textSecondary">
          {t('banners.advert')}
        </Text>
      </AdvertLabel>
    </Frame>
  );
}
