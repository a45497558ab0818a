import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useInbox } from '../../hooks/conversations';
import { InboxRow } from './InboxRow';

function Inbox(): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useInbox()}
      renderItem={(conversation) => <InboxRow conversation={conversation} />}
      emptyState={
        <EmptyState icon={MessagesSquare} title={t('chat.emptyTitle')} body={t('chat.emptyBody')}>
          <Button label={t('chat.browse')} onPress={() => router.navigate('/')} />
        </EmptyState>
      }
    />
  );
}

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('common.tabChats');
  const prompt = { icon: MessagesSquare, title: t('chat.signInTitle'), body: t('chat.signInBody') };
  return (
    <SignedInOnly title={title} isTab prompt={prompt}>
      <Screen title={title} isTab isScrollable={false}>
        <Inbox />
      </Screen>
    </SignedInOnly>
  );
}
