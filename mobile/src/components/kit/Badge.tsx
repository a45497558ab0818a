import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
}

const Tag = styled(Row)<{ $tone: Tone }>`
  flex-shrink: 1;
  max-width: 100%;
  padding: 3px 8px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;

/** Put it in a `Row`; a column would stretch it. */
export function Badge({ label, icon, tone = 'success' }: BadgeProps): ReactElement {
  const { foreground } = TONES[tone];
  return (
    <Tag $tone={tone} $gap="xs">
      {icon && <Icon icon={icon} size={13} color={foreground} />}
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </Tag>
  );
}
