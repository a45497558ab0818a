import type { Listing } from '@luumo/contract/listings';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Eye from 'lucide-react-native/icons/eye';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Weight from 'lucide-react-native/icons/weight';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/kit/Badge';
import { Card } from '../../components/kit/Card';
import { Icon } from '../../components/kit/Icon';
import { Divider, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { useFormat } from '../../hooks/format';
import { useLanguage } from '../../hooks/language';

interface SummaryCardProps {
  listing: Listing;
  isOwner: boolean;
}

function Fact({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Row $gap="sm">
      <Icon icon={icon} size={18} />
      <Text variant="small">{text}</Text>
    </Row>
  );
}

export function SummaryCard({ listing, isOwner }: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatXaf, formatUnit, formatInteger, formatRegion, formatDate } = useFormat();
  const language = useLanguage();
  const { quantity, pricePerKgXaf, viewCount } = listing;
  const isActive = listing.status === 'active';
  const isBoosted = isActive && listing.isPriority;

  return (
    <Card>
      <Text variant="title" color="accent">
        {formatXaf(listing.priceXaf)}
        <Text color="textSecondary">{` /\u00a0${formatUnit(listing.unit)}`}</Text>
      </Text>
      <Text variant="heading" role="heading">
        {listing.title}
      </Text>
      {(listing.negotiable || isBoosted) && (
        <Row $gap="xs" $wrap>
          {listing.negotiable && <Badge icon={Handshake} label={t('listing.negotiable')} />}
          {isBoosted && <Badge tone="boost" icon={Zap} label={t('common.boosted')} />}
        </Row>
      )}
      <Divider />
      {pricePerKgXaf !== null && (
        <Fact
          icon={Weight}
          text={t('listing.weightAndPrice', {
            weight: listing.unitWeightKg?.toLocaleString(language),
            unit: formatUnit(listing.unit),
            price: formatXaf(pricePerKgXaf),
          })}
        />
      )}
      {quantity !== null && (
        <Fact
          icon={Package}
          text={t('listing.available', {
            amount: formatInteger(quantity),
            unit: formatUnit(listing.unit, quantity),
          })}
        />
      )}
      <Fact icon={MapPin} text={`${listing.town}, ${formatRegion(listing.region)}`} />
      <Fact
        icon={CalendarDays}
        text={t('listing.postedOn', { date: formatDate(listing.createdAt) })}
      />
      {isOwner && isActive && (
        <Fact
          icon={Hourglass}
          text={t('listing.expiresOn', { date: formatDate(listing.expiresAt) })}
        />
      )}
      {isOwner && (
        <Fact
          icon={Eye}
          text={t('listing.viewCount', { count: viewCount, amount: formatInteger(viewCount) })}
        />
      )}
    </Card>
  );
}
