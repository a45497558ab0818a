import { BANNER_CREDITS_PER_WEEK } from '@luumo/contract/pricing';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnBannerCard } from '../../components/banners/OwnBannerCard';
import { InlinePagedList } from '../../components/InlinePagedList';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { useOwnBanners } from '../../hooks/banners';
import { useFormat } from '../../hooks/format';
import { getPagedItems } from '../../hooks/paging';

export function BannersTab(): ReactElement {
  const { t } = useTranslation();
  const { formatCreditPrice } = useFormat();
  const query = useOwnBanners();
  const hasBanners = getPagedItems(query.data).length > 0;
  const newBannerButton = (
    <Button
      label={t('banners.newBanner')}
      icon={Plus}
      variant={hasBanners ? 'secondary' : 'primary'}
      onPress={() => router.push('/my/banner')}
    />
  );

  return (
    <>
      {hasBanners && newBannerButton}
      <InlinePagedList
        query={query}
        renderItem={(banner) => <OwnBannerCard banner={banner} />}
        emptyState={
          <EmptyState
            icon={Megaphone}
            title={t('banners.emptyTitle')}
            body={t('banners.emptyBody', { price: formatCreditPrice(BANNER_CREDITS_PER_WEEK) })}
          >
            {newBannerButton}
          </EmptyState>
        }
      />
    </>
  );
}
