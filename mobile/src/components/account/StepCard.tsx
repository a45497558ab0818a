import type { PropsWithChildren, ReactElement } from 'react';

import { Card } from '../kit/Card';
import { Column } from '../kit/Layout';
import { Text } from '../kit/Text';

export function StepCard({
  title,
  intro,
  children,
}: PropsWithChildren<{ title: string; intro: string }>): ReactElement {
  return (
    <>
      <Column $gap="xs">
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {intro}
        </Text>
      </Column>
      <Card $gap="md">{children}</Card>
    </>
  );
}
