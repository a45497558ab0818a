import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from './ErrorCallout';
import { Button } from './kit/Button';
import { Sheet } from './kit/Sheet';
import { Text } from './kit/Text';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The mutation that `onConfirm` starts; the sheet shows its progress and failure. */
  mutation?: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  isDestructive,
  mutation,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<ConfirmSheetProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{body}</Text>
      {children}
      <ErrorCallout error={mutation?.error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={mutation?.isPending}
        onPress={onConfirm}
      />
      <Button label={t('common.cancel')} variant="plain" onPress={onClose} />
    </Sheet>
  );
}
