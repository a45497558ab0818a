import type { PropsWithChildren, ReactElement } from 'react';
import { css } from 'styled-components/native';

import type { ColorRole } from '../../theme/theme';
import { ALERT_PROPS } from './alertProps';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

export const sunkenBoxStyle = css<{ $edge: ColorRole }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  min-height: ${({ theme }) => theme.size.touchTarget + 2}px;
  padding: 0 12px;
  border-width: 1px;
  border-color: ${({ theme, $edge }) => theme.colors[$edge]};
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.field};
  box-shadow: ${({ theme }) => theme.shadows.sunken};
`;

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const note = error ?? hint;
  return (
    <Column $gap="xs">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      {note !== undefined && (
        <Column accessible {...(error !== undefined && ALERT_PROPS)}>
          <Text variant="small" color={error ? 'danger' : 'textSecondary'}>
            {note}
          </Text>
        </Column>
      )}
    </Column>
  );
}
