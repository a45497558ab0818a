import type { PartnerDecision, ReviewedBusiness } from '@luumo/contract/staffReviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/kit/Avatar';
import { Badge } from '../../components/kit/Badge';
import { Card } from '../../components/kit/Card';
import { Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { useFormat } from '../../hooks/format';
import { resolveApiUrl } from '../../services/httpClient';
import { CardHeader } from './CardHeader';
import { DecisionButtons } from './DecisionButtons';
import { QuoteBox } from './QuoteBox';
import { TargetLink } from './TargetLink';

interface BusinessCardProps {
  business: ReviewedBusiness;
  onDecide: (action: PartnerDecision['action']) => void;
}

export function BusinessCard({ business, onDecide }: BusinessCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatRegion } = useFormat();
  const { name, logoUrl, businessType, applicationNote, isPhoneVerified } = business;
  return (
    <Card>
      <CardHeader
        leading={<Avatar name={name} imageUri={logoUrl && resolveApiUrl(logoUrl)} />}
        title={name}
        detail={t('moderation.memberSince', { month: formatMonth(business.memberSince) })}
      >
        {!business.isSuspended && <TargetLink type="profile" id={business.id} />}
      </CardHeader>
      <Row $gap="xs" $wrap>
        {businessType && <Badge tone="neutral" label={t(`profiles.${businessType}`)} />}
        <Badge tone="neutral" label={formatRegion(business.region)} />
        <Badge
          tone={isPhoneVerified ? 'success' : 'warning'}
          label={t(isPhoneVerified ? 'moderation.phoneVerified' : 'moderation.phoneUnverified')}
        />
        {business.isSuspended && <Badge tone="danger" label={t('moderation.suspended')} />}
      </Row>
      {Boolean(applicationNote) && (
        <QuoteBox>
          <Text variant="small">{applicationNote}</Text>
        </QuoteBox>
      )}
      <DecisionButtons
        actions={business.isPartner ? ['revoke_partner'] : ['reject_partner', 'grant_partner']}
        isOwnCase={business.isOwnCase}
        onSelect={onDecide}
      />
    </Card>
  );
}
