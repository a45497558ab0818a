import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/kit/Chip';
import { Column, FlexColumn, Row } from '../../components/kit/Layout';
import { Skeleton } from '../../components/kit/Skeleton';
import { getPagedItems } from '../../hooks/paging';
import { usePartnerLinks } from '../../hooks/partners';
import { useBusinessProfile } from '../../hooks/profiles';
import { FindPartnerTab } from './FindPartnerTab';
import { PartnerLinkList } from './PartnerLinkList';

const SELLER_TABS = ['find', 'sent'] as const;
const PARTNER_TABS = ['incoming', 'recommended'] as const;

export function PartnerTabs(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const isPartner = useBusinessProfile()?.isPartner ?? false;
  const sentLinks = usePartnerLinks('sent');
  // The default tab depends on the sent requests.
  if (sentLinks.isLoading) return <Skeleton />;

  const tabRows = isPartner ? [PARTNER_TABS, SELLER_TABS] : [SELLER_TABS];
  const defaultSellerTab = getPagedItems(sentLinks.data).length > 0 ? 'sent' : 'find';
  const defaultTab = isPartner ? 'incoming' : defaultSellerTab;
  const selectedTab = tabRows.flat().find((tab) => tab === params.tab) ?? defaultTab;

  return (
    <>
      <Column role="tablist" $gap="sm">
        {tabRows.map((tabs) => (
          <Row key={tabs[0]} $gap="sm" $align="stretch">
            {tabs.map((tab) => (
              <FlexColumn key={tab}>
                <Chip
                  role="tab"
                  isFlexible
                  label={t(`partners.${tab}Tab`)}
                  isSelected={tab === selectedTab}
                  onPress={() => router.setParams({ tab })}
                />
              </FlexColumn>
            ))}
          </Row>
        ))}
      </Column>
      {selectedTab === 'find' ? (
        <FindPartnerTab isPartner={isPartner} />
      ) : (
        <PartnerLinkList key={selectedTab} group={selectedTab} />
      )}
    </>
  );
}
