import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceCard } from '../../components/credits/BalanceCard';
import { LedgerRow } from '../../components/credits/LedgerRow';
import { InlinePagedList } from '../../components/InlinePagedList';
import { EmptyState } from '../../components/kit/EmptyState';
import { Section } from '../../components/kit/Section';
import { Skeleton } from '../../components/kit/Skeleton';
import { QueryFallback } from '../../components/QueryFallback';
import { useLedger } from '../../hooks/credits';

export function CreditsTab(): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const balance = ledger.data?.pages[0]?.balance;
  if (balance === undefined) {
    return <QueryFallback query={ledger} skeleton={<Skeleton rowHeights={[150, 72, 72]} />} />;
  }
  return (
    <>
      <BalanceCard balance={balance} />
      <Section title={t('credits.history')}>
        <InlinePagedList
          query={ledger}
          renderItem={(entry) => <LedgerRow entry={entry} />}
          emptyState={
            <EmptyState
              icon={Coins}
              title={t('credits.noEntriesTitle')}
              body={t('credits.noEntriesBody')}
            />
          }
        />
      </Section>
    </>
  );
}
