import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { NotFoundState } from '../../components/NotFoundState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useBuyBoost } from '../../hooks/boosts';
import { useFormat } from '../../hooks/format';
import { useListing } from '../../hooks/listings';
import { useUser } from '../../hooks/session';
import { BoostForm } from './BoostForm';
import { ListingSummary } from './ListingSummary';

function Boost({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const { formatCreditPrice } = useFormat();
  const params = useLocalSearchParams<{ published?: string; option?: string }>();
  const user = useUser();
  const query = useListing(id);
  const purchase = useBuyBoost(id);
  const listing = query.data;
  const title = t('boost.title');
  const openListing = (): void => router.dismissTo(`/ad/${id}`);

  if (!listing || listing.seller.userId !== user?.id) {
    return (
      <Screen title={title}>{listing ? <NotFoundState /> : <QueryFallback query={query} />}</Screen>
    );
  }

  const viewButton = <Button label={t('boost.viewListing')} onPress={openListing} />;
  if (purchase.data) {
    const { options, credits } = purchase.data;
    const body = t(options.includes('partner_reco') ? 'boost.paidWithPartner' : 'boost.paid', {
      price: formatCreditPrice(credits),
    });
    return (
      <Screen title={title} footer={viewButton}>
        <EmptyState icon={Check} tone="solid" title={t('boost.paidTitle')} body={body} />
        <ListingSummary listing={listing} />
      </Screen>
    );
  }
  if (listing.status === 'sold' || listing.status === 'hidden') {
    return (
      <Screen title={title} footer={viewButton}>
        <EmptyState
          icon={ZapOff}
          tone="warning"
          title={t('boost.unavailableTitle')}
          body={t('errors.boost_listing_closed')}
        />
      </Screen>
    );
  }
  return (
    <BoostForm
      listing={listing}
      purchase={purchase}
      initialOptions={params.option === 'extend_duration' ? [params.option] : []}
      isJustPublished={params.published === '1'}
      onSkip={openListing}
    />
  );
}

export function BoostScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly title={t('boost.title')}>
      <Boost key={id} id={id} />
    </SignedInOnly>
  );
}
