import { foldText } from '@luumo/contract/text';
import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { Column, Row } from '../../components/kit/Layout';
import { MenuRow } from '../../components/kit/MenuRow';
import { Text } from '../../components/kit/Text';
import { useLanguage } from '../../hooks/language';
import { useSuggestions } from '../../hooks/search';
import { clearRecentSearches } from '../../services/recentSearches';

interface KeywordListProps {
  onSelect: (text: string) => void;
}

export function SuggestionList({
  text,
  onSelect,
}: KeywordListProps & { text: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const suggestions = useSuggestions(text);
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Column $padding="md">
        <Card $padding="none" $gap="none">
          <MenuRow
            icon={Search}
            label={t('search.searchFor', { text })}
            onPress={() => onSelect(text)}
          />
          {suggestions.map(({ text: suggestedText, product }) => {
            const productName = language === 'fr' ? product.nameFr : product.nameEn;
            const isProductNamed = foldText(suggestedText).includes(foldText(productName));
            return (
              <MenuRow
                key={`${product.id} ${suggestedText}`}
                icon={Tag}
                label={suggestedText}
                detail={isProductNamed ? undefined : productName}
                onPress={() => onSelect(suggestedText)}
              />
            );
          })}
        </Card>
      </Column>
    </ScrollView>
  );
}

export function RecentSearchList({
  texts,
  onSelect,
}: KeywordListProps & { texts: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Column $padding="md">
        <Row $justify="space-between">
          <Text variant="heading" role="heading">
            {t('search.recent')}
          </Text>
          <Button
            label={t('search.clearRecent')}
            variant="plain"
            size="compact"
            onPress={clearRecentSearches}
          />
        </Row>
        <Card $padding="none" $gap="none">
          {texts.map((text) => (
            <MenuRow key={text} icon={Clock} label={text} onPress={() => onSelect(text)} />
          ))}
        </Card>
      </Column>
    </ScrollView>
  );
}
