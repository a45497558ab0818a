import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useOpenNotice } from '../../hooks/notices';
import { usePushMessages } from '../../hooks/pushMessages';
import { Card } from '../kit/Card';
import { IconButton } from '../kit/IconButton';
import { IconDisc } from '../kit/IconDisc';
import { FlexColumn } from '../kit/Layout';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { TOPIC_ICONS } from './topicIcons';

const Frame = styled(Card)<{ $topInset: number }>`
  position: absolute;
  top: ${({ theme, $topInset }) => $topInset + theme.space.xs}px;
  right: ${({ theme }) => theme.space.sm}px;
  left: ${({ theme }) => theme.space.sm}px;
  flex-direction: row;
  align-items: center;
  border-width: 1px;
  border-color: ${({ theme }) => theme.colors.primary};
`;

const Summary = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => theme.space.sm}px;
`;

/** Shows a push that arrives while the app is open, over the top of the screen. */
export function NoticeToast({ topInset }: { topInset: number }): ReactElement | null {
  const { t } = useTranslation();
  const openNotice = useOpenNotice();
  const [push, dismissPush] = usePushMessages();
  if (!push) return null;

  return (
    <Frame $topInset={topInset} $gap="none" $padding="none" aria-live="polite">
      <Summary
        onPress={() => {
          dismissPush();
          openNotice(push.notice);
        }}
      >
        <IconDisc icon={TOPIC_ICONS[push.notice.topic]} tone="solid" />
        <FlexColumn>
          <Text variant="bodyStrong" numberOfLines={1}>
            {push.title}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {push.body}
          </Text>
        </FlexColumn>
      </Summary>
      <IconButton icon={X} variant="plain" label={t('notices.dismiss')} onPress={dismissPush} />
    </Frame>
  );
}
