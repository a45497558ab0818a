import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadNoticeCount } from '../../hooks/notices';
import { IconButton } from '../kit/IconButton';

export function NoticeBell(): ReactElement {
  const { t } = useTranslation();
  const count = useUnreadNoticeCount();
  const label = t('notices.title');
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('common.unread', { label, count }) : label}
      count={count}
      onPress={() => router.push('/my/notices')}
    />
  );
}
