import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasskeyButton } from '../../components/account/PasskeyButton';
import { StepCard } from '../../components/account/StepCard';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { useCreatePasskey } from '../../hooks/passkeys';

export function PasskeyOfferStep({ onDone }: { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const creation = useCreatePasskey();
  return (
    <StepCard title={t('auth.passkeyOfferTitle')} intro={t('auth.passkeyIntro')}>
      <Callout text={t('auth.passkeySharedDevice')} />
      <PasskeyButton
        label={t('auth.createPasskey')}
        deviceFailureText={t('auth.passkeyNotCreated')}
        mutation={creation}
        onPress={() => creation.mutate(undefined, { onSuccess: onDone })}
      />
      <Button label={t('auth.notNow')} variant="plain" onPress={onDone} />
    </StepCard>
  );
}
