import type { Order } from '@noonplate/contracts';

export function getCreditableCents(order: Order): number {
  return order.state === 'delivered'
    ? order.subtotalCents - order.refundedCents
    : 0;
}
