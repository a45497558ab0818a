import type { OrderStatus } from '@luumo/contract/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../kit/Badge';
import { ORDER_STATUS_STYLES } from './orderStatusStyles';

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={ORDER_STATUS_STYLES[status].tone} label={t(`credits.status_${status}`)} />;
}
