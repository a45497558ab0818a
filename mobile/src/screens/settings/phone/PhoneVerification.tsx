import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/kit/EmptyState';
import { QueryFallback } from '../../../components/QueryFallback';
import { useAppConfig } from '../../../hooks/referenceData';
import { NumberStep } from './NumberStep';
import { SmsCodeStep } from './SmsCodeStep';

export function PhoneVerification({ onVerified }: { onVerified: () => void }): ReactElement {
  const { t } = useTranslation();
  const appConfig = useAppConfig();
  const [{ phone, isCodeSent }, setProgress] = useState({ phone: '', isCodeSent: false });

  if (!appConfig.data) return <QueryFallback query={appConfig} />;
  if (!appConfig.data.phoneVerification) {
    return (
      <EmptyState
        icon={PhoneOff}
        title={t('settings.phoneUnavailable')}
        body={t('errors.phone_verification_unavailable')}
      />
    );
  }
  return isCodeSent ? (
    <SmsCodeStep
      phone={phone}
      onVerified={onVerified}
      onChangePhone={() => setProgress({ phone, isCodeSent: false })}
    />
  ) : (
    <NumberStep
      phone={phone}
      onCodeSent={(sentTo) => setProgress({ phone: sentTo, isCodeSent: true })}
    />
  );
}
