import { foldText } from '@luumo/contract/text';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './Layout';
import { MenuRow } from './MenuRow';
import { Text } from './Text';
import { TextField } from './TextField';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
}

export interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isSearchable?: boolean;
  /** Lets the user pick the text typed in the search box, converted by this function. */
  parseTypedValue?: (text: string) => Value;
}

const MAX_VISIBLE_OPTIONS = 70;

export function OptionList<Value extends string>({
  options,
  value,
  onChange,
  isSearchable,
  parseTypedValue,
}: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchKey = foldText(searchText);
  const matches = options
    .filter(({ label }) => foldText(label).includes(searchKey))
    .slice(0, MAX_VISIBLE_OPTIONS);
  if (parseTypedValue && searchKey && !matches.some(({ label }) => foldText(label) === searchKey)) {
    const text = searchText.trim();
    matches.push({ value: parseTypedValue(text), label: t('common.useTypedText', { text }) });
  }

  return (
    <Column $gap="md">
      {isSearchable && (
        <TextField
          label={t('common.filterOptions')}
          placeholder={t('common.filterOptions')}
          isLabelHidden
          icon={Search}
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.length === 0 ? (
        <Text color="textSecondary">{t('common.noOptions')}</Text>
      ) : (
        <Card role="radiogroup" $padding="none" $gap="none">
          {matches.map((option) => (
            <MenuRow
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              label={option.label}
              detail={option.detail}
              trailing={
                option.value === value ? (
                  <Icon icon={CircleCheck} size={22} />
                ) : (
                  <Icon icon={Circle} size={22} color="fieldEdge" />
                )
              }
              onPress={() => onChange(option.value)}
            />
          ))}
        </Card>
      )}
    </Column>
  );
}
