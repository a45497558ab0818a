import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform } from 'react-native';
import { styled } from 'styled-components/native';

import { FlexColumn } from '../../components/kit/Layout';

const Scene = styled(FlexColumn)<{ $isHidden: boolean }>`
  ${({ $isHidden }) => $isHidden && 'visibility: hidden;'}
`;

/** A browser only stacks inactive tabs behind the active one, where they still take focus. */
export function TabScene({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return <Scene $isHidden={Platform.OS === 'web' && !isFocused}>{children}</Scene>;
}
