import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@luumo/contract/auth';
import Mail from 'lucide-react-native/icons/mail';
import type { PropsWithChildren, ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepCard } from '../../components/account/StepCard';
import { ErrorCallout } from '../../components/ErrorCallout';
import { FormTextField } from '../../components/form/FormTextField';
import { Button } from '../../components/kit/Button';
import { useRequestSignInCode } from '../../hooks/auth';
import { useIsOnline } from '../../hooks/connectivity';

interface EmailStepProps {
  email: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  email,
  onCodeSent,
  children,
}: PropsWithChildren<EmailStepProps>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const codeRequest = useRequestSignInCode();
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email } });
  const submitForm = form.handleSubmit((values) =>
    codeRequest.mutate(values, { onSuccess: () => onCodeSent(values.email) }),
  );

  return (
    <StepCard title={t('auth.title')} intro={t('auth.intro')}>
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorCallout error={codeRequest.error} />
      <Button
        label={t('auth.sendCode')}
        disabled={!isOnline}
        isLoading={codeRequest.isPending}
        onPress={() => void submitForm()}
      />
      {children}
    </StepCard>
  );
}
