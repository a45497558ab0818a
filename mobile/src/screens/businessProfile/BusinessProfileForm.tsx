import { zodResolver } from '@hookform/resolvers/zod';
import { BUSINESS_TYPES } from '@luumo/contract/accounts';
import { businessDetailsSchema, type BusinessDetails } from '@luumo/contract/profiles';
import Store from 'lucide-react-native/icons/store';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../components/ErrorCallout';
import { FormSelectField } from '../../components/form/FormSelectField';
import { FormTextField } from '../../components/form/FormTextField';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { useRegionOptions } from '../../components/form/useRegionOptions';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { Card } from '../../components/kit/Card';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../hooks/connectivity';
import { useFormPhoto } from '../../hooks/formPhoto';
import { goBack } from '../../hooks/navigation';
import { useBusinessProfile, useSaveBusinessProfile } from '../../hooks/profiles';
import { useActiveProfile } from '../../hooks/session';
import { LogoField } from './LogoField';
import { PartnerStatusCard } from './PartnerStatusCard';

export function BusinessProfileForm(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const regionOptions = useRegionOptions();
  const profile = useBusinessProfile();
  const activeProfile = useActiveProfile();
  const profileSave = useSaveBusinessProfile();
  const [photoId, setPhotoId] = useFormPhoto('/my/business');
  const [isLogoRemoved, setIsLogoRemoved] = useState(false);
  const logoPhotoId = photoId ?? (isLogoRemoved ? null : undefined);

  const form = useForm<BusinessDetails>({
    resolver: zodResolver(businessDetailsSchema),
    defaultValues: { name: '', region: activeProfile?.region },
    // The stored session may predate a change that was made on another phone.
    values: businessDetailsSchema.safeParse(profile).data,
    resetOptions: { keepDirtyValues: true },
  });
  const submitForm = form.handleSubmit((details) =>
    profileSave.mutate({ ...details, logoPhotoId }),
  );
  const hasChanges =
    Object.keys(form.formState.dirtyFields).length > 0 || logoPhotoId !== undefined;

  // An effect, so that the guard below is released before the navigation.
  useEffect(() => {
    if (profileSave.isSuccess) goBack('/account');
  }, [profileSave.isSuccess]);

  function removeLogo(): void {
    setPhotoId(undefined);
    setIsLogoRemoved(true);
  }

  return (
    <Screen
      title={t('profiles.businessProfile')}
      footer={
        <>
          <ErrorCallout error={profileSave.error} />
          <Button
            label={t(profile ? 'common.save' : 'profiles.create')}
            disabled={!isOnline}
            isLoading={profileSave.isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {!profile && <Callout icon={Store} text={t('profiles.intro')} />}
      <Card $gap="md">
        <LogoField
          photoId={photoId}
          savedLogoUrl={isLogoRemoved ? null : profile?.logoUrl}
          onPicked={setPhotoId}
          onRemove={removeLogo}
        />
        <FormTextField
          control={form.control}
          name="name"
          label={t('profiles.businessName')}
          autoComplete="organization"
          autoCapitalize="words"
        />
        <FormSelectField
          control={form.control}
          name="businessType"
          label={t('profiles.businessType')}
          options={BUSINESS_TYPES.map((value) => ({ value, label: t(`profiles.${value}`) }))}
        />
        <FormSelectField
          control={form.control}
          name="region"
          label={t('common.region')}
          options={regionOptions}
        />
      </Card>
      {profile && <PartnerStatusCard isPartner={profile.isPartner} />}
      <UnsavedChangesGuard hasChanges={hasChanges && !profileSave.isSuccess} />
    </Screen>
  );
}
