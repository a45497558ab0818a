import type { Message } from '@luumo/contract/chat';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { styled } from 'styled-components/native';

import { ErrorCallout } from '../../components/ErrorCallout';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { RateSellerPrompt } from '../../components/sellers/RateSellerPrompt';
import { useIsOnline } from '../../hooks/connectivity';
import { useOutboxEntries } from '../../hooks/outbox';
import { useEarlierMessages } from '../../hooks/thread';
import type { OutboxEntry } from '../../services/chat/outboxStore';
import type { Thread } from '../../services/chat/threadCache';
import { DaySeparator } from './DaySeparator';
import { MessageRow, type MessageActions } from './MessageRow';
import { OutboxRow } from './OutboxRow';

// The list is inverted, so `flex-end` puts a short conversation at the top of the screen.
const CONTENT_STYLE = { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 8 } as const;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const Cell = styled.View`
  gap: ${({ theme }) => theme.space.sm}px;
  padding: ${({ theme }) => `${theme.space.xs}px ${theme.space.md}px`};
`;

export function MessageList({
  thread,
  ...actions
}: MessageActions & { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { conversation, messages } = thread;
  const isOnline = useIsOnline();
  const listRef = useRef<FlatList<Message | OutboxEntry>>(null);
  const entries = useOutboxEntries(thread);
  const history = useEarlierMessages(conversation.id);
  const hasEarlierMessages = (messages[0]?.sequence ?? 1) > 1;
  const isBuyer = conversation.counterpart.isSeller;
  const hasDeal =
    conversation.hasAcceptedOffer || messages.some(({ offerStatus }) => offerStatus === 'accepted');

  const latestEntryId = entries.at(-1)?.id;
  useEffect(() => {
    if (latestEntryId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestEntryId]);

  function loadHistory(): void {
    if (hasEarlierMessages && isOnline && !history.isPending) history.mutate();
  }

  function renderMessage(message: Message, listIndex: number): ReactElement {
    const previousMessage = messages[messages.length + entries.length - listIndex - 2];
    return (
      <>
        <DaySeparator timestamp={message.createdAt} previous={previousMessage?.createdAt} />
        <MessageRow message={message} conversation={conversation} {...actions} />
      </>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      role="log"
      aria-label={t('chat.conversation')}
      tabIndex={0}
      data={[...messages, ...entries].reverse()}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <Cell>
          {'sequence' in item ? (
            renderMessage(item, index)
          ) : (
            <OutboxRow entry={item} unit={conversation.listing?.unit ?? null} />
          )}
        </Cell>
      )}
      ListHeaderComponent={
        isBuyer && hasDeal ? (
          <Cell>
            <RateSellerPrompt conversationId={conversation.id} />
          </Cell>
        ) : null
      }
      ListFooterComponent={
        <Cell>
          <ErrorCallout error={history.error} />
          {hasEarlierMessages ? (
            <Button
              label={t('chat.showEarlier')}
              variant="plain"
              disabled={!isOnline}
              isLoading={history.isPending}
              onPress={loadHistory}
            />
          ) : (
            <Callout
              icon={ShieldAlert}
              tone="warning"
              text={t(isBuyer ? 'chat.buyerWarning' : 'chat.sellerWarning')}
            />
          )}
        </Cell>
      }
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      onEndReached={history.isError ? undefined : loadHistory}
      onEndReachedThreshold={0.5}
    />
  );
}
