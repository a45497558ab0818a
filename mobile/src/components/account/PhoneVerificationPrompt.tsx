import { router } from 'expo-router';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCanVerifyPhone } from '../../hooks/phone';
import { useUser } from '../../hooks/session';
import { Card } from '../kit/Card';
import { MenuRow } from '../kit/MenuRow';

export function PhoneVerificationPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  const canVerifyPhone = useCanVerifyPhone();
  if (!user || user.phone || !canVerifyPhone) return null;
  return (
    <Card $padding="none">
      <MenuRow
        role="link"
        icon={PhoneCall}
        label={t('settings.phonePromptTitle')}
        detail={t('settings.phonePromptBody')}
        onPress={() => router.push('/settings/phone')}
      />
    </Card>
  );
}
