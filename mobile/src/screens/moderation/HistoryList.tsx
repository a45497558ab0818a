import type { HistoryQuery, StaffAction } from '@luumo/contract/moderation';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/kit/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useStaffActions } from '../../hooks/moderation';
import { undoSanction } from '../../services/moderation';
import type { PendingDecision } from './decisions';
import { DecisionSheet } from './DecisionSheet';
import { FilterChips } from './FilterChips';
import { StaffActionCard, type UndoAction } from './StaffActionCard';

export function HistoryList(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<HistoryQuery['filter']>('all');
  const actionsQuery = useStaffActions(filter);
  const [pending, setPending] = useState<PendingDecision<StaffAction, UndoAction>>();

  return (
    <>
      <PagedList
        query={actionsQuery}
        header={
          <FilterChips
            options={[
              { value: 'all', label: t('moderation.filter_all') },
              { value: 'in_force', label: t('moderation.filter_in_force') },
            ]}
            value={filter}
            onChange={setFilter}
          />
        }
        renderItem={(item) => (
          <StaffActionCard entry={item} onUndo={(action) => setPending({ item, action })} />
        )}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title={t('moderation.noHistoryTitle')}
            body={t('moderation.noHistoryBody')}
          />
        }
      />
      {pending && (
        <DecisionSheet
          action={pending.action}
          affectedName={pending.item.affectedUserName ?? t('moderation.deletedAccount')}
          sendDecision={({ id }) => undoSanction(pending.item.id, id)}
          onClose={() => setPending(undefined)}
        />
      )}
    </>
  );
}
