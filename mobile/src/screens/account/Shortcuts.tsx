import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Card, TouchableCard } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/IconDisc';
import { Row } from '../../components/kit/Layout';
import { MenuRow } from '../../components/kit/MenuRow';
import { Text } from '../../components/kit/Text';
import { useUser } from '../../hooks/session';

const SHORTCUTS = [
  { href: '/my/favourites', icon: Heart, labelKey: 'account.favourites' },
  { href: '/my/searches', icon: BellRing, labelKey: 'account.alerts' },
  { href: '/my/partners', icon: Handshake, labelKey: 'account.partners' },
] as const;

const Shortcut = styled(TouchableCard)`
  flex: 1;
  min-width: 88px;
  align-items: center;
`;

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const isModerator = useUser()?.role === 'moderator';
  return (
    <>
      <Row $gap="sm" $wrap>
        {SHORTCUTS.map(({ href, icon, labelKey }) => (
          <Shortcut
            key={href}
            role="link"
            $padding="sm"
            $gap="xs"
            onPress={() => router.push(href)}
          >
            <IconDisc icon={icon} size={36} />
            <Text variant="captionStrong">{t(labelKey)}</Text>
          </Shortcut>
        ))}
      </Row>
      {isModerator && (
        <Card $padding="none">
          <MenuRow
            role="link"
            icon={ShieldCheck}
            label={t('account.moderation')}
            onPress={() => router.push('/staff')}
          />
        </Card>
      )}
    </>
  );
}
