import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './kit/Button';
import { EmptyState } from './kit/EmptyState';

export function NotFoundState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t('common.notFoundTitle')} body={t('common.notFoundBody')}>
      <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
