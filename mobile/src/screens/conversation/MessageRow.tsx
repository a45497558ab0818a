import type { Conversation, Message } from '@luumo/contract/chat';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/kit/Badge';
import { IconButton } from '../../components/kit/IconButton';
import { Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { useFormat } from '../../hooks/format';
import { Bubble } from './Bubble';
import { DealCard } from './DealCard';
import { MessagePhoto } from './MessagePhoto';
import { OfferActions } from './OfferActions';
import { OfferSummary } from './OfferSummary';

export interface MessageActions {
  onCounter: () => void;
  /** Set while the user is choosing a message to report. */
  onReport: ((messageId: string) => void) | undefined;
}

interface MessageRowProps extends MessageActions {
  message: Message;
  conversation: Conversation;
}

export function MessageRow({
  message,
  conversation,
  onCounter,
  onReport,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatXaf } = useFormat();
  const { counterpart, readOnlyReason } = conversation;
  const { body, photo, offerXaf, offerStatus } = message;
  const offer = offerXaf === null ? null : { ...message, offerXaf };

  if (offer?.answeredOfferId) {
    if (offerStatus === 'accepted') return <DealCard offer={offer} conversation={conversation} />;
    const label = t('chat.offerDeclined', { price: formatXaf(offer.offerXaf) });
    return (
      <Row $justify="center">
        <Badge tone="danger" icon={CircleX} label={label} />
      </Row>
    );
  }

  const isOwn = message.senderId !== counterpart.userId;
  const isRemoved = !body && !photo && !offer;
  const delivery = message.sequence <= counterpart.readSequence ? 'read' : 'sent';
  return (
    <Row $gap="sm" $justify={isOwn ? 'flex-end' : 'flex-start'}>
      <Bubble
        isOwn={isOwn}
        text={body}
        time={formatTime(message.createdAt)}
        delivery={isOwn ? delivery : undefined}
      >
        {photo && <MessagePhoto photo={photo} />}
        {offer && <OfferSummary offer={offer} status={offerStatus} />}
        {offer && offerStatus === 'open' && !isOwn && !readOnlyReason && (
          <OfferActions offer={message} onCounter={onCounter} />
        )}
        {isRemoved && (
          <Text variant="small" color="textSecondary">
            {t('chat.removedMessage')}
          </Text>
        )}
      </Bubble>
      {onReport && !isOwn && !isRemoved && (
        <IconButton
          icon={Flag}
          color="danger"
          label={t('chat.reportThisMessage')}
          onPress={() => onReport(message.id)}
        />
      )}
    </Row>
  );
}
