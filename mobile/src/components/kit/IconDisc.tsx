import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { Icon } from './Icon';
import { TONES, type Tone } from './tones';

interface IconDiscProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export const Disc = styled.View<{ $size: number; $tone: Tone }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;

export function IconDisc({ icon, size = 40, tone = 'success' }: IconDiscProps): ReactElement {
  return (
    <Disc $size={size} $tone={tone}>
      <Icon icon={icon} size={size / 2} color={TONES[tone].foreground} />
    </Disc>
  );
}
