import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import { Row } from './Layout';

// The negative margins let the row scroll to the screen's edges without clipping its shadows.
const Bleed = styled.View`
  margin: -${({ theme }) => theme.space.sm}px -${({ theme }) => theme.space.md}px -12px;
`;

const Content = styled(Row)`
  padding: ${({ theme }) => theme.space.sm}px ${({ theme }) => theme.space.md}px 12px;
`;

/** A horizontally scrolling row, for a parent with the standard screen padding. */
export function ChipRow({
  ref,
  role,
  children,
}: PropsWithChildren<{ ref?: Ref<ScrollView>; role?: 'tablist' | 'radiogroup' }>): ReactElement {
  return (
    <Bleed>
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Content role={role} $gap="sm" $align="stretch">
          {children}
        </Content>
      </ScrollView>
    </Bleed>
  );
}
