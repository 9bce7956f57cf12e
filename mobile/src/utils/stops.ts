import type { CourierOrder, DeliveryAddress } from '@noonplate/contracts';
import { isAwaitingStart, isOutForDelivery } from './deliveryStates';

export interface Stop {
  stopNumber: number;
  /** The first order's address. Unit and instructions differ between the orders. */
  address: Omit<DeliveryAddress, 'unit' | 'instructions'>;
  orders: [CourierOrder, ...CourierOrder[]];
}

export type StopStatus =
  'ready' | 'started' | 'delivered' | 'partial' | 'failed';

/** Returns the stops in route order. */
export function groupStops(orders: CourierOrder[]): Stop[] {
  const stops = new Map<number, Stop>();
  for (const order of orders) {
    const { stopNumber, address } = order;
    const stop = stops.get(stopNumber);
    if (stop) {
      stop.orders.push(order);
    } else {
      stops.set(stopNumber, { stopNumber, address, orders: [order] });
    }
  }
  return [...stops.values()].sort((a, b) => a.stopNumber - b.stopNumber);
}

export function countDelivered(orders: CourierOrder[]): number {
  return orders.filter(({ state }) => state === 'delivered').length;
}

export function getStopStatus(orders: CourierOrder[]): StopStatus {
  if (orders.some(isOutForDelivery)) {
    return 'started';
  }
  if (orders.some(isAwaitingStart)) {
    return 'ready';
  }
  const deliveredCount = countDelivered(orders);
  if (deliveredCount === 0) {
    return 'failed';
  }
  return deliveredCount === orders.length ? 'delivered' : 'partial';
}
