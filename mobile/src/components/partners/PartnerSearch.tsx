import { MAX_SEARCH_LENGTH } from '@luumo/contract/limits';
import type { Partner } from '@luumo/contract/partners';
import Handshake from 'lucide-react-native/icons/handshake';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { usePartnerSearch } from '../../hooks/partners';
import { InlinePagedList } from '../InlinePagedList';
import { EmptyState } from '../kit/EmptyState';
import { TextField } from '../kit/TextField';
import { PartnerCard } from './PartnerCard';

interface PartnerSearchProps {
  /** Omits the partners already asked about this listing. */
  listingId?: string;
  onSelect: (partner: Partner) => void;
}

const DEBOUNCE_MS = 300;

export function PartnerSearch({ listingId, onSelect }: PartnerSearchProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [q] = useDebounce(searchText.trim(), DEBOUNCE_MS);
  const query = usePartnerSearch({ q, listingId });
  return (
    <>
      <TextField
        label={t('partners.search')}
        placeholder={t('partners.search')}
        isLabelHidden
        icon={Search}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <InlinePagedList
        query={query}
        renderItem={(partner) => (
          <PartnerCard partner={partner} onPress={() => onSelect(partner)} />
        )}
        emptyState={
          <EmptyState
            icon={Handshake}
            title={t(q ? 'partners.noMatchTitle' : 'partners.noPartnersTitle')}
            body={t(q ? 'partners.noMatchBody' : 'partners.noPartnersBody')}
          />
        }
      />
    </>
  );
}
