import { cleanSingleLineText } from '@luumo/contract/text';
import { useFocusEffect } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { styled } from 'styled-components/native';

import { SaveSearchButton } from '../../components/alerts/SaveSearchButton';
import { IconButton } from '../../components/kit/IconButton';
import { Column, FlexColumn, Row } from '../../components/kit/Layout';
import { Screen } from '../../components/Screen';
import { useFilterLabels } from '../../hooks/filterLabels';
import { useRefetchOnFocus } from '../../hooks/refetchOnFocus';
import { useRecentSearches } from '../../hooks/search';
import { setSearchState, useSearchState, type SearchState } from '../../hooks/searchRoute';
import { addRecentSearch } from '../../services/recentSearches';
import { CategoryChips } from './CategoryChips';
import { FilterSheet } from './FilterSheet';
import { KeywordField } from './KeywordField';
import { RecentSearchList, SuggestionList } from './KeywordLists';
import { SearchResults } from './SearchResults';
import { SortPicker } from './SortPicker';

const RESOURCES = ['listings', 'categories'];

const Toolbar = styled(Column)`
  padding: 0 ${({ theme }) => theme.space.md}px;
`;

// The negative margin aligns the labels of the plain buttons with the screen padding.
const ButtonRow = styled(Row)`
  margin: 0 -12px;
`;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSearchState();
  const filterCount = useFilterLabels(query).length;
  const recentTexts = useRecentSearches();
  // The text being typed; null while the box shows the submitted `q`.
  const [draftText, setDraftText] = useState<string | null>(null);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const isEditing = draftText !== null;
  const text = draftText ?? query.q ?? '';
  const keywords = cleanSingleLineText(text);
  useRefetchOnFocus(RESOURCES);
  useFocusEffect(useCallback(() => () => setDraftText(null), []));

  function stopEditing(): void {
    Keyboard.dismiss();
    setDraftText(null);
  }

  /** Also submits the text being typed, so that changing a filter does not lose it. */
  function updateSearch(changes: SearchState = {}): void {
    const nextState = { ...query, q: keywords, ...changes };
    if (isEditing && nextState.q) addRecentSearch(nextState.q);
    setSearchState(nextState);
    stopEditing();
  }

  function openFilterSheet(): void {
    updateSearch();
    setIsFilterSheetOpen(true);
  }

  function renderContent(): ReactElement {
    if (isEditing && keywords) {
      return <SuggestionList text={keywords} onSelect={(q) => updateSearch({ q })} />;
    }
    if (isEditing && recentTexts.length > 0) {
      return <RecentSearchList texts={recentTexts} onSelect={(q) => updateSearch({ q })} />;
    }
    return (
      <FlexColumn>
        <Toolbar $gap="xs">
          <CategoryChips
            value={query.category}
            onChange={(category) => updateSearch({ category })}
          />
          <ButtonRow $justify="space-between" $wrap>
            <SortPicker query={query} onChange={updateSearch} />
            <SaveSearchButton filters={query} />
          </ButtonRow>
        </Toolbar>
        <SearchResults key={JSON.stringify(query)} query={query} />
      </FlexColumn>
    );
  }

  return (
    <Screen
      isTab={!isEditing}
      isScrollable={false}
      onBack={stopEditing}
      title={
        <KeywordField
          text={text}
          onEdit={setDraftText}
          onClear={() => setSearchState({ ...query, q: null })}
          onSubmit={() => updateSearch()}
        />
      }
      actions={
        <IconButton
          icon={SlidersHorizontal}
          color="accent"
          label={t('search.filters')}
          count={filterCount}
          onPress={openFilterSheet}
        />
      }
    >
      {renderContent()}
      {isFilterSheetOpen && (
        <FilterSheet
          filters={query}
          onApply={updateSearch}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
