import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { CountBadge } from '../../components/kit/CountBadge';
import { Icon } from '../../components/kit/Icon';
import { Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';
import { useUnreadMessageCount } from '../../hooks/conversations';
import { useIsKeyboardVisible } from '../../hooks/keyboard';

const TABS = [
  { routeName: 'index', icon: House, labelKey: 'common.tabHome' },
  { routeName: 'search', icon: Search, labelKey: 'common.tabSearch' },
  { routeName: 'publish', icon: CirclePlus, labelKey: 'common.tabPublish' },
  { routeName: 'chats', icon: MessageCircle, labelKey: 'common.tabChats' },
  { routeName: 'account', icon: UserRound, labelKey: 'common.tabAccount' },
] as const;

// The bar takes its own space in the layout, so no content can end up under it.
const Bar = styled(Row)`
  margin: ${({ theme }) => `${theme.space.xs}px ${theme.space.sm}px ${theme.space.sm}px`};
  padding: 0 6px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.card};
  box-shadow: ${({ theme }) => theme.shadows.floating};
`;

const Tab = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  gap: 2px;
  padding: 7px 0 6px;
`;

const IconFrame = styled.View<{ $isActive: boolean }>`
  padding: 5px 13px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme, $isActive }) => theme.colors[$isActive ? 'primary' : 'card']};
  ${({ theme, $isActive }) => $isActive && `box-shadow: ${theme.shadows.glow};`}
`;

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const unreadMessageCount = useUnreadMessageCount();
  if (useIsKeyboardVisible()) return null;

  function openTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(routeName, route?.params);
  }

  return (
    <Bar role="tablist">
      {TABS.map(({ routeName, icon, labelKey }) => {
        const isActive = state.routes[state.index]?.name === routeName;
        const count = routeName === 'chats' ? unreadMessageCount : 0;
        const label = t(labelKey);
        return (
          <Tab
            key={routeName}
            role="tab"
            aria-selected={isActive}
            aria-label={count > 0 ? t('common.unread', { label, count }) : label}
            onPress={() => openTab(routeName)}
          >
            <IconFrame $isActive={isActive}>
              <Icon icon={icon} size={22} color={isActive ? 'onPrimary' : 'textSecondary'} />
              <CountBadge count={count} isOverlay />
            </IconFrame>
            <Text
              variant="captionStrong"
              color={isActive ? 'accent' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
          </Tab>
        );
      })}
    </Bar>
  );
}
