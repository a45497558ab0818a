import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useThread } from '../../hooks/thread';
import { ThreadView } from './ThreadView';

function ThreadLoader({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useThread(conversationId);
  if (query.data) return <ThreadView thread={query.data} />;
  return (
    <Screen title={t('chat.conversation')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

export function ConversationScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly title={t('chat.conversation')}>
      <ThreadLoader key={id} conversationId={id} />
    </SignedInOnly>
  );
}
