import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Photo } from '../kit/Photo';
import { BannerFrame } from './BannerFrame';

export function BannerImage({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <BannerFrame>
      <Photo uri={uri} label={t('banners.preview')} />
    </BannerFrame>
  );
}
