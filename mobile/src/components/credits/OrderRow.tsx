import { OPERATOR_NAMES, type Order } from '@luumo/contract/orders';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { useFormat } from '../../hooks/format';
import { TouchableCard } from '../kit/Card';
import { Icon } from '../kit/Icon';
import { IconDisc } from '../kit/IconDisc';
import { FlexColumn, Row } from '../kit/Layout';
import { Text } from '../kit/Text';
import { OrderStatusBadge } from './OrderStatusBadge';
import { ORDER_STATUS_STYLES } from './orderStatusStyles';

export function OrderRow({ order, onPress }: { order: Order; onPress: () => void }): ReactElement {
  const { formatCreditPrice, formatDate } = useFormat();
  return (
    <TouchableCard onPress={onPress}>
      <Row $gap="sm">
        <IconDisc {...ORDER_STATUS_STYLES[order.status]} />
        <FlexColumn $gap="xs">
          <Text variant="label">{formatCreditPrice(order.credits)}</Text>
          <Text variant="caption" color="textSecondary">
            {OPERATOR_NAMES[order.operator]} · {formatDate(order.createdAt)}
          </Text>
          <Row>
            <OrderStatusBadge status={order.status} />
          </Row>
        </FlexColumn>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Row>
    </TouchableCard>
  );
}
