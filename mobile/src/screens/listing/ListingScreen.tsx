import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactActions } from '../../components/chat/ContactActions';
import { FavouriteButton } from '../../components/favourites/FavouriteButton';
import { Card } from '../../components/kit/Card';
import { Section } from '../../components/kit/Section';
import { Skeleton } from '../../components/kit/Skeleton';
import { Text } from '../../components/kit/Text';
import { DeleteListingButton } from '../../components/listings/DeleteListingButton';
import { OwnerActions } from '../../components/listings/OwnerActions';
import { PartnerBadges } from '../../components/partners/PartnerBadges';
import { PartnerNetworkListings } from '../../components/partners/PartnerNetworkListings';
import { PriceGuideCard } from '../../components/priceGuide/PriceGuideCard';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SellerCard } from '../../components/sellers/SellerCard';
import { ShareButton } from '../../components/sharing/ShareButton';
import { useListing } from '../../hooks/listings';
import { goBack } from '../../hooks/navigation';
import { useUser } from '../../hooks/session';
import { getFailureCode } from '../../services/apiErrors';
import { Gallery } from './Gallery';
import { LocationCard } from './LocationCard';
import { SafetyAdvice } from './SafetyAdvice';
import { StatusCallout } from './StatusCallout';
import { SummaryCard } from './SummaryCard';

export function ListingScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const query = useListing(id);
  const listing = query.data;

  // A cached copy must not outlive a listing that was deleted or hidden.
  if (!listing || getFailureCode(query.error) === 'not_found') {
    return (
      <Screen title={t('listing.title')}>
        <QueryFallback query={query} skeleton={<Skeleton rowHeights={[240, 160, 96]} />} />
      </Screen>
    );
  }

  const isOwner = listing.seller.userId === user?.id;
  return (
    <Screen
      title={t('listing.title')}
      actions={
        <>
          {isOwner ? (
            <DeleteListingButton listing={listing} onDeleted={() => goBack('/account')} />
          ) : (
            <FavouriteButton listing={listing} />
          )}
          {listing.status !== 'hidden' && <ShareButton listing={listing} />}
        </>
      }
      footer={isOwner ? <OwnerActions listing={listing} /> : <ContactActions listing={listing} />}
    >
      <StatusCallout listing={listing} isOwner={isOwner} />
      <Gallery key={listing.photos.length} photos={listing.photos} />
      <SummaryCard listing={listing} isOwner={isOwner} />
      <PartnerBadges listing={listing} />
      {listing.description !== '' && (
        <Section title={t('listing.description')}>
          <Card>
            <Text selectable>{listing.description}</Text>
          </Card>
        </Section>
      )}
      <PriceGuideCard listing={listing} />
      <SellerCard listing={listing} />
      <LocationCard listing={listing} />
      {!isOwner && <SafetyAdvice listingId={listing.id} />}
      <PartnerNetworkListings listing={listing} />
    </Screen>
  );
}
