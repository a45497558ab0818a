import { PREMIUM_OPTION_CREDITS } from '@luumo/contract/pricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBuyBoost } from '../../hooks/boosts';
import { getFailureCode } from '../../services/apiErrors';
import { Card } from '../kit/Card';
import { IconDisc } from '../kit/IconDisc';
import { FlexColumn, Row } from '../kit/Layout';
import { Sheet } from '../kit/Sheet';
import { Text } from '../kit/Text';
import { OPTION_ICONS } from './optionIcons';
import { PayWithCreditsButton } from './PayWithCreditsButton';

interface ExtraImagesSheetProps {
  listingId: string;
  onPurchased: () => void;
  onClose: () => void;
}

export function ExtraImagesSheet({
  listingId,
  onPurchased,
  onClose,
}: ExtraImagesSheetProps): ReactElement {
  const { t } = useTranslation();
  const purchase = useBuyBoost(listingId);

  const buyExtraImages = (): void =>
    purchase.mutate(
      { options: ['extra_images'] },
      {
        onSuccess: () => onPurchased(),
        onError(error) {
          if (getFailureCode(error) === 'extra_images_owned') onPurchased();
        },
      },
    );

  return (
    <Sheet title={t('boost.option_extra_images')} onClose={onClose}>
      <Card>
        <Row $gap="md">
          <IconDisc icon={OPTION_ICONS.extra_images} size={56} />
          <FlexColumn $gap="xs">
            <Text variant="bodyStrong">{t('boost.freePhotoLimit')}</Text>
            <Text variant="small" color="textSecondary">
              {t('boost.detail_extra_images')}
            </Text>
          </FlexColumn>
        </Row>
      </Card>
      <PayWithCreditsButton
        credits={PREMIUM_OPTION_CREDITS.extra_images}
        mutation={purchase}
        onPay={buyExtraImages}
      />
    </Sheet>
  );
}
