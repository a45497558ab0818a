import type { Notice } from '@luumo/contract/notices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/kit/Badge';
import { TouchableCard } from '../../components/kit/Card';
import { IconDisc } from '../../components/kit/IconDisc';
import { FlexColumn, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { TOPIC_ICONS } from '../../components/notices/topicIcons';
import { useFormat } from '../../hooks/format';

interface NoticeCardProps {
  notice: Notice;
  onPress: () => void;
}

export function NoticeCard({ notice, onPress }: NoticeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormat();
  const isUnread = notice.readAt === null;
  return (
    <TouchableCard role="link" onPress={onPress}>
      <Row $gap="md" $align="flex-start">
        <IconDisc
          icon={TOPIC_ICONS[notice.topic]}
          size={44}
          tone={isUnread ? 'solid' : 'success'}
        />
        <FlexColumn $gap="xs">
          <Text variant={isUnread ? 'bodyStrong' : 'body'}>{notice.title}</Text>
          <Text variant="small" color="textSecondary">
            {notice.body}
          </Text>
          <Row $gap="sm" $justify="space-between">
            <Text variant="caption" color="textSecondary">
              {formatAge(notice.createdAt)}
            </Text>
            {isUnread && <Badge label={t('notices.unread')} />}
          </Row>
        </FlexColumn>
      </Row>
    </TouchableCard>
  );
}
