import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/kit/Icon';
import { IconButton } from '../../components/kit/IconButton';
import { Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { Touchable } from '../../components/kit/Touchable';
import { LocalPhoto } from '../../components/photos/LocalPhoto';
import { useIsOnline } from '../../hooks/connectivity';
import { flushOutbox } from '../../services/chat/outboxDelivery';
import { removeOutboxEntry, type OutboxEntry } from '../../services/chat/outboxStore';
import { Bubble, PhotoFrame } from './Bubble';
import { OfferSummary } from './OfferSummary';

// Not dimmed when disabled, since the message must stay readable offline.
const RetryArea = styled(Touchable)`
  flex: 1;
  opacity: 1;
  gap: ${({ theme }) => theme.space.xs}px;
`;

interface OutboxRowProps {
  entry: OutboxEntry;
  unit: string | null;
}

export function OutboxRow({ entry, unit }: OutboxRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { content, isSending, failureCode } = entry;
  const bubble = (
    <Row $justify="flex-end">
      <Bubble
        isOwn
        text={content.kind === 'text' ? content.body : null}
        delivery={isSending ? 'sending' : undefined}
      >
        {content.kind === 'photo' && (
          <PhotoFrame>
            <LocalPhoto photoId={content.photoId} label={t('chat.photo')} />
          </PhotoFrame>
        )}
        {content.kind === 'offer' && (
          <OfferSummary offer={{ ...content, offerUnit: unit }} status={null} />
        )}
      </Bubble>
    </Row>
  );
  if (isSending) return bubble;

  return (
    <Row $align="flex-start">
      <RetryArea disabled={!isOnline} onPress={() => void flushOutbox(entry)}>
        {bubble}
        <Row $gap="xs" $justify="flex-end">
          <Icon icon={RotateCw} size={14} color="danger" />
          <Text variant="captionStrong" color="danger">
            {t('chat.notSent')}
          </Text>
        </Row>
        {failureCode && failureCode !== 'network_failed' && (
          <Text variant="caption" color="danger" align="right">
            {t(`errors.${failureCode}`)}
          </Text>
        )}
      </RetryArea>
      <IconButton
        icon={Trash}
        variant="plain"
        label={t('chat.discard')}
        onPress={() => setIsDiscarding(true)}
      />
      {isDiscarding && (
        <ConfirmSheet
          title={t('chat.discard')}
          body={t('chat.discardBody')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => removeOutboxEntry(entry.id)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Row>
  );
}
