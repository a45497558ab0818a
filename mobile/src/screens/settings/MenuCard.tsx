import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';

import { Card } from '../../components/kit/Card';
import { Divider } from '../../components/kit/Layout';

/** A card of menu rows, separated by dividers. */
export function MenuCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card $padding="none" $gap="none">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
