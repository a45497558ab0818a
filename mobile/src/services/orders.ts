import type { Page } from '@luumo/contract/common';
import type { Operator, Order, OrderCreate, PaymentOperator } from '@luumo/contract/orders';

import { httpClient } from './httpClient';

export async function fetchOperators(): Promise<Operator[]> {
  const { data } = await httpClient.get<Page<PaymentOperator>>('/payment-operators');
  return data.items.map(({ id }) => id);
}

export async function createOrder(order: OrderCreate): Promise<Order> {
  return (await httpClient.post<Order>('/orders', order)).data;
}

export async function fetchOrder(id: string): Promise<Order> {
  return (await httpClient.get<Order>(`/orders/${encodeURIComponent(id)}`)).data;
}

export async function fetchOrders(cursor?: string): Promise<Page<Order>> {
  return (await httpClient.get<Page<Order>>('/orders', { params: { cursor } })).data;
}
