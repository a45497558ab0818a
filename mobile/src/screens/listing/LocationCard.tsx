import type { Listing } from '@luumo/contract/listings';
import { findTown } from '@luumo/contract/towns';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapIcon from 'lucide-react-native/icons/map';
import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Card } from '../../components/kit/Card';
import { Icon } from '../../components/kit/Icon';
import { MenuRow } from '../../components/kit/MenuRow';
import { canEmbedMap, openMapApp } from '../../services/maps';

const PointMap = lazy(async () => ({ default: (await import('./PointMap')).PointMap }));

const MapFrame = styled.View`
  height: 160px;
  overflow: hidden;
  border-top-left-radius: ${({ theme }) => theme.radius.card}px;
  border-top-right-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.divider};
  pointer-events: none;
`;

export function LocationCard({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  const { lat, lng, town } = listing;
  const mapPoint = lat !== null && lng !== null ? { lat, lng } : null;
  const coordinates = mapPoint ?? findTown(town);
  if (!coordinates) return null;

  return (
    <Card $padding="none" $gap="none">
      {mapPoint && canEmbedMap() && (
        <MapFrame aria-hidden>
          <Suspense>
            <PointMap {...mapPoint} />
          </Suspense>
        </MapFrame>
      )}
      <MenuRow
        role="link"
        icon={MapIcon}
        label={t('listing.openMap')}
        detail={mapPoint ? t('listing.approximatePoint', { town }) : town}
        trailing={<Icon icon={ExternalLink} color="textSecondary" />}
        onPress={() => void openMapApp(coordinates)}
      />
    </Card>
  );
}
