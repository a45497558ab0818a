import { zodResolver } from '@hookform/resolvers/zod';
import { personalDetailsSchema } from '@luumo/contract/accounts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonalDetailsFields } from '../../components/account/PersonalDetailsFields';
import { StepCard } from '../../components/account/StepCard';
import { ErrorCallout } from '../../components/ErrorCallout';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { useUpdateUser } from '../../hooks/account';
import { useIsOnline } from '../../hooks/connectivity';

export function DetailsStep(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const userUpdate = useUpdateUser();
  const form = useForm({
    resolver: zodResolver(personalDetailsSchema),
    defaultValues: { displayName: '' },
  });
  const submitForm = form.handleSubmit((details) =>
    userUpdate.mutate({ ...details, acceptTerms: true }),
  );

  return (
    <StepCard title={t('auth.detailsTitle')} intro={t('auth.detailsIntro')}>
      <PersonalDetailsFields control={form.control} />
      <Text variant="small" color="textSecondary">
        {t('auth.acceptance')}
      </Text>
      <ErrorCallout error={userUpdate.error} />
      <Button
        label={t('common.continue')}
        disabled={!isOnline}
        isLoading={userUpdate.isPending}
        onPress={() => void submitForm()}
      />
      <Row $wrap $justify="center">
        <Button
          role="link"
          label={t('auth.terms')}
          variant="plain"
          size="compact"
          onPress={() => router.push('/legal/terms')}
        />
        <Button
          role="link"
          label={t('auth.privacy')}
          variant="plain"
          size="compact"
          onPress={() => router.push('/legal/privacy')}
        />
      </Row>
    </StepCard>
  );
}
