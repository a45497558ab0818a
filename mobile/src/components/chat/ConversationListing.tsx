import type { Conversation } from '@luumo/contract/chat';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useFormat } from '../../hooks/format';
import { resolveApiUrl } from '../../services/httpClient';
import { Badge } from '../kit/Badge';
import { Icon } from '../kit/Icon';
import { Column, FlexColumn, Row } from '../kit/Layout';
import { Photo } from '../kit/Photo';
import { Text } from '../kit/Text';

const Thumbnail = styled(Column)`
  width: 40px;
  height: 40px;
  overflow: hidden;
  border-radius: 10px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

/** The listing that a conversation is about. */
export function ConversationListing({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const { formatXaf, formatUnit } = useFormat();
  const { listing, listingTitle } = conversation;
  return (
    <Row $gap="sm">
      <Thumbnail $align="center" $justify="center">
        {listing ? (
          <Photo uri={resolveApiUrl(listing.thumbnailUrl)} />
        ) : (
          <Icon icon={ImageOff} color="textSecondary" />
        )}
      </Thumbnail>
      <FlexColumn>
        <Text variant="label" numberOfLines={1}>
          {listingTitle ?? t('chat.deletedListing')}
        </Text>
        <Text variant="small" color={listing ? 'accent' : 'textSecondary'} numberOfLines={1}>
          {listing
            ? `${formatXaf(listing.priceXaf)} / ${formatUnit(listing.unit)}`
            : t('chat.listingUnavailable')}
        </Text>
      </FlexColumn>
      {listing?.status === 'sold' && <Badge tone="neutral" label={t('chat.sold')} />}
      {listing?.status === 'expired' && <Badge tone="neutral" label={t('chat.expired')} />}
    </Row>
  );
}
