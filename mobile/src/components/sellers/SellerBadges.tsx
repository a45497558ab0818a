import type { Seller } from '@luumo/contract/sellers';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Phone from 'lucide-react-native/icons/phone';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../kit/Badge';
import { Row } from '../kit/Layout';

type SellerBadgesProps = Pick<Seller, 'isPartner' | 'isPhoneVerified'> &
  Partial<Pick<Seller, 'ratingAverage' | 'ratingCount'>>;

export function SellerBadges({
  isPartner,
  isPhoneVerified,
  ratingAverage,
  ratingCount = 0,
}: SellerBadgesProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isPartner && !isPhoneVerified && ratingCount === 0) return null;
  return (
    <Row $gap="sm" $wrap>
      {ratingCount > 0 && (
        <Badge
          tone="warning"
          icon={Star}
          label={[
            t('seller.score', { stars: ratingAverage }),
            t('seller.ratingCount', { count: ratingCount }),
          ].join(' · ')}
        />
      )}
      {isPartner && <Badge tone="solid" icon={BadgeCheck} label={t('profiles.partner')} />}
      {isPhoneVerified && <Badge icon={Phone} label={t('seller.phoneVerified')} />}
    </Row>
  );
}
