import type { CourierOrder, DeliveryAddress } from '@noonplate/contracts';
import type { RunOrder } from '@/types/courierQueue';
import { isAwaitingStart, isOutForDelivery } from './deliveryStates';

export interface Stop {
  stopNumber: number;
  tripNumber: number;
  /** The first order's address. Unit and instructions differ between the orders. */
  address: Omit<DeliveryAddress, 'unit' | 'instructions'>;
  orders: [RunOrder, ...RunOrder[]];
}

export type StopStatus =
  'ready' | 'started' | 'delivered' | 'partial' | 'failed';

/** Returns the stops in route order. */
export function groupStops(orders: RunOrder[]): Stop[] {
  const stops = new Map<number, Stop>();
  for (const order of orders) {
    const { stopNumber, tripNumber, address } = order;
    const stop = stops.get(stopNumber);
    if (stop) {
      stop.orders.push(order);
    } else {
      stops.set(stopNumber, {
        stopNumber,
        tripNumber,
        address,
        orders: [order],
      });
    }
  }
  return [...stops.values()].sort((a, b) => a.stopNumber - b.stopNumber);
}

/** True for the first open stop of a trip whose meals are still at the kitchen. */
export function requiresPickup(stop: Stop, stops: Stop[]): boolean {
  const tripStops = stops.filter(
    ({ tripNumber }) => tripNumber === stop.tripNumber,
  );
  const tripOrders = tripStops.flatMap(({ orders }) => orders);
  return (
    stop === tripStops.find(({ orders }) => orders.some(isAwaitingStart)) &&
    !tripOrders.some(isOutForDelivery) &&
    countDelivered(tripOrders) === 0
  );
}

export function hasAllergenConflict({ failReason }: CourierOrder): boolean {
  return failReason === 'allergen_conflict';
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
