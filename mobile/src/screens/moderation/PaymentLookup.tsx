import { MAX_SEARCH_LENGTH } from '@luumo/contract/limits';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView } from 'react-native';

import { InlinePagedList } from '../../components/InlinePagedList';
import { EmptyState } from '../../components/kit/EmptyState';
import { IconButton } from '../../components/kit/IconButton';
import { Column } from '../../components/kit/Layout';
import { TextField } from '../../components/kit/TextField';
import { useOrderLookup } from '../../hooks/moderation';
import { StaffOrderEntry } from './StaffOrderEntry';

function OrderResults({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation();
  const ordersQuery = useOrderLookup(searchText);
  return (
    <InlinePagedList
      query={ordersQuery}
      renderItem={(order) => <StaffOrderEntry order={order} />}
      emptyState={
        <EmptyState
          icon={SearchX}
          title={t('moderation.noOrdersTitle')}
          body={t('moderation.noOrdersBody')}
        />
      }
    />
  );
}

export function PaymentLookup(): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [searchText, setSearchText] = useState('');

  function submitSearch(): void {
    Keyboard.dismiss();
    setSearchText(typedText.trim());
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Column $gap="md" $padding="md">
        <TextField
          label={t('moderation.lookupLabel')}
          value={typedText}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setTypedText}
          onSubmitEditing={submitSearch}
          suffix={
            <IconButton
              icon={Search}
              variant="plain"
              color="accent"
              label={t('moderation.lookupSubmit')}
              onPress={submitSearch}
            />
          }
        />
        {searchText ? (
          <OrderResults searchText={searchText} />
        ) : (
          <EmptyState
            icon={Wallet}
            title={t('moderation.lookupTitle')}
            body={t('moderation.lookupBody')}
          />
        )}
      </Column>
    </ScrollView>
  );
}
