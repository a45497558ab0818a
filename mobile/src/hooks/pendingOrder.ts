import { isAwaitingResult, type Order } from '@luumo/contract/orders';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { fetchOrders } from '../services/orders';
import { useIsOnline } from './connectivity';
import { useUser } from './session';

/** When the app starts signed in, opens the latest order if it still awaits its result. */
export function usePendingOrderResume(): void {
  const isOnline = useIsOnline();
  const pathname = usePathname();
  const isCheckDue = useRef(useUser() !== undefined);

  const resumeOrder = useEffectEvent((order: Order | undefined) => {
    if (!isCheckDue.current) return;
    isCheckDue.current = false;
    if (order && isAwaitingResult(order) && !pathname.startsWith('/my/order/')) {
      router.push(`/my/order/${order.id}`);
    }
  });

  useEffect(() => {
    if (!isOnline || !isCheckDue.current) return;
    // After a failure the next reconnection tries again, and the Orders tab lists the order anyway.
    fetchOrders().then(
      ({ items }) => resumeOrder(items[0]),
      () => undefined,
    );
  }, [isOnline]);
}
