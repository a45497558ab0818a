export function OrdersTab(): null {
  return null;
}
