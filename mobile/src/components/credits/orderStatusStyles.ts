import type { OrderStatus } from '@luumo/contract/orders';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '../kit/tones';

export const ORDER_STATUS_STYLES: Record<OrderStatus, { icon: LucideIcon; tone: Tone }> = {
  created: { icon: Hourglass, tone: 'warning' },
  pending: { icon: Smartphone, tone: 'warning' },
  succeeded: { icon: Check, tone: 'success' },
  failed: { icon: X, tone: 'danger' },
  expired: { icon: Clock, tone: 'neutral' },
};
