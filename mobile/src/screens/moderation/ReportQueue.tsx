import type { CaseDecision, ReportCase } from '@luumo/contract/moderation';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/kit/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useOpenCases } from '../../hooks/moderation';
import { decideCase } from '../../services/moderation';
import { CaseCard } from './CaseCard';
import { CaseReportsSheet } from './CaseReportsSheet';
import type { PendingDecision } from './decisions';
import { DecisionSheet } from './DecisionSheet';

export function ReportQueue(): ReactElement {
  const { t } = useTranslation();
  const casesQuery = useOpenCases();
  const [pending, setPending] = useState<PendingDecision<ReportCase, CaseDecision['action']>>();
  const [detailedCaseId, setDetailedCaseId] = useState<string>();

  return (
    <>
      <PagedList
        query={casesQuery}
        renderItem={(item) => (
          <CaseCard
            reportCase={item}
            onShowReports={() => setDetailedCaseId(item.id)}
            onDecide={(action) => setPending({ item, action })}
          />
        )}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={t('moderation.noReportsTitle')}
            body={t('moderation.noReportsBody')}
          />
        }
      />
      {detailedCaseId !== undefined && (
        <CaseReportsSheet caseId={detailedCaseId} onClose={() => setDetailedCaseId(undefined)} />
      )}
      {pending && (
        <DecisionSheet
          action={pending.action}
          affectedName={pending.item.authorName}
          initialReason={pending.item.reports[0]?.reason}
          sendDecision={(fields) =>
            decideCase(pending.item.id, { ...fields, action: pending.action })
          }
          onClose={() => setPending(undefined)}
        />
      )}
    </>
  );
}
