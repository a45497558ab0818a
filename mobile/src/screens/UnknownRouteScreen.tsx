import type { ReactElement } from 'react';

import { NotFoundState } from '../components/NotFoundState';
import { Screen } from '../components/Screen';

export function UnknownRouteScreen(): ReactElement {
  return (
    <Screen title="Luumo">
      <NotFoundState />
    </Screen>
  );
}
