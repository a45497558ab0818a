import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/kit/Button';
import { OptionList } from '../../components/kit/OptionList';
import { Section } from '../../components/kit/Section';
import { Screen } from '../../components/Screen';
import { useSignOut } from '../../hooks/auth';
import { useLanguageSetting } from '../../hooks/language';
import { useUser } from '../../hooks/session';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const signOut = useSignOut();
  const [language, setLanguage] = useLanguageSetting();

  return (
    <Screen title={t('settings.title')}>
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
      {user && (
        <Button
          label={t('settings.signOut')}
          icon={LogOut}
          variant="secondary"
          isLoading={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      )}
    </Screen>
  );
}
