import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { FlexColumn } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface MenuRowProps extends TouchableProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: ${({ theme }) => theme.space.sm}px ${({ theme }) => theme.space.md}px;
`;

/** A row for a `Card` with no padding. */
export function MenuRow({
  label,
  detail,
  icon,
  isDestructive,
  trailing,
  ...props
}: MenuRowProps): ReactElement {
  return (
    <Container {...props}>
      {icon && <IconDisc icon={icon} tone={isDestructive ? 'danger' : 'success'} />}
      <FlexColumn>
        <Text variant={icon ? 'bodyStrong' : 'body'} color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="textSecondary">
            {detail}
          </Text>
        )}
      </FlexColumn>
      {trailing === undefined ? <Icon icon={ChevronRight} color="textSecondary" /> : trailing}
    </Container>
  );
}
