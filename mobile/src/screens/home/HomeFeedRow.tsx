import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Callout } from '../../components/kit/Callout';
import { Column, FlexColumn, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { ListingTile } from '../../components/listings/ListingTile';
import type { FeedRow, FeedSection } from '../../services/homeFeed';

const HEADING_KEYS = {
  country: 'search.feedCountry',
  region: 'search.feedRegion',
  elsewhere: 'search.feedElsewhere',
} as const satisfies Record<FeedSection, string>;

const TilePair = styled(Row)`
  gap: 12px;
`;

export function HomeFeedRow({ row }: { row: FeedRow }): ReactElement {
  const { t } = useTranslation();
  const [leftListing, rightListing] = row.listings;
  if (!leftListing) return <Callout text={t('search.feedRegionEmpty')} />;
  return (
    <Column $gap="sm">
      {row.heading && (
        <Text variant="heading" role="heading">
          {t(HEADING_KEYS[row.heading])}
        </Text>
      )}
      <TilePair $align="stretch">
        <FlexColumn>
          <ListingTile listing={leftListing} />
        </FlexColumn>
        <FlexColumn>{rightListing && <ListingTile listing={rightListing} />}</FlexColumn>
      </TilePair>
    </Column>
  );
}
