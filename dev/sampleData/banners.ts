import type { Banner, BannerSettings } from '@luumo/contract/banners';
import { approveBanner } from '@luumo/server/modules/banners/review';

import { uploadImage } from '../apiClient';
import type { SampleAccountKey } from './accounts';
import { drawBanner, type BannerArtwork } from './artwork';
import { getSampleListing, type SampleData } from './sampleData';

interface SampleBanner extends BannerArtwork {
  advertiser: SampleAccountKey;
  listingTitle?: string;
  settings: Partial<BannerSettings>;
  isApproved: boolean;
}

const BANNERS: SampleBanner[] = [
  {
    advertiser: 'partner',
    headline: 'Semences et engrais\npour la campagne',
    caption: 'Au comptoir, à Bafoussam',
    icons: ['ear-of-corn', 'seedling'],
    background: '#14532D',
    highlight: '#E4F5B5',
    settings: { weeks: 4, targetCategory: 'inputs' },
    isApproved: true,
  },
  {
    advertiser: 'wouri',
    listingTitle: 'Tracteur 75 CV d’occasion',
    headline: 'Labourez avant\nles premières pluies',
    caption: 'Tracteurs révisés à Douala',
    icons: ['tractor', 'herb'],
    background: '#123F63',
    highlight: '#FFE08A',
    settings: { weeks: 4, targetCategory: 'equipment' },
    isApproved: true,
  },
  {
    advertiser: 'mezam',
    headline: 'Fresh from\nthe highlands',
    caption: 'Picked twice a week in Santa',
    icons: ['tomato', 'potato'],
    background: '#8A2F14',
    highlight: '#FFE3C2',
    settings: { weeks: 3, targetCategory: 'fruits_vegetables' },
    isApproved: true,
  },
  {
    advertiser: 'noun',
    listingTitle: 'Poussins d’un jour',
    headline: 'Poussins vaccinés,\nchaque semaine',
    caption: 'Au couvoir de Koutaba',
    icons: ['hatching-chick', 'egg'],
    background: '#4A2A6B',
    highlight: '#E9DDFB',
    settings: { weeks: 1, targetRegion: 'west' },
    isApproved: false,
  },
];

export async function createSampleBanners(sampleData: SampleData): Promise<void> {
  const { database, clock } = sampleData.stack.app.context;
  for (const { advertiser, listingTitle, settings, isApproved, ...artwork } of BANNERS) {
    const { api } = sampleData.accounts[advertiser];
    const { data: banner } = await api.post<Banner>('/banners', {
      ...settings,
      listingId: listingTitle && getSampleListing(sampleData, listingTitle).id,
      imageKey: await uploadImage(api, await drawBanner(artwork)),
    });
    if (isApproved) {
      await database
        .transaction()
        .execute((transaction) => approveBanner(transaction, banner.id, clock.now()));
    }
  }
}
