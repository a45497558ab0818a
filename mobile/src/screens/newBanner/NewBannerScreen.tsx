import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '../../components/SignedInOnly';
import { BannerForm } from './BannerForm';

export function NewBannerScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignedInOnly title={t('banners.newBanner')}>
      <BannerForm />
    </SignedInOnly>
  );
}
