import type {
  BusinessesQuery,
  PartnerDecision,
  ReviewedBusiness,
} from '@luumo/contract/staffReviews';
import Handshake from 'lucide-react-native/icons/handshake';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/kit/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useBusinesses } from '../../hooks/moderation';
import { decidePartner } from '../../services/moderation';
import { BusinessCard } from './BusinessCard';
import type { PendingDecision } from './decisions';
import { DecisionSheet } from './DecisionSheet';
import { FilterChips } from './FilterChips';

export function PartnerQueue(): ReactElement {
  const { t } = useTranslation();
  const [group, setGroup] = useState<BusinessesQuery['group']>('applicants');
  const businessesQuery = useBusinesses(group);
  const [pending, setPending] =
    useState<PendingDecision<ReviewedBusiness, PartnerDecision['action']>>();

  return (
    <>
      <PagedList
        query={businessesQuery}
        header={
          <FilterChips
            options={[
              { value: 'applicants', label: t('moderation.group_applicants') },
              { value: 'current', label: t('moderation.group_current') },
            ]}
            value={group}
            onChange={setGroup}
          />
        }
        renderItem={(item) => (
          <BusinessCard business={item} onDecide={(action) => setPending({ item, action })} />
        )}
        emptyState={
          <EmptyState
            icon={Handshake}
            title={t(`moderation.emptyTitle_${group}`)}
            body={t('moderation.noBusinessesBody')}
          />
        }
      />
      {pending && (
        <DecisionSheet
          action={pending.action}
          affectedName={pending.item.name}
          sendDecision={({ id }) => decidePartner(pending.item.id, { id, action: pending.action })}
          onClose={() => setPending(undefined)}
        />
      )}
    </>
  );
}
