import type { BannerDecision, PendingBanner } from '@luumo/contract/staffReviews';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BannerImage } from '../../components/banners/BannerImage';
import { Badge } from '../../components/kit/Badge';
import { Card } from '../../components/kit/Card';
import { EmptyState } from '../../components/kit/EmptyState';
import { Row } from '../../components/kit/Layout';
import { PagedList } from '../../components/PagedList';
import { useFormat } from '../../hooks/format';
import { usePendingBanners } from '../../hooks/moderation';
import { useCategories } from '../../hooks/referenceData';
import { resolveApiUrl } from '../../services/httpClient';
import { decideBanner } from '../../services/moderation';
import { CardHeader } from './CardHeader';
import { DecisionButtons } from './DecisionButtons';
import type { PendingDecision } from './decisions';
import { DecisionSheet } from './DecisionSheet';
import { TargetLink } from './TargetLink';

type BannerAction = BannerDecision['action'];

interface PendingBannerCardProps {
  banner: PendingBanner;
  onDecide: (action: BannerAction) => void;
}

function PendingBannerCard({ banner, onDecide }: PendingBannerCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCategory, formatDate, formatRegion } = useFormat();
  const { targetRegion, listingId } = banner;
  const category = useCategories().data?.find(({ id }) => id === banner.targetCategory);
  return (
    <Card>
      <CardHeader
        title={banner.advertiserName}
        detail={t('moderation.reviewDeadline', { date: formatDate(banner.reviewDeadline) })}
      >
        <TargetLink type={listingId ? 'listing' : 'profile'} id={listingId ?? banner.profileId} />
      </CardHeader>
      <BannerImage uri={resolveApiUrl(banner.imageUrl)} />
      <Row $gap="xs" $wrap>
        <Badge label={t('banners.weeks', { count: banner.weeks })} />
        <Badge
          tone="neutral"
          label={targetRegion ? formatRegion(targetRegion) : t('banners.allRegions')}
        />
        {category && <Badge tone="neutral" label={formatCategory(category)} />}
      </Row>
      <DecisionButtons
        actions={['reject_banner', 'approve_banner']}
        isOwnCase={banner.isOwnCase}
        onSelect={onDecide}
      />
    </Card>
  );
}

export function BannerQueue(): ReactElement {
  const { t } = useTranslation();
  const bannersQuery = usePendingBanners();
  const [pending, setPending] = useState<PendingDecision<PendingBanner, BannerAction>>();
  return (
    <>
      <PagedList
        query={bannersQuery}
        renderItem={(item) => (
          <PendingBannerCard banner={item} onDecide={(action) => setPending({ item, action })} />
        )}
        emptyState={
          <EmptyState
            icon={Megaphone}
            title={t('moderation.noBannersTitle')}
            body={t('moderation.noBannersBody')}
          />
        }
      />
      {pending && (
        <DecisionSheet
          action={pending.action}
          affectedName={pending.item.advertiserName}
          sendDecision={(fields) =>
            decideBanner(pending.item.id, { ...fields, action: pending.action })
          }
          onClose={() => setPending(undefined)}
        />
      )}
    </>
  );
}
