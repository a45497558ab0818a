import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppConfig } from '../../hooks/referenceData';
import { useOwnRating } from '../../hooks/sellers';
import { useUser } from '../../hooks/session';
import { Card } from '../kit/Card';
import { MenuRow } from '../kit/MenuRow';
import { RatingSheet } from './RatingSheet';

function VerificationLink(): ReactElement | null {
  const { t } = useTranslation();
  if (!useAppConfig().data?.phoneVerification) return null;
  return (
    <Card $padding="none">
      <MenuRow
        role="link"
        icon={Star}
        label={t('seller.rate')}
        detail={t('seller.verifyFirst')}
        onPress={() => router.push('/settings/phone')}
      />
    </Card>
  );
}

/** Renders nothing unless the user is the buyer of an accepted offer. */
export function RateSellerPrompt({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  const { data: ownRating } = useOwnRating(conversationId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (user?.status !== 'active' || !ownRating?.isEligible) return null;
  if (user.phone === null) return <VerificationLink />;

  const { rating } = ownRating;
  return (
    <Card $padding="none" $gap="none">
      <MenuRow
        icon={Star}
        label={rating ? t('seller.ownRating', { stars: rating.stars }) : t('seller.rate')}
        detail={t(rating ? 'seller.editRating' : 'seller.ratePrompt')}
        onPress={() => setIsSheetOpen(true)}
      />
      <RatingSheet
        conversationId={conversationId}
        savedRating={rating}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
