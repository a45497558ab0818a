import { PARTNER_ANSWER_DAYS, type Partner } from '@luumo/contract/partners';
import { PREMIUM_OPTION_CREDITS } from '@luumo/contract/pricing';
import { router, useLocalSearchParams } from 'expo-router';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PayWithCreditsButton } from '../../components/credits/PayWithCreditsButton';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { EmptyState } from '../../components/kit/EmptyState';
import { Section } from '../../components/kit/Section';
import { OwnListingPicker } from '../../components/listings/OwnListingPicker';
import { PartnerCard } from '../../components/partners/PartnerCard';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useCreatePartnerLink, usePartner } from '../../hooks/partners';
import { generateId } from '../../services/ids';

function RequestForm({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation();
  const linkCreation = useCreatePartnerLink();
  // The id is made with the choice, so that paying again for the same listing is a repeat.
  const [request, setRequest] = useState<{ id: string; listingId: string }>();

  function selectListing(listingId: string): void {
    if (linkCreation.isPending) return;
    linkCreation.reset();
    setRequest({ id: generateId(), listingId });
  }

  function sendRequest(): void {
    if (!request) return;
    linkCreation.mutate(
      { ...request, partnerProfileId: partner.id },
      { onSuccess: () => router.dismissTo('/my/partners?tab=sent') },
    );
  }

  return (
    <Screen
      title={t('partners.requestTitle')}
      footer={
        <PayWithCreditsButton
          credits={PREMIUM_OPTION_CREDITS.partner_reco}
          label={t('partners.sendRequest')}
          disabled={!request}
          mutation={linkCreation}
          onPay={sendRequest}
        />
      }
    >
      <PartnerCard
        role="link"
        partner={partner}
        onPress={() => router.push(`/seller/${partner.id}`)}
      />
      <Callout text={t('partners.refundRule', { days: PARTNER_ANSWER_DAYS })} />
      <Section title={t('partners.chooseListing')}>
        <OwnListingPicker
          listingId={request?.listingId}
          onChange={selectListing}
          emptyState={
            <EmptyState
              icon={PackageOpen}
              title={t('partners.noListingsTitle')}
              body={t('partners.noListingsBody')}
            >
              <Button
                label={t('partners.publishListing')}
                variant="secondary"
                onPress={() => router.dismissTo('/publish')}
              />
            </EmptyState>
          }
        />
      </Section>
    </Screen>
  );
}

function PartnerLoader(): ReactElement {
  const { t } = useTranslation();
  const query = usePartner(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <RequestForm partner={query.data} />;
  return (
    <Screen title={t('partners.requestTitle')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

export function PartnerRequestScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignedInOnly title={t('partners.requestTitle')}>
      <PartnerLoader />
    </SignedInOnly>
  );
}
