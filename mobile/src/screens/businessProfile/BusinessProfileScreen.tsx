import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedInOnly } from '../../components/SignedInOnly';
import { useRefetchOnFocus } from '../../hooks/refetchOnFocus';
import { BusinessProfileForm } from './BusinessProfileForm';

const RESOURCES = ['me'];

export function BusinessProfileScreen(): ReactElement {
  const { t } = useTranslation();
  useRefetchOnFocus(RESOURCES);
  return (
    <SignedInOnly title={t('profiles.businessProfile')}>
      <BusinessProfileForm />
    </SignedInOnly>
  );
}
