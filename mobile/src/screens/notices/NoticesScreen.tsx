import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../components/ErrorCallout';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { PushPermissionCallout } from '../../components/notices/PushPermissionCallout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useIsOnline } from '../../hooks/connectivity';
import {
  useMarkNoticesRead,
  useNotices,
  useOpenNotice,
  useUnreadNoticeCount,
} from '../../hooks/notices';
import { NoticeCard } from './NoticeCard';

function UnreadSummary(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useUnreadNoticeCount();
  const marking = useMarkNoticesRead();
  if (count === 0) return null;
  return (
    <>
      <Row $justify="space-between" $wrap>
        <Text variant="label" color="textSecondary">
          {t('notices.unreadCount', { count })}
        </Text>
        <Button
          label={t('notices.markAllRead')}
          icon={CheckCheck}
          variant="plain"
          size="compact"
          disabled={!isOnline}
          isLoading={marking.isPending}
          onPress={() => marking.mutate({})}
        />
      </Row>
      <ErrorCallout error={marking.error} />
    </>
  );
}

function NoticeList(): ReactElement {
  const { t } = useTranslation();
  const query = useNotices();
  const openNotice = useOpenNotice();
  return (
    <PagedList
      query={query}
      header={
        <>
          <PushPermissionCallout />
          <UnreadSummary />
        </>
      }
      renderItem={(notice) => <NoticeCard notice={notice} onPress={() => openNotice(notice)} />}
      emptyState={
        <EmptyState icon={Bell} title={t('notices.emptyTitle')} body={t('notices.emptyBody')} />
      }
    />
  );
}

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('notices.title');
  return (
    <SignedInOnly
      title={title}
      prompt={{ icon: Bell, title: t('auth.required'), body: t('notices.emptyBody') }}
    >
      <Screen title={title} isScrollable={false}>
        <NoticeList />
      </Screen>
    </SignedInOnly>
  );
}
