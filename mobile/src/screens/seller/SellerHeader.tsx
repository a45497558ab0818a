import type { Seller } from '@luumo/contract/sellers';
import type { LucideIcon } from 'lucide-react-native';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Card, TouchableCard } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/IconDisc';
import { FlexColumn, Row } from '../../components/kit/Layout';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { SellerBadges } from '../../components/sellers/SellerBadges';
import { SellerIdentity } from '../../components/sellers/SellerIdentity';
import { SellerLink } from '../../components/sellers/SellerLink';
import { useFormat } from '../../hooks/format';

export type SellerTab = 'listings' | 'ratings';

const TabCard = styled(TouchableCard)<{ $isSelected: boolean }>`
  flex: 1;
  flex-direction: row;
  align-items: center;
  border-width: 2px;
  border-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'card']};
`;

interface StatisticTabProps {
  icon: LucideIcon;
  value: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function StatisticTab({
  icon,
  value,
  label,
  isSelected,
  onPress,
}: StatisticTabProps): ReactElement {
  return (
    <TabCard
      role="tab"
      aria-selected={isSelected}
      $isSelected={isSelected}
      $padding="sm"
      onPress={onPress}
    >
      <IconDisc icon={icon} size={36} tone={isSelected ? 'solid' : 'success'} />
      <FlexColumn>
        <Text variant="heading">{value}</Text>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </FlexColumn>
    </TabCard>
  );
}

interface SellerHeaderProps {
  seller: Seller;
  tab: SellerTab;
  onTabChange: (tab: SellerTab) => void;
}

export function SellerHeader({ seller, tab, onTabChange }: SellerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormat();
  const { partners, activeListingCount, ratingAverage, ratingCount } = seller;
  return (
    <>
      <Card $gap="md">
        <SellerIdentity profile={seller} isLarge />
        <SellerBadges isPartner={seller.isPartner} isPhoneVerified={seller.isPhoneVerified} />
      </Card>
      {partners.length > 0 && (
        <Section title={t('seller.partners')}>
          {partners.map((partner) => (
            <SellerLink key={partner.id} profile={partner} />
          ))}
        </Section>
      )}
      <Row role="tablist" $gap="sm" $align="stretch">
        <StatisticTab
          icon={Store}
          value={formatInteger(activeListingCount)}
          label={t('seller.listingCount', { count: activeListingCount })}
          isSelected={tab === 'listings'}
          onPress={() => onTabChange('listings')}
        />
        <StatisticTab
          icon={Star}
          value={ratingAverage === null ? '–' : t('seller.score', { stars: ratingAverage })}
          label={t('seller.ratingCount', { count: ratingCount })}
          isSelected={tab === 'ratings'}
          onPress={() => onTabChange('ratings')}
        />
      </Row>
    </>
  );
}
