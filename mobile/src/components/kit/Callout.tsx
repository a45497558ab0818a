import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { ALERT_PROPS } from './alertProps';
import { Icon } from './Icon';
import { FlexColumn, Row } from './Layout';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface CalloutProps {
  text: string;
  title?: string;
  icon?: LucideIcon;
  tone?: Tone;
}

const Box = styled(Row)<{ $tone: Tone }>`
  padding: 12px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme, $tone }) => theme.colors[TONES[$tone].background]};
`;

export function Callout({
  text,
  title,
  icon = Info,
  tone = 'success',
  children,
}: PropsWithChildren<CalloutProps>): ReactElement {
  const { foreground } = TONES[tone];
  return (
    <Box $tone={tone} $gap="sm" $align="flex-start" {...(tone === 'danger' && ALERT_PROPS)}>
      <Icon icon={icon} color={foreground} />
      <FlexColumn $gap="xs">
        {title !== undefined && (
          <Text variant="label" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="small" color={foreground}>
          {text}
        </Text>
        {children}
      </FlexColumn>
    </Box>
  );
}
