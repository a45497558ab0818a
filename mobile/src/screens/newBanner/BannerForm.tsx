import { BANNER_REVIEW_DAYS, getBannerCredits, type BannerSettings } from '@luumo/contract/banners';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { PayWithCreditsButton } from '../../components/credits/PayWithCreditsButton';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { Callout } from '../../components/kit/Callout';
import { Screen } from '../../components/Screen';
import { useCreateBanner } from '../../hooks/banners';
import { useFormPhoto } from '../../hooks/formPhoto';
import { generateId } from '../../services/ids';
import { BannerImageField } from './BannerImageField';
import { DestinationField } from './DestinationField';
import { PlacementFields } from './PlacementFields';

const DEFAULT_SETTINGS: BannerSettings = {
  targetCategory: null,
  targetRegion: null,
  weeks: 1,
  listingId: null,
};

export function BannerForm(): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const bannerCreation = useCreateBanner();
  const [id] = useState(generateId);
  const [photoId, setPhotoId] = useFormPhoto('/my/banner');
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const [isSubmitted, setIsSubmitted] = useState(false);

  // An effect, so that the guard below is released before the navigation.
  useEffect(() => {
    if (bannerCreation.isSuccess) router.dismissTo('/account?tab=banners');
  }, [bannerCreation.isSuccess]);

  function updateSettings(changes: Partial<BannerSettings>): void {
    setSettings({ ...settings, ...changes });
  }

  function submitBanner(): void {
    setIsSubmitted(true);
    if (photoId) bannerCreation.mutate({ ...settings, id, photoId });
    else scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      title={t('banners.newBanner')}
      scrollRef={scrollRef}
      footer={
        <PayWithCreditsButton
          credits={getBannerCredits(settings.weeks)}
          label={t('banners.submit')}
          mutation={bannerCreation}
          onPay={submitBanner}
        />
      }
    >
      <BannerImageField
        photoId={photoId}
        error={isSubmitted && !photoId ? t('errors.banner_image_required') : undefined}
        onPicked={setPhotoId}
      />
      <PlacementFields settings={settings} onChange={updateSettings} />
      <DestinationField
        listingId={settings.listingId}
        onChange={(listingId) => updateSettings({ listingId })}
      />
      <Callout icon={ShieldCheck} text={t('banners.reviewRule', { days: BANNER_REVIEW_DAYS })} />
      <UnsavedChangesGuard hasChanges={photoId !== undefined && !bannerCreation.isSuccess} />
    </Screen>
  );
}
