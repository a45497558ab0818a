import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundState } from '../../components/NotFoundState';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useUser } from '../../hooks/session';
import { ModerationTabs } from './ModerationTabs';

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const isModerator = useUser()?.role === 'moderator';
  return (
    <SignedInOnly title={t('moderation.title')}>
      <Screen title={t('moderation.title')} isScrollable={!isModerator}>
        {isModerator ? <ModerationTabs /> : <NotFoundState />}
      </Screen>
    </SignedInOnly>
  );
}
