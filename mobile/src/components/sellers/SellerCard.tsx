import type { Listing } from '@luumo/contract/listings';
import type { ReactElement } from 'react';

import { useSeller } from '../../hooks/sellers';
import { SellerBadges } from './SellerBadges';
import { SellerLink } from './SellerLink';

export function SellerCard({ listing: { seller } }: { listing: Listing }): ReactElement {
  const { data: reputation } = useSeller(seller.id);
  return (
    <SellerLink profile={seller}>
      <SellerBadges
        isPartner={seller.isPartner}
        isPhoneVerified={seller.canCall}
        ratingAverage={reputation?.ratingAverage}
        ratingCount={reputation?.ratingCount}
      />
    </SellerLink>
  );
}
