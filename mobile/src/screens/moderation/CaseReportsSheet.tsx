import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlinePagedList } from '../../components/InlinePagedList';
import { Card } from '../../components/kit/Card';
import { Sheet } from '../../components/kit/Sheet';
import { Text } from '../../components/kit/Text';
import { useFormat } from '../../hooks/format';
import { useCaseReports } from '../../hooks/moderation';
import { ReportedContentBox } from './ReportedContentBox';
import { ReportLine } from './ReportLine';

interface CaseReportsSheetProps {
  caseId: string;
  onClose: () => void;
}

/** Shows each report with its own copy, since the target may have been edited between reports. */
export function CaseReportsSheet({ caseId, onClose }: CaseReportsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const reportsQuery = useCaseReports(caseId);
  return (
    <Sheet title={t('moderation.tab_reports')} onClose={onClose} isTall>
      <InlinePagedList
        query={reportsQuery}
        renderItem={(report) => (
          <Card>
            <Text variant="caption" color="textSecondary">
              {formatDate(report.createdAt)} · {formatTime(report.createdAt)}
            </Text>
            <ReportLine report={report} />
            {report.content && <ReportedContentBox content={report.content} />}
          </Card>
        )}
        emptyState={<Text color="textSecondary">{t('moderation.noReportsTitle')}</Text>}
      />
    </Sheet>
  );
}
