import { zodResolver } from '@hookform/resolvers/zod';
import { personalDetailsSchema, type PersonalDetails, type User } from '@luumo/contract/accounts';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonalDetailsFields } from '../../components/account/PersonalDetailsFields';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorCallout } from '../../components/ErrorCallout';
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
import { useHardwareBack } from '../../hooks/hardwareBack';
import { goBack } from '../../hooks/navigation';
import { useCanVerifyPhone } from '../../hooks/phone';
import { useUser } from '../../hooks/session';
import { PhoneRow } from './PhoneRow';
import { WhatsappSwitch } from './WhatsappSwitch';

function closeScreen(): void {
  goBack('/settings');
}

function ProfileForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canVerifyPhone = useCanVerifyPhone();
  const userUpdate = useUpdateUser();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const form = useForm<PersonalDetails>({
    resolver: zodResolver(personalDetailsSchema),
    defaultValues: {
      displayName: user.displayName,
      region: user.profiles.find(({ kind }) => kind === 'personal')?.region,
    },
  });
  const submitForm = form.handleSubmit((details) =>
    userUpdate.mutate(details, { onSuccess: closeScreen }),
  );
  const onBack = form.formState.isDirty ? () => setIsDiscarding(true) : undefined;
  useHardwareBack(onBack);

  return (
    <Screen
      title={t('settings.profile')}
      onBack={onBack}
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
      {isDiscarding && (
        <ConfirmSheet
          title={t('settings.discardTitle')}
          body={t('settings.discardBody')}
          confirmLabel={t('settings.discard')}
          isDestructive
          onConfirm={closeScreen}
          onClose={() => setIsDiscarding(false)}
        />
      )}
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
