import { formatPhone } from '@luumo/contract/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '../../../components/account/CodeEntry';
import { useRequestPhoneCode, useVerifyPhoneCode } from '../../../hooks/phone';

interface SmsCodeStepProps {
  phone: string;
  onVerified: () => void;
  onChangePhone: () => void;
}

export function SmsCodeStep({ phone, onVerified, onChangePhone }: SmsCodeStepProps): ReactElement {
  const { t } = useTranslation();
  const verification = useVerifyPhoneCode();
  const codeRequest = useRequestPhoneCode();
  return (
    <CodeEntry
      recipient={formatPhone(phone).replaceAll(' ', '\u00a0')}
      submitLabel={t('settings.verifyPhone')}
      changeRecipientLabel={t('settings.changePhone')}
      verification={verification}
      resending={codeRequest}
      onSubmit={(code) => verification.mutate({ phone, code }, { onSuccess: onVerified })}
      onResend={() => codeRequest.mutate({ phone })}
      onChangeRecipient={onChangePhone}
    />
  );
}
