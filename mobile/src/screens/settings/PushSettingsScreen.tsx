import { NOTICE_TOPICS, type NoticeTopic } from '@luumo/contract/notices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../components/ErrorCallout';
import { SwitchRow } from '../../components/kit/SwitchRow';
import { Text } from '../../components/kit/Text';
import { PushPermissionCallout } from '../../components/notices/PushPermissionCallout';
import { TOPIC_ICONS } from '../../components/notices/topicIcons';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useSetMutedTopics } from '../../hooks/account';
import { useIsOnline } from '../../hooks/connectivity';
import { useUser } from '../../hooks/session';
import { MenuCard } from './MenuCard';

export function PushSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const savedTopics = useUser()?.mutedTopics ?? [];
  const muting = useSetMutedTopics();
  const mutedTopics = muting.isPending ? muting.variables : savedTopics;

  function setTopicEnabled(topic: NoticeTopic, isEnabled: boolean): void {
    muting.mutate(
      isEnabled ? mutedTopics.filter((other) => other !== topic) : [...mutedTopics, topic],
    );
  }

  return (
    <SignedInOnly title={t('notices.title')}>
      <Screen
        title={t('notices.title')}
        footer={muting.error && <ErrorCallout error={muting.error} />}
      >
        <PushPermissionCallout />
        <Text color="textSecondary">{t('notices.switchesIntro')}</Text>
        <MenuCard>
          {NOTICE_TOPICS.map((topic) => (
            <SwitchRow
              key={topic}
              icon={TOPIC_ICONS[topic]}
              label={t(`notices.${topic}`)}
              detail={t(`notices.${topic}Detail`)}
              disabled={!isOnline}
              value={!mutedTopics.includes(topic)}
              onChange={(isEnabled) => setTopicEnabled(topic, isEnabled)}
            />
          ))}
        </MenuCard>
      </Screen>
    </SignedInOnly>
  );
}
