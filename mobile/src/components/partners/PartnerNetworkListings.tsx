import type { Listing } from '@luumo/contract/listings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useNetworkListings } from '../../hooks/partners';
import { ChipRow } from '../kit/ChipRow';
import { Section } from '../kit/Section';
import { ListingTile } from '../listings/ListingTile';

// Narrow enough that a third tile shows at the edge of most phones and invites scrolling.
const TileCell = styled.View`
  width: 150px;
`;

export function PartnerNetworkListings({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  const { data: networkListings = [] } = useNetworkListings(listing.id);
  if (networkListings.length === 0) return null;
  return (
    <Section title={t('partners.networkTitle')}>
      <ChipRow>
        {networkListings.map((networkListing) => (
          <TileCell key={networkListing.id}>
            <ListingTile listing={networkListing} />
          </TileCell>
        ))}
      </ChipRow>
    </Section>
  );
}
