import type { PropsWithChildren, ReactElement } from 'react';

import { FlexColumn, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';

interface CardHeaderProps {
  leading?: ReactElement;
  title: string;
  detail: string;
}

/** `children` are shown at the end of the row. */
export function CardHeader({
  leading,
  title,
  detail,
  children,
}: PropsWithChildren<CardHeaderProps>): ReactElement {
  return (
    <Row $gap="sm">
      {leading}
      <FlexColumn>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        <Text variant="small" color="textSecondary">
          {detail}
        </Text>
      </FlexColumn>
      {children}
    </Row>
  );
}
