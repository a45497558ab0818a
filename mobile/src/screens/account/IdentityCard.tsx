import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Avatar } from '../../components/kit/Avatar';
import { Badge } from '../../components/kit/Badge';
import { Card } from '../../components/kit/Card';
import { IconButton } from '../../components/kit/IconButton';
import { FlexColumn, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';
import { useFormat } from '../../hooks/format';
import { useActiveProfile } from '../../hooks/session';
import { resolveApiUrl } from '../../services/httpClient';
import { ProfileSwitcher } from './ProfileSwitcher';

const PublicPageLink = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: ${({ theme }) => theme.space.xs}px;
`;

export function IdentityCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatRegion } = useFormat();
  const profile = useActiveProfile();
  if (!profile) return null;

  const { id, kind, name, businessType, region, logoUrl, isPartner } = profile;
  return (
    <Card $padding="sm">
      <Row>
        <PublicPageLink role="link" onPress={() => router.push(`/seller/${id}`)}>
          <Avatar name={name} imageUri={logoUrl && resolveApiUrl(logoUrl)} size={52} />
          <FlexColumn $align="flex-start">
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="small" color="textSecondary">
              {t(`profiles.${businessType ?? 'individual'}`)} · {formatRegion(region)}
            </Text>
            {isPartner && <Badge icon={BadgeCheck} label={t('profiles.partnerShort')} />}
          </FlexColumn>
        </PublicPageLink>
        <IconButton
          icon={Pencil}
          variant="plain"
          color="accent"
          label={t('profiles.edit')}
          onPress={() => router.push(kind === 'business' ? '/my/business' : '/settings/profile')}
        />
      </Row>
      <ProfileSwitcher />
    </Card>
  );
}
