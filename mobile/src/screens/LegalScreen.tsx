import { openURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/kit/Card';
import { MenuRow } from '../components/kit/MenuRow';
import { Text } from '../components/kit/Text';
import { Screen } from '../components/Screen';
import { useAppConfig } from '../hooks/referenceData';
import { UnknownRouteScreen } from './UnknownRouteScreen';

const PAGES = [
  { name: 'terms', sections: ['service', 'listings', 'purchases', 'moderation'] },
  { name: 'privacy', sections: ['collected', 'visible', 'recipients', 'retention', 'choices'] },
  { name: 'prohibited', sections: ['wildlife', 'dangerous', 'dishonest'] },
  { name: 'credits', sections: ['places', 'vocabulary', 'artwork'] },
] as const;

export function LegalScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ page: string }>();
  const supportEmail = useAppConfig().data?.supportEmail;
  const page = PAGES.find(({ name }) => name === params.page);
  if (!page) return <UnknownRouteScreen />;

  return (
    <Screen title={t(`legal.${page.name}`)}>
      {page.sections.map((section) => (
        <Card key={section}>
          <Text variant="heading" role="heading">
            {t(`legal.${section}Title`)}
          </Text>
          <Text selectable>{t(`legal.${section}Body`)}</Text>
        </Card>
      ))}
      {supportEmail !== undefined && (
        <Card $padding="none">
          <MenuRow
            role="link"
            icon={Mail}
            label={t('legal.contact')}
            detail={supportEmail}
            onPress={() => void openURL(`mailto:${supportEmail}`)}
          />
        </Card>
      )}
    </Screen>
  );
}
