import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/kit/Button';
import { Screen } from '../../../components/Screen';
import { SignedInOnly } from '../../../components/SignedInOnly';
import { goBack } from '../../../hooks/navigation';
import { useUser } from '../../../hooks/session';
import { PhoneVerification } from './PhoneVerification';
import { VerifiedPhone } from './VerifiedPhone';

export function PhoneScreen(): ReactElement {
  const { t } = useTranslation();
  const phone = useUser()?.phone;
  const [isChanging, setIsChanging] = useState(false);
  const title = t('settings.phone');
  return (
    <SignedInOnly title={title}>
      {phone && !isChanging ? (
        <Screen
          title={title}
          footer={<Button label={t('settings.done')} onPress={() => goBack('/settings')} />}
        >
          <VerifiedPhone phone={phone} onChange={() => setIsChanging(true)} />
        </Screen>
      ) : (
        <Screen title={title}>
          <PhoneVerification onVerified={() => setIsChanging(false)} />
        </Screen>
      )}
    </SignedInOnly>
  );
}
