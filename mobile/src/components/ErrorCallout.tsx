import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureCode } from '../services/apiErrors';
import { Callout } from './kit/Callout';

/** Shows a failed action in place, in the user's language. Renders nothing without an error. */
export function ErrorCallout({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return <Callout tone="danger" icon={CircleAlert} text={t(`errors.${getFailureCode(error)}`)} />;
}
