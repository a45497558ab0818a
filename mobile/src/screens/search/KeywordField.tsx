import { MAX_SEARCH_LENGTH } from '@luumo/contract/limits';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { styled } from 'styled-components/native';

import { IconButton } from '../../components/kit/IconButton';
import { TextField } from '../../components/kit/TextField';

interface KeywordFieldProps {
  text: string;
  /** Called on focus and on every change. */
  onEdit: (text: string) => void;
  /** Called when the text becomes empty. */
  onClear: () => void;
  onSubmit: () => void;
}

// Lets the 48 dp button use the padding of the box.
const ClearButtonFrame = styled.View`
  margin: 0 -12px 0 -8px;
`;

export function KeywordField({ text, onEdit, onClear, onSubmit }: KeywordFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const shouldFocus = useLocalSearchParams().focus === 'true';
  useFocusEffect(
    useCallback(() => {
      if (!shouldFocus) return;
      inputRef.current?.focus();
      router.setParams({ focus: undefined });
    }, [shouldFocus]),
  );

  function changeText(nextText: string): void {
    onEdit(nextText);
    if (nextText === '') onClear();
  }

  function clearText(): void {
    inputRef.current?.focus();
    changeText('');
  }

  return (
    <TextField
      ref={inputRef}
      label={t('search.keywords')}
      isLabelHidden
      placeholder={t('search.placeholder')}
      icon={Search}
      value={text}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onFocus={() => onEdit(text)}
      onChangeText={changeText}
      onSubmitEditing={onSubmit}
      suffix={
        text !== '' && (
          <ClearButtonFrame>
            <IconButton
              icon={X}
              variant="plain"
              label={t('search.clearText')}
              onPress={clearText}
            />
          </ClearButtonFrame>
        )
      }
    />
  );
}
