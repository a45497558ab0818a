import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/kit/IconButton';
import { SuspensionCallout } from '../../components/moderation/SuspensionCallout';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useRefetchOnFocus } from '../../hooks/refetchOnFocus';
import { DashboardTabs } from './DashboardTabs';
import { IdentityCard } from './IdentityCard';
import { Shortcuts } from './Shortcuts';

const RESOURCES = ['me', 'listings', 'banners', 'credits', 'orders'];

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  useRefetchOnFocus(RESOURCES);
  const headerProps = {
    title: t('account.title'),
    isTab: true,
    actions: (
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => router.push('/settings')}
      />
    ),
  };

  return (
    <SignedInOnly
      {...headerProps}
      prompt={{ icon: Store, title: t('account.signInTitle'), body: t('account.signInBody') }}
    >
      <Screen {...headerProps}>
        <SuspensionCallout />
        <IdentityCard />
        <Shortcuts />
        <DashboardTabs />
      </Screen>
    </SignedInOnly>
  );
}
