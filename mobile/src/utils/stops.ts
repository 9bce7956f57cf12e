import type { CourierOrder, DeliveryAddress } from '@noonplate/contracts';
import type { FailReason } from '@noonplate/contracts/constants';
import type { RunOrder } from '@/types/courierQueue';
import {
  isAwaitingStart,
  isInProgress,
  isOutForDelivery,
} from './deliveryStates';

/** An order that failed for one of these reasons had left the kitchen. */
const DESTINATION_FAIL_REASONS: (FailReason | null)[] = [
  'customer_unavailable',
  'address_not_found',
  'access_denied',
];

export interface Stop {
  stopNumber: number;
  tripNumber: number;
  /** The first order's address, with the window that suits every order. Unit and instructions differ between them. */
  address: Omit<DeliveryAddress, 'unit' | 'instructions'>;
  orders: [RunOrder, ...RunOrder[]];
}

export type StopStatus =
  'ready' | 'started' | 'delivered' | 'partial' | 'failed';

/** Narrows the window of `address` to its overlap with `window`, or to the earlier one if they are disjoint. */
function narrowWindow(
  address: Stop['address'],
  window: Pick<DeliveryAddress, 'windowStart' | 'windowEnd'>,
): Stop['address'] {
  const [{ windowStart, windowEnd }, { windowStart: otherStart }] =
    address.windowEnd <= window.windowEnd
      ? [address, window]
      : [window, address];
  return {
    ...address,
    windowEnd,
    windowStart:
      otherStart > windowStart && otherStart < windowEnd
        ? otherStart
        : windowStart,
  };
}

/** Returns the stops in route order. */
export function groupStops(orders: RunOrder[]): Stop[] {
  const stops = new Map<number, Stop>();
  for (const order of orders) {
    const { stopNumber, tripNumber, address } = order;
    const stop = stops.get(stopNumber);
    if (stop) {
      stop.orders.push(order);
      stop.address = narrowWindow(stop.address, address);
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

function isStopStarted(stop: Stop): boolean {
  return stop.orders.some(isOutForDelivery);
}

/** Returns the first started stop, or else the first unstarted one. */
export function findNextStop(stops: Stop[]): Stop | undefined {
  return (
    stops.find(isStopStarted) ??
    stops.find(stop => stop.orders.some(isAwaitingStart))
  );
}

/** Returns the first started stop after `stop`, or else one before it that was skipped. `stop` is undefined once it has left the run. */
export function findFollowingStop(
  stop: Stop | undefined,
  stops: Stop[],
): Stop | undefined {
  if (!stop) {
    return stops.find(isStopStarted);
  }
  const index = stops.indexOf(stop);
  return [...stops.slice(index + 1), ...stops.slice(0, index)].find(
    isStopStarted,
  );
}

/** Returns the first open order from `orderId` on, or else one before it that was skipped. */
export function findOpenOrder(
  orders: RunOrder[],
  orderId: string,
): RunOrder | undefined {
  const startIndex = orders.findIndex(({ id }) => id === orderId);
  return (
    orders.find((order, index) => index >= startIndex && isInProgress(order)) ??
    orders.find(isInProgress)
  );
}

function hasLeftKitchen(order: CourierOrder): boolean {
  return (
    isOutForDelivery(order) ||
    order.state === 'delivered' ||
    DESTINATION_FAIL_REASONS.includes(order.failReason)
  );
}

/** True for the first open stop of a trip whose meals are still at the kitchen. */
export function requiresPickup(stop: Stop, stops: Stop[]): boolean {
  const tripStops = stops.filter(
    ({ tripNumber }) => tripNumber === stop.tripNumber,
  );
  return (
    stop === tripStops.find(({ orders }) => orders.some(isAwaitingStart)) &&
    !tripStops.some(({ orders }) => orders.some(hasLeftKitchen))
  );
}

export function hasAllergenConflict({ failReason }: CourierOrder): boolean {
  return failReason === 'allergen_conflict';
}

export function countDelivered(orders: CourierOrder[]): number {
  return orders.filter(({ state }) => state === 'delivered').length;
}

export function countMeals(orders: CourierOrder[]): number {
  return orders.reduce((sum, { quantity }) => sum + quantity, 0);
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
