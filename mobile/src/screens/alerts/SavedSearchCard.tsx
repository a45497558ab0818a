import type { SavedSearch } from '@luumo/contract/savedSearches';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../components/ErrorCallout';
import { Card } from '../../components/kit/Card';
import { IconButton } from '../../components/kit/IconButton';
import { FlexColumn, Row } from '../../components/kit/Layout';
import { MenuRow } from '../../components/kit/MenuRow';
import { useIsOnline } from '../../hooks/connectivity';
import { useFilterLabels } from '../../hooks/filterLabels';
import { useFormat } from '../../hooks/format';
import { useCategories } from '../../hooks/referenceData';
import { useDeleteSavedSearch } from '../../hooks/savedSearches';
import { openSearch } from '../../hooks/searchRoute';

export function SavedSearchCard({ search }: { search: SavedSearch }): ReactElement {
  const { t } = useTranslation();
  const { formatCategory } = useFormat();
  const isOnline = useIsOnline();
  const deletion = useDeleteSavedSearch();
  const category = useCategories().data?.find(({ id }) => id === search.category);
  const filterLabels = useFilterLabels(search);
  const [name = t('alerts.allListings'), ...details] = [
    search.q,
    category && formatCategory(category),
    ...filterLabels,
  ].filter((label) => typeof label === 'string');
  if (!search.region) details.push(t('search.allCameroon'));

  return (
    <Card $padding="none" $gap="none">
      <Row>
        <FlexColumn>
          <MenuRow
            role="link"
            icon={Search}
            label={name}
            detail={details.join(' · ') || t('alerts.allListings')}
            trailing={null}
            onPress={() => openSearch(search)}
          />
        </FlexColumn>
        <IconButton
          icon={Trash}
          variant="plain"
          label={t('alerts.deleteAlert', { name })}
          disabled={!isOnline || deletion.isPending}
          onPress={() => deletion.mutate(search.id)}
        />
      </Row>
      <ErrorCallout error={deletion.error} />
    </Card>
  );
}
