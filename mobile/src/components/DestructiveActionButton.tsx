import { useState, type ComponentProps, type ReactElement } from 'react';

import { useIsOnline } from '../hooks/connectivity';
import { ConfirmSheet } from './ConfirmSheet';
import { Button } from './kit/Button';

type SheetProps = Omit<ComponentProps<typeof ConfirmSheet>, 'isDestructive' | 'onClose'>;

/** Asks for confirmation first. The parent unmounts it once the action has succeeded. */
export function DestructiveActionButton({
  label,
  ...sheetProps
}: SheetProps & { label: string }): ReactElement {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant="plain"
        size="compact"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet {...sheetProps} isDestructive onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
