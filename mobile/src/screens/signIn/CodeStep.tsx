import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '../../components/account/CodeEntry';
import { useRequestSignInCode, useVerifySignInCode } from '../../hooks/auth';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const verification = useVerifySignInCode();
  const codeRequest = useRequestSignInCode();
  return (
    <CodeEntry
      recipient={email}
      submitLabel={t('auth.signIn')}
      changeRecipientLabel={t('auth.changeEmail')}
      verification={verification}
      resending={codeRequest}
      onSubmit={(code) => verification.mutate({ email, code })}
      onResend={() => codeRequest.mutate({ email })}
      onChangeRecipient={onChangeEmail}
    />
  );
}
