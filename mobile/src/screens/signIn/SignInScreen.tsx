import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '../../components/kit/Layout';
import { Wordmark } from '../../components/kit/Wordmark';
import { Screen } from '../../components/Screen';
import { useSignInFlow } from '../../contexts/SignInContext';
import { useUser } from '../../hooks/session';
import { CodeStep } from './CodeStep';
import { DetailsStep } from './DetailsStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { finishSignIn } = useSignInFlow();
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  const isComplete = Boolean(user?.termsAcceptedAt);
  useEffect(() => {
    if (isComplete) finishSignIn();
  }, [isComplete, finishSignIn]);

  return (
    <Screen title={t('auth.signIn')}>
      <Column $align="center" $padding="sm">
        <Wordmark isLarge />
      </Column>
      {!user && !isCodeSent && (
        <EmailStep
          email={email}
          onCodeSent={(sentTo) => setProgress({ email: sentTo, isCodeSent: true })}
        />
      )}
      {!user && isCodeSent && (
        <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
      )}
      {user && !isComplete && <DetailsStep />}
    </Screen>
  );
}
