import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { DeletionCard } from './DeletionCard';
import { DownloadCard } from './DownloadCard';

export function DataScreen(): ReactElement {
  const { t } = useTranslation();
  const [isDeleted, setIsDeleted] = useState(false);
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
  return (
    <SignedInOnly title={title}>
      <Screen title={title}>
        <DownloadCard />
        <DeletionCard onDeleted={() => setIsDeleted(true)} />
      </Screen>
    </SignedInOnly>
  );
}
