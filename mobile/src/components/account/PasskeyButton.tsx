import { isAxiosError } from 'axios';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';

import { useIsOnline } from '../../hooks/connectivity';
import { ErrorCallout } from '../ErrorCallout';
import { Button } from '../kit/Button';
import { Callout } from '../kit/Callout';

interface PasskeyButtonProps {
  label: string;
  variant?: 'primary' | 'secondary';
  /** Shown when the device gives no passkey; browsers report a cancellation as any other failure. */
  deviceFailureText: string;
  mutation: { isPending: boolean; error: Error | null };
  onPress: () => void;
}

export function PasskeyButton({
  deviceFailureText,
  mutation: { isPending, error },
  ...buttonProps
}: PasskeyButtonProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      {error && !isAxiosError(error) ? (
        <Callout tone="warning" text={deviceFailureText} />
      ) : (
        <ErrorCallout error={error} />
      )}
      <Button icon={Fingerprint} disabled={!isOnline} isLoading={isPending} {...buttonProps} />
    </>
  );
}
