import { messageBodySchema } from '@luumo/contract/chat';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Chip } from '../../components/kit/Chip';
import { ChipRow } from '../../components/kit/ChipRow';
import { IconButton } from '../../components/kit/IconButton';
import { FlexColumn, Row } from '../../components/kit/Layout';
import { TextField } from '../../components/kit/TextField';
import { useIsOnline } from '../../hooks/connectivity';
import { useMessageDraft, useOutboxEntries } from '../../hooks/outbox';
import { enqueueMessage } from '../../services/chat/outboxDelivery';
import { getOutboxScope } from '../../services/chat/outboxStore';
import type { Thread } from '../../services/chat/threadCache';
import { PhotoButton } from './PhotoButton';

export interface ComposerProps {
  thread: Thread;
  onOffer: () => void;
}

const QUICK_QUESTION_KEYS = ['chat.askAvailable', 'chat.askDelivery', 'chat.askQuantity'] as const;

// A phone's field grows up to this many lines, whereas a browser's always has exactly this many.
const FIELD_LINE_COUNT = Platform.OS === 'web' ? 1 : 4;

export function Composer({ thread, onOffer }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const scope = getOutboxScope(thread.conversation);
  const [draft, setDraft] = useMessageDraft(scope);
  const isNewThread = useOutboxEntries(thread).length + thread.messages.length === 0;
  const { data: body, error } = messageBodySchema.safeParse(draft);
  const isTooLong = error?.issues[0]?.message === 'text_too_long';

  function sendDraft(): void {
    if (body === undefined) return;
    enqueueMessage(scope, { kind: 'text', body });
    setDraft('');
  }

  return (
    <>
      {draft === '' && (
        <ChipRow>
          <Chip
            icon={HandCoins}
            label={t('chat.offerPrice')}
            disabled={!isOnline}
            onPress={onOffer}
          />
          {isNewThread &&
            QUICK_QUESTION_KEYS.map((key) => (
              <Chip key={key} label={t(key)} onPress={() => setDraft(t(key))} />
            ))}
        </ChipRow>
      )}
      <Row $gap="sm" $align="flex-end">
        <PhotoButton scope={scope} />
        <FlexColumn>
          <TextField
            label={t('chat.message')}
            isLabelHidden
            placeholder={t('chat.messagePlaceholder')}
            multiline
            numberOfLines={FIELD_LINE_COUNT}
            value={draft}
            onChangeText={setDraft}
            error={isTooLong ? t('errors.text_too_long') : undefined}
          />
        </FlexColumn>
        <IconButton
          icon={SendHorizontal}
          variant="primary"
          label={t('chat.send')}
          disabled={!isOnline || body === undefined}
          onPress={sendDraft}
        />
      </Row>
    </>
  );
}
