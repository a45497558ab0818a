import type { Listing } from '@luumo/contract/listings';
import type { ReactElement } from 'react';

import { useIsFavourite } from '../../hooks/favourites';
import { useUser } from '../../hooks/session';
import { HeartButton } from './HeartButton';

export function FavouriteButton({ listing }: { listing: Listing }): ReactElement | null {
  const isFavourite = useIsFavourite(listing.id);
  const isOwner = useUser()?.id === listing.seller.userId;
  return isOwner ? null : <HeartButton listingId={listing.id} isFavourite={isFavourite} />;
}
