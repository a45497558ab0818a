import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_LIFETIME_MINUTES, codeEntrySchema } from '@luumo/contract/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/connectivity';
import { ErrorCallout } from '../ErrorCallout';
import { getFormLevelError, setServerErrors } from '../form/fieldErrors';
import { FormTextField } from '../form/FormTextField';
import { Button } from '../kit/Button';
import { Callout } from '../kit/Callout';
import { Row } from '../kit/Layout';
import { StepCard } from './StepCard';

interface MutationState {
  isPending: boolean;
  isSuccess: boolean;
  error: unknown;
}

interface CodeEntryProps {
  /** The email address or formatted phone number that the code was sent to. */
  recipient: string;
  submitLabel: string;
  changeRecipientLabel: string;
  verification: MutationState;
  resending: MutationState;
  onSubmit: (code: string) => void;
  onResend: () => void;
  onChangeRecipient: () => void;
}

export function CodeEntry({
  recipient,
  submitLabel,
  changeRecipientLabel,
  verification,
  resending,
  onSubmit,
  onResend,
  onChangeRecipient,
}: CodeEntryProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(codeEntrySchema),
    defaultValues: { code: '' },
  });
  const submitForm = handleSubmit(({ code }) => onSubmit(code));
  useEffect(
    () => setServerErrors({ setError }, verification.error),
    [setError, verification.error],
  );

  return (
    <StepCard
      title={t('auth.codeTitle')}
      intro={t('auth.codeSent', { recipient, minutes: CODE_LIFETIME_MINUTES })}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('auth.code')}
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      {resending.isSuccess && <Callout text={t('auth.codeResent')} />}
      <ErrorCallout error={resending.error ?? getFormLevelError(verification.error)} />
      <Button
        label={submitLabel}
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
          isLoading={resending.isPending}
          onPress={onResend}
        />
        <Button
          label={changeRecipientLabel}
          variant="plain"
          size="compact"
          onPress={onChangeRecipient}
        />
      </Row>
    </StepCard>
  );
}
