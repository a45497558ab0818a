import type { PropsWithChildren, ReactElement } from 'react';

import { ErrorCallout } from './ErrorCallout';
import { Sheet } from './kit/Sheet';

interface FailureSheetProps {
  title: string;
  mutation: { error: unknown; reset: () => void };
}

/** Shows the failure of a control that has no room beside it, such as a header button. */
export function FailureSheet({
  title,
  mutation,
  children,
}: PropsWithChildren<FailureSheetProps>): ReactElement | null {
  if (!mutation.error) return null;
  return (
    <Sheet title={title} onClose={mutation.reset}>
      <ErrorCallout error={mutation.error} />
      {children}
    </Sheet>
  );
}
