import type { PropsWithChildren, ReactElement } from 'react';

import { Column } from './Layout';
import { Text } from './Text';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column $gap="sm">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
