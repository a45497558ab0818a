import type { PartnerLink } from '@luumo/contract/partners';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Column, FlexColumn } from '../../components/kit/Layout';
import { Photo } from '../../components/kit/Photo';
import { Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';
import { useFormat } from '../../hooks/format';
import { resolveApiUrl } from '../../services/httpClient';

interface LinkedListingRowProps {
  listing: PartnerLink['listing'];
  caption: string;
}

const ListingLink = styled(Touchable)`
  flex-direction: row;
  gap: 12px;
`;

const Thumbnail = styled.View`
  width: 64px;
  height: 64px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

export function LinkedListingRow({ listing, caption }: LinkedListingRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatXaf, formatUnit } = useFormat();
  const captionText = (
    <Text variant="small" color="textSecondary">
      {caption}
    </Text>
  );

  if (!listing) {
    return (
      <Column>
        <Text variant="bodyStrong">{t('partners.deletedListing')}</Text>
        {captionText}
      </Column>
    );
  }
  return (
    <ListingLink role="link" onPress={() => router.push(`/ad/${listing.id}`)}>
      <Thumbnail>
        <Photo uri={resolveApiUrl(listing.thumbnailUrl)} />
      </Thumbnail>
      <FlexColumn>
        <Text variant="bodyStrong" numberOfLines={2}>
          {listing.title}
        </Text>
        <Text variant="label" color="accent">
          {formatXaf(listing.priceXaf)} / {formatUnit(listing.unit)}
        </Text>
        {captionText}
      </FlexColumn>
    </ListingLink>
  );
}
