import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import {
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Column, FlexColumn, Row } from './Layout';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the full height while the content changes, as in a filtered list. */
  isTall?: boolean;
}

const Scrim = styled(FlexColumn)<{ $topInset: number }>`
  padding-top: ${({ theme, $topInset }) => $topInset + theme.space.lg}px;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Panel = styled.View<{ $bottomInset: number; $isTall: boolean }>`
  flex-grow: ${({ $isTall }) => ($isTall ? 1 : 0)};
  flex-shrink: 1;
  width: 100%;
  max-width: ${({ theme }) => theme.size.maxContentWidth}px;
  padding-bottom: ${({ $bottomInset }) => $bottomInset}px;
  border-top-left-radius: ${({ theme }) => theme.radius.pill}px;
  border-top-right-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.ground};
`;

const TitleRow = styled(Row)`
  padding: 12px ${({ theme }) => theme.space.sm}px 0 ${({ theme }) => theme.space.md}px;
`;

const Body = styled(Column)`
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.md}px ${theme.space.md}px`};
`;

/** A bottom sheet. It is open while mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  isTall = false,
  children,
}: PropsWithChildren<SheetProps>): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const [wasScreenFocused, setWasScreenFocused] = useState(isScreenFocused);
  if (isScreenFocused && !wasScreenFocused) setWasScreenFocused(true);

  // `KeyboardAvoidingView` ignores a keyboard that is already open when it mounts.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  // A modal covers every screen, so it hides while another is open above its own.
  if (wasScreenFocused && !isScreenFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard may cover the padding that clears the system bar.
        keyboardVerticalOffset={-insets.bottom}
        style={StyleSheet.absoluteFill}
      >
        <Scrim $topInset={insets.top} $align="center" $justify="flex-end">
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          <Panel $bottomInset={insets.bottom} $isTall={isTall}>
            <TitleRow $justify="space-between">
              <Text variant="heading" role="heading">
                {title}
              </Text>
              <IconButton icon={X} variant="plain" label={t('common.close')} onPress={onClose} />
            </TitleRow>
            <FormScrollView>
              <Body $gap="md">{children}</Body>
            </FormScrollView>
            {footer && <Body $gap="sm">{footer}</Body>}
          </Panel>
        </Scrim>
      </KeyboardAvoidingView>
    </Modal>
  );
}
