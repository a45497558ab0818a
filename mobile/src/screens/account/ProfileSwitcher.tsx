import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { ErrorCallout } from '../../components/ErrorCallout';
import { Chip } from '../../components/kit/Chip';
import { Row } from '../../components/kit/Layout';
import { useUpdateUser } from '../../hooks/account';
import { useIsOnline } from '../../hooks/connectivity';
import { useBusinessProfile } from '../../hooks/profiles';
import { useUser } from '../../hooks/session';

const KIND_ICONS = { personal: UserRound, business: Store };

const Track = styled(Row)`
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.ground};
  box-shadow: ${({ theme }) => theme.shadows.sunken};
`;

export function ProfileSwitcher(): ReactElement {
  const { t } = useTranslation();
  const profiles = useUser()?.profiles ?? [];
  const businessProfile = useBusinessProfile();
  const userUpdate = useUpdateUser();
  const canSwitch = useIsOnline() && !userUpdate.isPending;

  return (
    <>
      <Track
        role="radiogroup"
        aria-label={t('profiles.activeProfile')}
        $gap="xs"
        $padding="xs"
        $wrap
      >
        {profiles.map(({ id, kind, activeProfile }) => (
          <Chip
            key={id}
            role="radio"
            isFlexible
            icon={KIND_ICONS[kind]}
            label={t(`profiles.${kind}`)}
            isSelected={activeProfile}
            disabled={!activeProfile && !canSwitch}
            onPress={() => {
              if (!activeProfile) userUpdate.mutate({ activeProfileId: id });
            }}
          />
        ))}
        {!businessProfile && (
          <Chip
            isFlexible
            icon={Plus}
            label={t('profiles.business')}
            aria-label={t('profiles.addBusiness')}
            onPress={() => router.push('/my/business')}
          />
        )}
      </Track>
      <ErrorCallout error={userUpdate.error} />
    </>
  );
}
