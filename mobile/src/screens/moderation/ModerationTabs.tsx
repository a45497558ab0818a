import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Chip } from '../../components/kit/Chip';
import { ChipRow } from '../../components/kit/ChipRow';
import { useQueueCounts } from '../../hooks/moderation';
import { useRefetchOnFocus } from '../../hooks/refetchOnFocus';
import { BannerQueue } from './BannerQueue';
import { HistoryList } from './HistoryList';
import { PartnerQueue } from './PartnerQueue';
import { PaymentLookup } from './PaymentLookup';
import { ReportQueue } from './ReportQueue';

const TAB_NAMES = ['reports', 'banners', 'partners', 'history', 'payments'] as const;
type TabName = (typeof TAB_NAMES)[number];

const RESOURCES = ['moderation'];

const TabBar = styled.View`
  padding: ${({ theme }) => theme.space.sm}px ${({ theme }) => theme.space.md}px 12px;
`;

export function ModerationTabs(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const selectedTab = TAB_NAMES.find((name) => name === params.tab) ?? 'reports';
  const countsQuery = useQueueCounts();
  const counts: Partial<Record<TabName, number>> = countsQuery.data ?? {};
  useRefetchOnFocus(RESOURCES);

  function getTabLabel(tab: TabName): string {
    const name = t(`moderation.tab_${tab}`);
    return counts[tab] ? `${name} · ${counts[tab]}` : name;
  }

  function selectTab(tab: TabName): void {
    router.setParams({ tab });
    void countsQuery.refetch();
  }

  return (
    <>
      <TabBar>
        <ChipRow role="tablist">
          {TAB_NAMES.map((tab) => (
            <Chip
              key={tab}
              role="tab"
              label={getTabLabel(tab)}
              isSelected={tab === selectedTab}
              onPress={() => selectTab(tab)}
            />
          ))}
        </ChipRow>
      </TabBar>
      {selectedTab === 'reports' && <ReportQueue />}
      {selectedTab === 'banners' && <BannerQueue />}
      {selectedTab === 'partners' && <PartnerQueue />}
      {selectedTab === 'history' && <HistoryList />}
      {selectedTab === 'payments' && <PaymentLookup />}
    </>
  );
}
