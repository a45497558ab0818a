import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { PasskeyButton } from '../../components/account/PasskeyButton';
import { Divider, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { usePasskeySignIn } from '../../hooks/passkeys';

const FlexDivider = styled(Divider)`
  flex: 1;
`;

export function PasskeySignIn(): ReactElement {
  const { t } = useTranslation();
  const signIn = usePasskeySignIn();
  return (
    <>
      <Row $gap="md">
        <FlexDivider />
        <Text variant="small" color="textSecondary">
          {t('auth.or')}
        </Text>
        <FlexDivider />
      </Row>
      <PasskeyButton
        label={t('auth.usePasskey')}
        variant="secondary"
        deviceFailureText={t('auth.passkeyNotUsed')}
        mutation={signIn}
        onPress={() => signIn.mutate()}
      />
    </>
  );
}
