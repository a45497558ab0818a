import { zodResolver } from '@hookform/resolvers/zod';
import { codeVerificationSchema } from '@luumo/contract/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../components/ErrorCallout';
import { getFormLevelError, setServerErrors } from '../../components/form/fieldErrors';
import { FormTextField } from '../../components/form/FormTextField';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { Row } from '../../components/kit/Layout';
import { useRequestSignInCode, useVerifySignInCode } from '../../hooks/auth';
import { useIsOnline } from '../../hooks/connectivity';
import { StepCard } from './StepCard';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const verification = useVerifySignInCode();
  const codeRequest = useRequestSignInCode();
  const form = useForm({
    resolver: zodResolver(codeVerificationSchema),
    defaultValues: { email, code: '' },
  });
  const submitForm = form.handleSubmit((values) =>
    verification.mutate(values, { onError: (error) => setServerErrors(form, error) }),
  );

  return (
    <StepCard title={t('auth.codeTitle')} intro={t('auth.codeSent', { recipient: email })}>
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.code')}
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      {codeRequest.isSuccess && <Callout text={t('auth.codeResent')} />}
      <ErrorCallout error={codeRequest.error ?? getFormLevelError(verification.error)} />
      <Button
        label={t('auth.signIn')}
        disabled={!isOnline}
        isLoading={verification.isPending}
        onPress={() => void submitForm()}
      />
      <Row $wrap $justify="center">
        <Button
          label={t('auth.resendCode')}
          variant="plain"
          size="compact"
          disabled={!isOnline}
          isLoading={codeRequest.isPending}
          onPress={() => codeRequest.mutate({ email })}
        />
        <Button
          label={t('auth.changeEmail')}
          variant="plain"
          size="compact"
          onPress={onChangeEmail}
        />
      </Row>
    </StepCard>
  );
}
