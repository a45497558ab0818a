import type { User } from '@luumo/contract/accounts';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/kit/Avatar';
import { TouchableCard } from '../../components/kit/Card';
import { Icon } from '../../components/kit/Icon';
import { FlexColumn, Row } from '../../components/kit/Layout';
import { MenuRow } from '../../components/kit/MenuRow';
import { Text } from '../../components/kit/Text';
import { useCanVerifyPhone } from '../../hooks/phone';
import { MenuCard } from './MenuCard';
import { PhoneRow } from './PhoneRow';

export function AccountMenu({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const canVerifyPhone = useCanVerifyPhone();
  return (
    <>
      <TouchableCard role="link" onPress={() => router.push('/settings/profile')}>
        <Row $gap="md">
          <Avatar name={user.displayName} size={60} />
          <FlexColumn>
            <Text variant="heading" numberOfLines={2}>
              {user.displayName}
            </Text>
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              {user.email}
            </Text>
            <Text variant="label" color="accent">
              {t('settings.editProfile')}
            </Text>
          </FlexColumn>
          <Icon icon={ChevronRight} color="textSecondary" />
        </Row>
      </TouchableCard>
      <MenuCard>
        {(canVerifyPhone || user.phone !== null) && <PhoneRow phone={user.phone} />}
        <MenuRow
          role="link"
          icon={Bell}
          label={t('notices.title')}
          onPress={() => router.push('/settings/notifications')}
        />
        <MenuRow
          role="link"
          icon={Fingerprint}
          label={t('settings.security')}
          onPress={() => router.push('/settings/security')}
        />
        <MenuRow
          role="link"
          icon={Ban}
          label={t('settings.blocked')}
          onPress={() => router.push('/settings/blocked')}
        />
      </MenuCard>
    </>
  );
}
