import { formatPhone } from '@luumo/contract/phone';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/kit/MenuRow';

export function PhoneRow({ phone }: { phone: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuRow
      role="link"
      icon={Phone}
      label={t('settings.phone')}
      detail={phone ? formatPhone(phone) : t('settings.phoneMissing')}
      onPress={() => router.push('/settings/phone')}
    />
  );
}
