import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { CounterpartAvatar } from '../../components/chat/CounterpartAvatar';
import { FlexColumn, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { useIsOnline } from '../../hooks/connectivity';
import { useIsLive } from '../../hooks/thread';
import type { Thread } from '../../services/chat/threadCache';

const Dot = styled.View<{ $isLive: boolean }>`
  width: 8px;
  height: 8px;
  border-radius: 4px;
  background-color: ${({ theme, $isLive }) => theme.colors[$isLive ? 'primary' : 'boost']};
`;

export function ConversationTitle({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { counterpart } = thread.conversation;
  const isLive = useIsLive(thread);
  const delayedKey = useIsOnline() ? 'chat.connecting' : 'chat.offline';
  return (
    <Row $gap="sm">
      <CounterpartAvatar counterpart={counterpart} size={40} />
      <FlexColumn>
        <Text variant="bodyStrong" role="heading" numberOfLines={1}>
          {counterpart.name ?? t('chat.deletedUser')}
        </Text>
        <Row $gap="xs" role="status">
          <Dot $isLive={isLive} />
          <Text variant="captionStrong" color={isLive ? 'accent' : 'warning'} numberOfLines={1}>
            {t(isLive ? 'chat.live' : delayedKey)}
          </Text>
        </Row>
      </FlexColumn>
    </Row>
  );
}
