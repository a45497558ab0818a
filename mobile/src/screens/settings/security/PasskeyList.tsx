import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasskeyButton } from '../../../components/account/PasskeyButton';
import { Callout } from '../../../components/kit/Callout';
import { Card } from '../../../components/kit/Card';
import { Text } from '../../../components/kit/Text';
import { QueryFallback } from '../../../components/QueryFallback';
import { useCreatePasskey, useIsPasskeySupported, usePasskeys } from '../../../hooks/passkeys';
import { PasskeyRow } from './PasskeyRow';

export function PasskeyList(): ReactElement {
  const { t } = useTranslation();
  const query = usePasskeys();
  const isSupported = useIsPasskeySupported();
  const creation = useCreatePasskey();
  if (!query.data) return <QueryFallback query={query} />;
  return (
    <Card $gap="md">
      {query.data.length === 0 && <Text>{t('settings.noPasskeys')}</Text>}
      {query.data.map((passkey) => (
        <PasskeyRow key={passkey.id} passkey={passkey} />
      ))}
      {isSupported ? (
        <PasskeyButton
          label={t('auth.createPasskey')}
          variant={query.data.length === 0 ? 'primary' : 'secondary'}
          deviceFailureText={t('auth.passkeyNotCreated')}
          mutation={creation}
          onPress={() => creation.mutate()}
        />
      ) : (
        <Callout text={t('settings.passkeysUnsupported')} />
      )}
    </Card>
  );
}
