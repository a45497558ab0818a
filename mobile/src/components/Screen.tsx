import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import type { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import { FormScrollView } from './kit/FormScrollView';
import { Column, FlexColumn, Ground } from './kit/Layout';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps {
  /** The pinned action bar, which stays above the keyboard. */
  footer?: ReactNode;
  /** False for a screen whose child scrolls by itself and sets its own padding, such as a list. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

const Content = styled(Column)`
  padding: ${({ theme }) => `${theme.space.sm}px ${theme.space.md}px ${theme.space.lg}px`};
`;

const ActionBar = styled(Column)`
  padding: 12px ${({ theme }) => theme.space.md}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.divider};
`;

export function Screen({
  footer,
  isScrollable = true,
  scrollRef,
  children,
  ...headerProps
}: PropsWithChildren<ScreenProps>): ReactElement {
  return (
    <Ground>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <FormScrollView ref={scrollRef} tabIndex={0}>
          <Content $gap="md">{children}</Content>
        </FormScrollView>
      ) : (
        <FlexColumn>{children}</FlexColumn>
      )}
      {footer && <ActionBar $gap="sm">{footer}</ActionBar>}
    </Ground>
  );
}
