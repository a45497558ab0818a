import type { Page } from '@luumo/contract/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/connectivity';
import type { PagedQuery } from '../hooks/paging';
import { ErrorCallout } from './ErrorCallout';
import { Button } from './kit/Button';
import { Column } from './kit/Layout';

export function NextPageButton({
  query,
}: {
  query: PagedQuery<Page<unknown>>;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.hasNextPage || !isOnline) return null;
  return (
    <Column $gap="sm">
      {query.isFetchNextPageError && <ErrorCallout error={query.error} />}
      <Button
        label={t('common.showMore')}
        variant="plain"
        isLoading={query.isFetchingNextPage}
        onPress={() => void query.fetchNextPage()}
      />
    </Column>
  );
}
