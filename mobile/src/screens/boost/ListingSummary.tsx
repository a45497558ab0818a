import type { Listing } from '@luumo/contract/listings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Badge } from '../../components/kit/Badge';
import { Card } from '../../components/kit/Card';
import { FlexColumn, Row } from '../../components/kit/Layout';
import { Photo } from '../../components/kit/Photo';
import { Text } from '../../components/kit/Text';
import { useFormat } from '../../hooks/format';
import { resolveApiUrl } from '../../services/httpClient';

const Thumbnail = styled.View`
  width: 56px;
  height: 56px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

export function ListingSummary({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { status, expiresAt, isPriority, priorityUntil } = listing;
  return (
    <Card $padding="sm">
      <Row $gap="md">
        <Thumbnail>
          <Photo uri={resolveApiUrl(listing.thumbnailUrl)} />
        </Thumbnail>
        <FlexColumn $gap="xs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {listing.title}
          </Text>
          <Text variant="small" color="textSecondary">
            {t(status === 'expired' ? 'boost.expiredOn' : 'boost.visibleUntil', {
              date: formatDate(expiresAt),
            })}
          </Text>
          {isPriority && priorityUntil !== null && (
            <Row>
              <Badge
                tone="boost"
                label={t('boost.priorityUntil', { date: formatDate(priorityUntil) })}
              />
            </Row>
          )}
        </FlexColumn>
      </Row>
    </Card>
  );
}
