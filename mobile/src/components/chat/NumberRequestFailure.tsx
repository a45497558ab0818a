import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NumberRequest } from '../../hooks/sellerContact';
import { ErrorCallout } from '../ErrorCallout';
import { Callout } from '../kit/Callout';

export function NumberRequestFailure({ request }: { request: NumberRequest }): ReactElement {
  const { t } = useTranslation();
  if (request.data === null) return <Callout tone="warning" text={t('chat.numberWithdrawn')} />;
  return <ErrorCallout error={request.error} />;
}
