import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../../components/kit/Section';
import { Text } from '../../../components/kit/Text';
import { Screen } from '../../../components/Screen';
import { SignedInOnly } from '../../../components/SignedInOnly';
import { OtherDevices } from './OtherDevices';
import { PasskeyList } from './PasskeyList';

export function SecurityScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('settings.security');
  return (
    <SignedInOnly title={title}>
      <Screen title={title}>
        <Section title={t('settings.passkeys')}>
          <Text variant="small" color="textSecondary">
            {t('auth.passkeyIntro')}
          </Text>
          <PasskeyList />
        </Section>
        <Section title={t('settings.devices')}>
          <OtherDevices />
        </Section>
      </Screen>
    </SignedInOnly>
  );
}
