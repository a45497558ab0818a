import { zodResolver } from '@hookform/resolvers/zod';
import { personalDetailsSchema, type PersonalDetails, type User } from '@luumo/contract/accounts';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonalDetailsFields } from '../../components/account/PersonalDetailsFields';
import { ErrorCallout } from '../../components/ErrorCallout';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { Avatar } from '../../components/kit/Avatar';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Column } from '../../components/kit/Layout';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useUpdateUser } from '../../hooks/account';
import { useIsOnline } from '../../hooks/connectivity';
import { goBack } from '../../hooks/navigation';
import { useCanVerifyPhone } from '../../hooks/phone';
import { useUser } from '../../hooks/session';
import { PhoneRow } from './PhoneRow';
import { WhatsappSwitch } from './WhatsappSwitch';

function ProfileForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canVerifyPhone = useCanVerifyPhone();
  const userUpdate = useUpdateUser();
  const form = useForm<PersonalDetails>({
    resolver: zodResolver(personalDetailsSchema),
    defaultValues: {
      displayName: user.displayName,
      region: user.profiles.find(({ kind }) => kind === 'personal')?.region,
    },
  });
  const submitForm = form.handleSubmit((details) => userUpdate.mutate(details));
  useEffect(() => {
    if (userUpdate.isSuccess) goBack('/settings');
  }, [userUpdate.isSuccess]);

  return (
    <Screen
      title={t('settings.profile')}
      footer={
        <>
          <ErrorCallout error={userUpdate.error} />
          <Button
            label={t('common.save')}
            disabled={!isOnline}
            isLoading={userUpdate.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Card $gap="md">
        <Column $align="center" $gap="sm">
          <Avatar name={user.displayName} size={72} />
          <Text variant="small" color="textSecondary" align="center">
            {t('settings.profileIntro')}
          </Text>
        </Column>
        <PersonalDetailsFields control={form.control} />
      </Card>
      {(canVerifyPhone || user.phone !== null) && (
        <Section title={t('settings.contact')}>
          <Card $padding="none">
            <PhoneRow phone={user.phone} />
          </Card>
          {user.phone !== null && <WhatsappSwitch />}
        </Section>
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !userUpdate.isSuccess} />
    </Screen>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <SignedInOnly title={t('settings.profile')}>{user && <ProfileForm user={user} />}</SignedInOnly>
  );
}
