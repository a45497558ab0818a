import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import PackageX from 'lucide-react-native/icons/package-x';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/kit/MenuRow';
import { Section } from '../../components/kit/Section';
import { useAppConfig } from '../../hooks/referenceData';
import { MenuCard } from './MenuCard';

const LEGAL_PAGES = [
  { page: 'terms', icon: ScrollText },
  { page: 'privacy', icon: ShieldCheck },
  { page: 'prohibited', icon: PackageX },
  { page: 'credits', icon: BookOpen },
] as const;

export function HelpMenu(): ReactElement {
  const { t } = useTranslation();
  const supportEmail = useAppConfig().data?.supportEmail;
  return (
    <Section title={t('settings.help')}>
      <MenuCard>
        {supportEmail !== undefined && (
          <MenuRow
            role="link"
            icon={LifeBuoy}
            label={t('settings.support')}
            detail={supportEmail}
            onPress={() => void openURL(`mailto:${supportEmail}`)}
          />
        )}
        {LEGAL_PAGES.map(({ page, icon }) => (
          <MenuRow
            key={page}
            role="link"
            icon={icon}
            label={t(`legal.${page}`)}
            onPress={() => router.push(`/legal/${page}`)}
          />
        ))}
      </MenuCard>
    </Section>
  );
}
