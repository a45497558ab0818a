import type { Banner } from '@luumo/contract/banners';
import { REPORT_REASON_NAMES } from '@luumo/contract/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/format';
import { useLanguage } from '../../hooks/language';
import { useCategories } from '../../hooks/referenceData';
import { resolveApiUrl } from '../../services/httpClient';
import { Badge } from '../kit/Badge';
import { Card } from '../kit/Card';
import { Column, Row } from '../kit/Layout';
import { Text } from '../kit/Text';
import { BannerImage } from './BannerImage';
import { CancelBannerButton } from './CancelBannerButton';

const STATE_TONES = {
  pending_review: 'warning',
  live: 'solid',
  ended: 'neutral',
  rejected: 'danger',
  cancelled: 'neutral',
  unreviewed: 'neutral',
} as const;

export function OwnBannerCard({ banner }: { banner: Banner }): ReactElement {
  const { t } = useTranslation();
  const { formatCategory, formatCredits, formatDate, formatRegion } = useFormat();
  const language = useLanguage();
  const category = useCategories().data?.find(({ id }) => id === banner.targetCategory);
  const state = banner.refundReason ?? banner.status;
  const credits = formatCredits(banner.credits);
  const date = formatDate(banner.endsAt ?? banner.reviewDeadline);

  return (
    <Card $padding="sm" $gap="xs">
      <BannerImage uri={resolveApiUrl(banner.imageUrl)} />
      <Column $gap="xs" $padding="sm">
        <Row $gap="sm" $justify="space-between" $wrap>
          <Badge label={t(`banners.${state}`)} tone={STATE_TONES[state]} />
          <Text variant="caption" color="textSecondary">
            {t('banners.weeks', { count: banner.weeks })} · {credits}
          </Text>
        </Row>
        <Text variant="bodyStrong">
          {banner.targetRegion ? formatRegion(banner.targetRegion) : t('banners.allRegions')}
          {category && ` · ${formatCategory(category)}`}
        </Text>
        {banner.rejectionReason && (
          <Text variant="small" color="danger">
            {t('banners.rejectionReason', {
              reason: REPORT_REASON_NAMES[banner.rejectionReason][language],
            })}
          </Text>
        )}
        <Text variant="small" color="textSecondary">
          {t(`banners.detail_${state}`, { date, credits })}
        </Text>
      </Column>
      {state === 'pending_review' && <CancelBannerButton banner={banner} />}
    </Card>
  );
}
