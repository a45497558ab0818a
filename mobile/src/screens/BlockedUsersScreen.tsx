import type { BlockedUser } from '@luumo/contract/chat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnblockButton } from '../components/chat/UnblockButton';
import { Avatar } from '../components/kit/Avatar';
import { Card } from '../components/kit/Card';
import { EmptyState } from '../components/kit/EmptyState';
import { FlexColumn, Row } from '../components/kit/Layout';
import { Text } from '../components/kit/Text';
import { PagedList } from '../components/PagedList';
import { Screen } from '../components/Screen';
import { SignedInOnly } from '../components/SignedInOnly';
import { useBlockedUsers } from '../hooks/blocks';
import { useFormat } from '../hooks/format';

function BlockedUserRow({ user }: { user: BlockedUser }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Card>
      <Row $gap="sm">
        <Avatar name={user.name} size={40} />
        <FlexColumn>
          <Text variant="bodyStrong">{user.name}</Text>
          <Text variant="caption" color="textSecondary">
            {t('chat.blockedSince', { date: formatDate(user.blockedAt) })}
          </Text>
        </FlexColumn>
        <UnblockButton key={user.id} userId={user.id} />
      </Row>
    </Card>
  );
}

function BlockedUserList(): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useBlockedUsers()}
      renderItem={(user) => <BlockedUserRow user={user} />}
      emptyState={
        <EmptyState icon={ShieldCheck} title={t('chat.noBlocks')} body={t('chat.noBlocksBody')} />
      }
    />
  );
}

export function BlockedUsersScreen(): ReactElement {
  const title = useTranslation().t('chat.blockedUsers');
  return (
    <SignedInOnly title={title}>
      <Screen title={title} isScrollable={false}>
        <BlockedUserList />
      </Screen>
    </SignedInOnly>
  );
}
