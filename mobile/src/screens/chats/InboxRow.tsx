import type { Conversation } from '@luumo/contract/chat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { ConversationListing } from '../../components/chat/ConversationListing';
import { CounterpartAvatar } from '../../components/chat/CounterpartAvatar';
import { TouchableCard } from '../../components/kit/Card';
import { CountBadge } from '../../components/kit/CountBadge';
import { Column, FlexColumn, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import type { InboxItem } from '../../hooks/conversations';
import { useFormat } from '../../hooks/format';
import { useHasUnsentMessage } from '../../hooks/outbox';

const GroupHeader = styled.View`
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.xs}px 0px`};
`;

const RowCard = styled(TouchableCard)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 12px;
`;

function usePreviewText({ lastMessage, counterpart }: Conversation): string {
  const { t } = useTranslation();
  const { formatXaf } = useFormat();
  if (!lastMessage) return t('chat.noMessages');
  const { body, photo, offerXaf, offerStatus, senderId } = lastMessage;
  if (offerXaf !== null && offerStatus === 'accepted') return t('chat.dealAgreed');
  if (offerXaf !== null && offerStatus === 'declined') {
    return t('chat.offerDeclined', { price: formatXaf(offerXaf) });
  }
  const offerText = offerXaf && t('chat.offerPreview', { price: formatXaf(offerXaf) });
  const text = body ?? (photo ? t('chat.photo') : offerText);
  if (!text) return t('chat.removedMessage');
  return senderId === counterpart.userId ? text : t('chat.ownPreview', { text });
}

export function InboxRow({ conversation }: { conversation: InboxItem }): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const { id, counterpart, unreadCount, lastMessageAt, isFirstOfListing } = conversation;
  const name = counterpart.name ?? t('chat.deletedUser');
  const hasUnsentMessage = useHasUnsentMessage(conversation);
  const lastMessageText = usePreviewText(conversation);
  const preview = hasUnsentMessage ? t('chat.unsentPreview') : lastMessageText;
  const isUnread = unreadCount > 0;
  const previewColor = isUnread ? 'text' : 'textSecondary';
  const label = `${name}, ${preview}`;

  return (
    <Column $gap="sm">
      {isFirstOfListing && (
        <GroupHeader role="heading" accessible>
          <ConversationListing conversation={conversation} />
        </GroupHeader>
      )}
      <RowCard
        role="link"
        aria-label={isUnread ? t('common.unread', { label, count: unreadCount }) : label}
        onPress={() => router.push(`/chat/${id}`)}
      >
        <CounterpartAvatar counterpart={counterpart} size={48} />
        <FlexColumn $gap="xs">
          <Row $gap="sm">
            <FlexColumn>
              <Text variant="bodyStrong" numberOfLines={1}>
                {name}
              </Text>
            </FlexColumn>
            {lastMessageAt !== null && (
              <Text variant="caption" color="textSecondary">
                {formatAge(lastMessageAt)}
              </Text>
            )}
          </Row>
          <Row $gap="sm" $justify="space-between">
            <Text
              variant={isUnread ? 'label' : 'small'}
              color={hasUnsentMessage ? 'danger' : previewColor}
              numberOfLines={1}
            >
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </Row>
        </FlexColumn>
      </RowCard>
    </Column>
  );
}
