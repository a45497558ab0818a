import type { ListingCard } from '@luumo/contract/listings';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useFormat } from '../../hooks/format';
import { resolveApiUrl } from '../../services/httpClient';
import { Badge } from '../kit/Badge';
import { TouchableCard } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { Column, FlexColumn, Row } from '../kit/Layout';
import { Photo } from '../kit/Photo';
import { Text } from '../kit/Text';

const Tile = styled(TouchableCard)`
  flex-grow: 1;
`;

const Cover = styled(Column)`
  aspect-ratio: 4 / 3;
  overflow: hidden;
  border-top-left-radius: ${({ theme }) => theme.radius.card}px;
  border-top-right-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Details = styled(Column)`
  flex-grow: 1;
  padding: ${({ theme }) => theme.space.sm}px 10px 10px;
`;

interface ListingTileProps {
  listing: ListingCard;
  /** Marks a listing that is no longer for sale. */
  statusLabel?: string;
  /** `bottom` leaves the top of the photo free for a button. */
  badgePosition?: 'top' | 'bottom';
}

/** A listing in a two-column list. */
export const ListingTile = memo(function ListingTile({
  listing,
  statusLabel,
  badgePosition = 'top',
}: ListingTileProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatUnit, formatAge } = useFormat();
  return (
    <Tile role="link" $padding="none" $gap="none" onPress={() => router.push(`/ad/${listing.id}`)}>
      <Cover $justify={badgePosition === 'top' ? 'flex-start' : 'flex-end'}>
        <Photo uri={resolveApiUrl(listing.thumbnailUrl)} />
        <Column $align="flex-start" $gap="xs" $padding="sm">
          {statusLabel !== undefined && <Badge tone="danger" label={statusLabel} />}
          {listing.isPriority && <Badge tone="boost" icon={Zap} label={t('common.boosted')} />}
        </Column>
      </Cover>
      <Details $gap="xs" $justify="space-between">
        <Column>
          <Text variant="bodyStrong" color="accent">
            {/* Unlike formatXaf, this lets enlarged text wrap before the currency. */}
            {`${formatInteger(listing.priceXaf)} FCFA`}
            <Text
              variant="caption"
              color="textSecondary"
            >{` /\u00a0${formatUnit(listing.unit)}`}</Text>
          </Text>
          <Text variant="small" numberOfLines={2}>
            {listing.title}
          </Text>
          {listing.isRecommended && (
            <Row $gap="xs">
              <Icon icon={BadgeCheck} size={14} />
              <Text variant="captionStrong" color="accent" numberOfLines={1}>
                {t('common.recommended')}
              </Text>
            </Row>
          )}
        </Column>
        <Row $gap="xs">
          <FlexColumn>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {listing.town}
            </Text>
          </FlexColumn>
          <Text variant="caption" color="textSecondary">
            {formatAge(listing.createdAt)}
          </Text>
        </Row>
      </Details>
    </Tile>
  );
});
