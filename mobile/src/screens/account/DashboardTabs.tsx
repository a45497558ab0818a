import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/kit/Chip';
import { Row } from '../../components/kit/Layout';
import { BannersTab } from './BannersTab';
import { CreditsTab } from './CreditsTab';
import { OrdersTab } from './OrdersTab';
import { OwnListingsTab } from './OwnListingsTab';

const TAB_NAMES = ['active', 'inactive', 'banners', 'credits', 'orders'] as const;

export function DashboardTabs(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const selectedTab = TAB_NAMES.find((name) => name === params.tab) ?? 'active';

  return (
    <>
      <Row role="tablist" $gap="sm" $wrap>
        {TAB_NAMES.map((tab) => (
          <Chip
            key={tab}
            role="tab"
            isFlexible
            label={t(`account.${tab}Tab`)}
            isSelected={tab === selectedTab}
            onPress={() => router.setParams({ tab })}
          />
        ))}
      </Row>
      {(selectedTab === 'active' || selectedTab === 'inactive') && (
        <OwnListingsTab key={selectedTab} group={selectedTab} />
      )}
      {selectedTab === 'banners' && <BannersTab />}
      {selectedTab === 'credits' && <CreditsTab />}
      {selectedTab === 'orders' && <OrdersTab />}
    </>
  );
}
