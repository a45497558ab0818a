import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { MenuRow, type MenuRowProps } from './MenuRow';

interface SwitchRowProps extends Omit<MenuRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

// Drawn here because the whole row is the control, and a nested Switch would be a second one.
const Track = styled.View<{ $isOn: boolean }>`
  width: 48px;
  padding: 3px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  border-radius: 14px;
  background-color: ${({ theme, $isOn }) => theme.colors[$isOn ? 'primary' : 'fieldEdge']};
`;

const Thumb = styled.View`
  width: 22px;
  height: 22px;
  border-radius: 11px;
  background-color: ${({ theme }) => theme.colors.card};
`;

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <MenuRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Track $isOn={value}>
          <Thumb />
        </Track>
      }
      {...props}
    />
  );
}
