import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useRefetchOnFocus } from '../../hooks/refetchOnFocus';
import { PartnerTabs } from './PartnerTabs';

const RESOURCES = ['me', 'partners'];

export function PartnersScreen(): ReactElement {
  const { t } = useTranslation();
  useRefetchOnFocus(RESOURCES);
  return (
    <SignedInOnly title={t('account.partners')}>
      <Screen title={t('account.partners')}>
        <PartnerTabs />
      </Screen>
    </SignedInOnly>
  );
}
