import type { Listing } from '@luumo/contract/listings';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/kit/Callout';
import { useFormat } from '../../hooks/format';

interface StatusCalloutProps {
  listing: Listing;
  isOwner: boolean;
}

/** Says why a listing is not on sale. Renders nothing for an active one. */
export function StatusCallout({ listing, isOwner }: StatusCalloutProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const text = t(isOwner ? 'listing.unlistedForOwner' : 'listing.unlistedForBuyer');

  switch (listing.status) {
    case 'sold':
      return <Callout tone="warning" icon={CircleCheck} title={t('listing.sold')} text={text} />;
    case 'expired':
      return (
        <Callout
          tone="warning"
          icon={Hourglass}
          title={t('listing.expiredOn', { date: formatDate(listing.expiresAt) })}
          text={text}
        />
      );
    case 'hidden':
      return (
        <Callout
          tone="danger"
          icon={EyeOff}
          title={t('listing.hiddenTitle')}
          text={t(`listing.hidden_${listing.hiddenReason ?? 'other'}_reason`)}
        />
      );
    default:
      return null;
  }
}
