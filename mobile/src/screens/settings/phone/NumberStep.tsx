import { zodResolver } from '@hookform/resolvers/zod';
import { phoneRequestSchema } from '@luumo/contract/auth';
import Eye from 'lucide-react-native/icons/eye';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepCard } from '../../../components/account/StepCard';
import { ErrorCallout } from '../../../components/ErrorCallout';
import { FormTextField } from '../../../components/form/FormTextField';
import { Button } from '../../../components/kit/Button';
import { Callout } from '../../../components/kit/Callout';
import { useIsOnline } from '../../../hooks/connectivity';
import { useRequestPhoneCode } from '../../../hooks/phone';

interface NumberStepProps {
  phone: string;
  onCodeSent: (phone: string) => void;
}

export function NumberStep({ phone, onCodeSent }: NumberStepProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const codeRequest = useRequestPhoneCode();
  const form = useForm({ resolver: zodResolver(phoneRequestSchema), defaultValues: { phone } });
  const submitForm = form.handleSubmit((values) =>
    codeRequest.mutate(values, { onSuccess: () => onCodeSent(values.phone) }),
  );

  return (
    <StepCard title={t('settings.phoneTitle')} intro={t('settings.phoneIntro')}>
      <FormTextField
        control={form.control}
        name="phone"
        label={t('settings.mobileNumber')}
        hint={t('settings.mobileNumberHint')}
        icon={Phone}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => void submitForm()}
      />
      <Callout icon={Eye} text={t('settings.phoneVisibility')} />
      <ErrorCallout error={codeRequest.error} />
      <Button
        label={t('auth.sendCode')}
        disabled={!isOnline}
        isLoading={codeRequest.isPending}
        onPress={() => void submitForm()}
      />
    </StepCard>
  );
}
