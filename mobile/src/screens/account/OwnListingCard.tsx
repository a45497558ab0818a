import type { OwnListing } from '@luumo/contract/listings';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Badge } from '../../components/kit/Badge';
import { Card } from '../../components/kit/Card';
import { Icon } from '../../components/kit/Icon';
import { FlexColumn, Row } from '../../components/kit/Layout';
import { Photo } from '../../components/kit/Photo';
import { Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';
import { DeleteListingButton } from '../../components/listings/DeleteListingButton';
import { OwnerActions } from '../../components/listings/OwnerActions';
import { useFormat } from '../../hooks/format';
import { resolveApiUrl } from '../../services/httpClient';

const STATISTICS = [
  { name: 'viewCount', icon: Eye },
  { name: 'favouriteCount', icon: Heart },
  { name: 'contactCount', icon: MessageCircle },
] as const;

const Summary = styled(Touchable)`
  flex-direction: row;
  gap: 12px;
`;

const Cover = styled.View`
  width: 80px;
  height: 80px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

export function OwnListingCard({ listing }: { listing: OwnListing }): ReactElement {
  const { t } = useTranslation();
  const { formatXaf, formatUnit, formatDate, formatInteger } = useFormat();
  const { status } = listing;
  const date = formatDate(listing.expiresAt);

  return (
    <Card $gap="xs">
      <Summary role="link" onPress={() => router.push(`/ad/${listing.id}`)}>
        <Cover>
          <Photo uri={resolveApiUrl(listing.thumbnailUrl)} />
        </Cover>
        <FlexColumn $gap="xs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {listing.title}
          </Text>
          <Text variant="label" color="accent">
            {`${formatXaf(listing.priceXaf)} /\u00a0${formatUnit(listing.unit)}`}
          </Text>
          {status === 'active' && (
            <Text variant="small" color="textSecondary">
              {t('listing.expiresOn', { date })}
            </Text>
          )}
          <Row $gap="xs" $wrap>
            {status === 'active' && listing.isPriority && (
              <Badge tone="boost" icon={Zap} label={t('common.boosted')} />
            )}
            {status === 'sold' && <Badge label={t('listing.sold')} />}
            {status === 'expired' && (
              <Badge tone="warning" label={t('listing.expiredOn', { date })} />
            )}
            {status === 'hidden' && (
              <Badge tone="danger" icon={EyeOff} label={t('listing.hidden')} />
            )}
          </Row>
        </FlexColumn>
      </Summary>
      <Row>
        <FlexColumn>
          <Row $gap="sm" $wrap>
            {STATISTICS.map(({ name, icon }) => (
              <Row key={name} $gap="xs">
                <Icon icon={icon} size={14} color="textSecondary" />
                <Text variant="caption" color="textSecondary">
                  {t(`listing.${name}`, {
                    count: listing[name],
                    amount: formatInteger(listing[name]),
                  })}
                </Text>
              </Row>
            ))}
          </Row>
        </FlexColumn>
        <DeleteListingButton listing={listing} variant="plain" />
      </Row>
      <OwnerActions listing={listing} />
    </Card>
  );
}
