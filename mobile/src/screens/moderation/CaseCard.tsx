import type { CaseDecision, ReportCase } from '@luumo/contract/moderation';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/kit/Badge';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/IconDisc';
import { FlexColumn, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { useFormat } from '../../hooks/format';
import { CardHeader } from './CardHeader';
import { DecisionButtons } from './DecisionButtons';
import { ReportedContentBox } from './ReportedContentBox';
import { ReportLine } from './ReportLine';
import { TargetLink } from './TargetLink';

type CaseAction = CaseDecision['action'];

const TARGET_ICONS = { listing: Tag, user: UserRound, message: MessageSquare };

interface CaseCardProps {
  reportCase: ReportCase;
  onShowReports: () => void;
  onDecide: (action: CaseAction) => void;
}

export function CaseCard({ reportCase, onShowReports, onDecide }: CaseCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { targetType, listingState, isAuthorSuspended, content, reportCount } = reportCase;
  const hasListing = listingState !== null && listingState !== 'deleted';
  const isListingOutOfView = listingState !== null && listingState !== 'visible';
  const actions: CaseAction[] = hasListing
    ? ['hide_listing', 'suspend_user', 'dismiss']
    : ['suspend_user', 'dismiss'];

  return (
    <Card>
      <CardHeader
        leading={<IconDisc icon={TARGET_ICONS[targetType]} tone="warning" />}
        title={t(`moderation.target_${targetType}`)}
        detail={reportCase.authorName}
      >
        {hasListing && <TargetLink type="listing" id={reportCase.targetId} />}
      </CardHeader>
      {(isListingOutOfView || isAuthorSuspended) && (
        <Row $gap="xs" $wrap>
          {isListingOutOfView && (
            <Badge tone="warning" label={t(`moderation.state_${listingState}`)} />
          )}
          {isAuthorSuspended && <Badge tone="danger" label={t('moderation.suspended')} />}
        </Row>
      )}
      {content && <ReportedContentBox content={content} maxBodyLines={4} />}
      <Row $justify="space-between" $gap="sm">
        <FlexColumn>
          <Text variant="label">{t('moderation.reportCount', { count: reportCount })}</Text>
          <Text variant="caption" color="textSecondary">
            {t('moderation.openSince', { date: formatDate(reportCase.createdAt) })}
          </Text>
        </FlexColumn>
        <Button
          label={t('moderation.seeReports')}
          variant="plain"
          size="compact"
          onPress={onShowReports}
        />
      </Row>
      {reportCase.reports.map((report) => (
        <ReportLine key={report.id} report={report} maxLines={2} />
      ))}
      <DecisionButtons actions={actions} isOwnCase={reportCase.isOwnCase} onSelect={onDecide} />
    </Card>
  );
}
