import type { Page } from '@luumo/contract/common';
import type { Operator, Order, OrderFields, OrderStatus } from '@luumo/contract/orders';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { generateId } from '../services/ids';
import { createOrder, fetchOperators, fetchOrder, fetchOrders } from '../services/orders';
import { queryClient } from '../services/queryClient';
import { usePagedQuery, type PagedQuery } from './paging';

const ORDER_LIST_KEY = ['orders', 'list'];

/** An expired order can still succeed. */
const POLL_INTERVALS_MS: Record<OrderStatus, number | false> = {
  created: 3000,
  pending: 3000,
  expired: 15_000,
  succeeded: false,
  failed: false,
};

export function useOperators(): UseQueryResult<Operator[]> {
  return useQuery({ queryKey: ['paymentOperators'], queryFn: fetchOperators });
}

export function useOrders(): PagedQuery<Page<Order>> {
  return usePagedQuery({ queryKey: ORDER_LIST_KEY, fetchPage: fetchOrders });
}

export function useOrder(id: string): UseQueryResult<Order> {
  const query = useQuery({
    queryKey: ['orders', 'detail', id],
    queryFn: () => fetchOrder(id),
    refetchInterval: ({ state }) => state.data && POLL_INTERVALS_MS[state.data.status],
  });
  const status = query.data?.status;
  useEffect(() => {
    if (status) void queryClient.invalidateQueries({ queryKey: ORDER_LIST_KEY });
    if (status === 'succeeded') void queryClient.invalidateQueries({ queryKey: ['credits'] });
  }, [status]);
  return query;
}

/** Every attempt has the same id, so a component orders at most once, even after a lost response. */
export function useCreateOrder(): UseMutationResult<Order, Error, OrderFields> {
  const [id] = useState(generateId);
  return useMutation({
    mutationFn: (fields) => createOrder({ ...fields, id }),
    onSuccess(order) {
      queryClient.setQueryData(['orders', 'detail', order.id], order);
    },
    onError() {
      // After a lost response the order may exist, and Checkout then shows it as waiting.
      void queryClient.invalidateQueries({ queryKey: ORDER_LIST_KEY });
    },
  });
}
