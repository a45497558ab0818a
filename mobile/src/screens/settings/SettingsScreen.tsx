import Constants from 'expo-constants';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/kit/Button';
import { MenuRow } from '../../components/kit/MenuRow';
import { OptionList } from '../../components/kit/OptionList';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/Screen';
import { useSignInFlow } from '../../contexts/SignInContext';
import { useLanguageSetting } from '../../hooks/language';
import { useUser } from '../../hooks/session';
import { AccountMenu } from './AccountMenu';
import { HelpMenu } from './HelpMenu';
import { MenuCard } from './MenuCard';
import { SignOutButton } from './SignOutButton';

function openDataScreen(): void {
  router.push('/settings/data');
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { requireSignIn } = useSignInFlow();
  const [language, setLanguage] = useLanguageSetting();

  return (
    <Screen title={t('settings.title')}>
      {user && <AccountMenu user={user} />}
      <Section title={t('settings.language')}>
        <OptionList
          value={language}
          onChange={setLanguage}
          options={[
            { value: 'system', label: t('settings.systemLanguage') },
            { value: 'fr', label: 'Français' },
            { value: 'en', label: 'English' },
          ]}
        />
      </Section>
      <HelpMenu />
      {user && (
        <Section title={t('settings.data')}>
          <MenuCard>
            <MenuRow
              role="link"
              icon={Download}
              label={t('settings.downloadData')}
              onPress={openDataScreen}
            />
            <MenuRow
              role="link"
              icon={Trash}
              label={t('settings.deleteAccount')}
              isDestructive
              onPress={openDataScreen}
            />
          </MenuCard>
        </Section>
      )}
      {user ? (
        <SignOutButton />
      ) : (
        <Button label={t('auth.signIn')} onPress={() => requireSignIn()} />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
