import { findOptionConflict, sumOptionCredits } from '@luumo/contract/boosts';
import type { Listing } from '@luumo/contract/listings';
import type { Partner } from '@luumo/contract/partners';
import { PREMIUM_OPTIONS, type PremiumOption } from '@luumo/contract/pricing';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhoneVerificationPrompt } from '../../components/account/PhoneVerificationPrompt';
import { PayWithCreditsButton } from '../../components/credits/PayWithCreditsButton';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { Section } from '../../components/kit/Section';
import { PartnerPickerSheet } from '../../components/partners/PartnerPickerSheet';
import { Screen } from '../../components/Screen';
import type { BoostMutation } from '../../hooks/boosts';
import { useFormat } from '../../hooks/format';
import { FreeRenewalOffer } from './FreeRenewalOffer';
import { ListingSummary } from './ListingSummary';
import { OptionCard } from './OptionCard';
import { useOptionEffects } from './useOptionEffects';

interface BoostFormProps {
  listing: Listing;
  purchase: BoostMutation;
  initialOptions: PremiumOption[];
  isJustPublished: boolean;
  onSkip: () => void;
}

export function BoostForm({
  listing,
  purchase,
  initialOptions,
  isJustPublished,
  onSkip,
}: BoostFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [checkedOptions, setCheckedOptions] = useState(initialOptions);
  const [pickedPartner, setPickedPartner] = useState<Partner>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = PREMIUM_OPTIONS.filter(
    (option) =>
      checkedOptions.includes(option) && !findOptionConflict(listing, option, checkedOptions),
  );
  const partner = options.includes('partner_reco') ? pickedPartner : undefined;
  const effects = useOptionEffects(listing, options, partner);

  function toggleOption(option: PremiumOption): void {
    if (options.includes(option)) setCheckedOptions(options.filter((other) => other !== option));
    else if (option === 'partner_reco') setIsPickerOpen(true);
    else setCheckedOptions([...options, option]);
  }

  function selectPartner(selectedPartner: Partner): void {
    setPickedPartner(selectedPartner);
    setCheckedOptions([...options, 'partner_reco']);
    setIsPickerOpen(false);
  }

  const isSelectionEmpty = options.length === 0;
  const footer =
    isSelectionEmpty && isJustPublished ? (
      <Button label={t('boost.skip')} variant="secondary" onPress={onSkip} />
    ) : (
      <PayWithCreditsButton
        credits={sumOptionCredits(options)}
        label={isSelectionEmpty ? t('boost.chooseOption') : undefined}
        disabled={isSelectionEmpty}
        mutation={purchase}
        onPay={() => purchase.mutate({ options, partnerProfileId: partner?.id })}
      />
    );

  return (
    <Screen title={t('boost.title')} footer={footer} onBack={isJustPublished ? onSkip : undefined}>
      {isJustPublished ? (
        <>
          <Callout
            icon={CircleCheck}
            title={t('boost.publishedTitle')}
            text={t('boost.publishedBody', { date: formatDate(listing.expiresAt) })}
          />
          <PhoneVerificationPrompt />
        </>
      ) : (
        <ListingSummary listing={listing} />
      )}
      {listing.status === 'expired' && !listing.freeRenewalUsed && (
        <FreeRenewalOffer listingId={listing.id} />
      )}
      <Section title={t('boost.optionsTitle')}>
        {PREMIUM_OPTIONS.map((option) => {
          const conflictCode = findOptionConflict(listing, option, [...options, option]);
          return (
            <OptionCard
              key={option}
              option={option}
              isSelected={options.includes(option)}
              effect={effects[option]}
              conflict={conflictCode && t(`errors.${conflictCode}`)}
              onToggle={() => toggleOption(option)}
            />
          );
        })}
      </Section>
      {isPickerOpen && (
        <PartnerPickerSheet
          listingId={listing.id}
          onSelect={selectPartner}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
