import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/kit/Callout';
import { Column } from '../../components/kit/Layout';
import { Wordmark } from '../../components/kit/Wordmark';
import { Screen } from '../../components/Screen';
import { useSignInFlow } from '../../contexts/SignInContext';
import { useIsPasskeySupported } from '../../hooks/passkeys';
import { useUser } from '../../hooks/session';
import { useIsSessionExpired } from '../../hooks/sessionSync';
import { CodeStep } from './CodeStep';
import { DetailsStep } from './DetailsStep';
import { EmailStep } from './EmailStep';
import { PasskeyOfferStep } from './PasskeyOfferStep';
import { PasskeySignIn } from './PasskeySignIn';

type Step = 'email' | 'code' | 'details' | 'passkeyOffer' | 'done';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isSessionExpired = useIsSessionExpired();
  const isPasskeySupported = useIsPasskeySupported();
  const { finishSignIn } = useSignInFlow();
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  const [isOfferClosed, setIsOfferClosed] = useState(false);
  const closeOffer = (): void => setIsOfferClosed(true);

  function getStep(): Step {
    if (!user) return isCodeSent ? 'code' : 'email';
    if (!user.termsAcceptedAt) return 'details';
    return isCodeSent && isPasskeySupported && !isOfferClosed ? 'passkeyOffer' : 'done';
  }

  const step = getStep();
  useEffect(() => {
    if (step === 'done') finishSignIn();
  }, [step, finishSignIn]);

  // Going back from the offer declines it, so that the interrupted action still resumes.
  usePreventRemove(step === 'passkeyOffer', closeOffer);

  return (
    <Screen title={t('auth.signIn')}>
      {isSessionExpired && <Callout tone="warning" text={t('auth.sessionExpired')} />}
      <Column $align="center" $padding="sm">
        <Wordmark isLarge />
      </Column>
      {step === 'email' && (
        <EmailStep
          email={email}
          onCodeSent={(sentTo) => setProgress({ email: sentTo, isCodeSent: true })}
        >
          {isPasskeySupported && <PasskeySignIn />}
        </EmailStep>
      )}
      {step === 'code' && (
        <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
      )}
      {step === 'details' && <DetailsStep />}
      {step === 'passkeyOffer' && <PasskeyOfferStep onDone={closeOffer} />}
    </Screen>
  );
}
