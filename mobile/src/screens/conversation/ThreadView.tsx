import type { Conversation } from '@luumo/contract/chat';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { ConversationListing } from '../../components/chat/ConversationListing';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { Card, TouchableCard } from '../../components/kit/Card';
import { ReportSheet } from '../../components/moderation/ReportSheet';
import { Screen } from '../../components/Screen';
import { useIsKeyboardVisible } from '../../hooks/keyboard';
import { goBack } from '../../hooks/navigation';
import { useReadMarker } from '../../hooks/thread';
import type { Thread } from '../../services/chat/threadCache';
import { ConversationFooter } from './ConversationFooter';
import { ConversationMenu } from './ConversationMenu';
import { ConversationTitle } from './ConversationTitle';
import { MessageList } from './MessageList';
import { OfferSheet } from './OfferSheet';

const ListingBarFrame = styled.View`
  padding: ${({ theme }) => `0px ${theme.space.md}px ${theme.space.sm}px`};
`;

/** Gives its space to the messages while the keyboard is open. */
function ListingBar({ conversation }: { conversation: Conversation }): ReactElement | null {
  if (useIsKeyboardVisible()) return null;
  const { listing } = conversation;
  const summary = <ConversationListing conversation={conversation} />;
  return (
    <ListingBarFrame>
      {listing ? (
        <TouchableCard role="link" $padding="sm" onPress={() => router.push(`/ad/${listing.id}`)}>
          {summary}
        </TouchableCard>
      ) : (
        <Card $padding="sm">{summary}</Card>
      )}
    </ListingBarFrame>
  );
}

export function ThreadView({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const { conversation } = thread;
  const [isOfferOpen, setIsOfferOpen] = useState(false);
  const [isSelectingMessage, setIsSelectingMessage] = useState(false);
  const [reportedMessageId, setReportedMessageId] = useState<string>();
  const openOffer = (): void => setIsOfferOpen(true);
  useReadMarker(thread);

  function reportMessage(messageId: string): void {
    setIsSelectingMessage(false);
    setReportedMessageId(messageId);
  }

  return (
    <Screen
      title={<ConversationTitle thread={thread} />}
      actions={
        <ConversationMenu
          conversation={conversation}
          onReportMessage={() => setIsSelectingMessage(true)}
        />
      }
      onBack={() => goBack('/chats')}
      isScrollable={false}
      footer={
        isSelectingMessage ? (
          <>
            <Callout icon={Flag} tone="warning" text={t('chat.selectMessage')} />
            <Button
              label={t('common.cancel')}
              variant="secondary"
              onPress={() => setIsSelectingMessage(false)}
            />
          </>
        ) : (
          <ConversationFooter thread={thread} onOffer={openOffer} />
        )
      }
    >
      <ListingBar conversation={conversation} />
      <MessageList
        thread={thread}
        onCounter={openOffer}
        onReport={isSelectingMessage ? reportMessage : undefined}
      />
      {isOfferOpen && <OfferSheet thread={thread} onClose={() => setIsOfferOpen(false)} />}
      {reportedMessageId !== undefined && (
        <ReportSheet
          targetType="message"
          targetId={reportedMessageId}
          onClose={() => setReportedMessageId(undefined)}
        />
      )}
    </Screen>
  );
}
