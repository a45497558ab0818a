import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useIsAccountDeleted } from '../../hooks/privacy';
import { useUser } from '../../hooks/session';
import { DeletionCard } from './DeletionCard';
import { DownloadCard } from './DownloadCard';

export function DataScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isDeleted = useIsAccountDeleted();
  const title = t('privacy.title');

  if (isDeleted) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={CircleCheck}
          title={t('privacy.deletedTitle')}
          body={t('privacy.deletedBody')}
        >
          <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </Screen>
    );
  }
  // A user who has not accepted the terms has an account too, and may delete it.
  if (!user) return <SignedInOnly title={title} />;
  return (
    <Screen title={title}>
      <DownloadCard />
      <DeletionCard />
    </Screen>
  );
}
