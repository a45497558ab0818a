import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { IconDisc } from './IconDisc';
import { Column } from './Layout';
import { Sprig } from './Sprig';
import { Text } from './Text';
import type { Tone } from './tones';

export interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  tone?: Tone;
}

/** Says why there is nothing to show. `children` are the buttons that lead on. */
export function EmptyState({
  icon,
  title,
  body,
  tone,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <Column $align="center" $gap="md" $padding="lg">
      <Column>
        <Sprig size={56} top={-14} right={-44} />
        <IconDisc icon={icon} size={80} tone={tone} />
      </Column>
      <Column $gap="xs">
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {body !== undefined && (
          <Text color="textSecondary" align="center">
            {body}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}
