import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/kit/Chip';
import { Column, Row } from '../../components/kit/Layout';
import { BannersTab } from './BannersTab';
import { CreditsTab } from './CreditsTab';
import { OrdersTab } from './OrdersTab';
import { OwnListingsTab } from './OwnListingsTab';

const TAB_ROWS = [
  ['active', 'inactive'],
  ['banners', 'credits', 'orders'],
] as const;

export function DashboardTabs(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const selectedTab = TAB_ROWS.flat().find((name) => name === params.tab) ?? 'active';

  return (
    <>
      <Column role="tablist" $gap="sm">
        {TAB_ROWS.map((tabs) => (
          <Row key={tabs[0]} $gap="sm" $wrap>
            {tabs.map((tab) => (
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
        ))}
      </Column>
      {(selectedTab === 'active' || selectedTab === 'inactive') && (
        <OwnListingsTab key={selectedTab} group={selectedTab} />
      )}
      {selectedTab === 'banners' && <BannersTab />}
      {selectedTab === 'credits' && <CreditsTab />}
      {selectedTab === 'orders' && <OrdersTab />}
    </>
  );
}
