import { max, min } from 'date-fns';
import { sortBy, sumBy } from 'es-toolkit';
import { groupToMap } from '../../utils/collections';
import type { Coordinates } from '../../utils/geo';
import type { DispatchOrder } from './dispatchRepository';
import { normalizeStreet } from './normalizeStreet';
import { getDeliveryWindow, getOrderPosition } from './travelModel';

/** The orders that a courier delivers in one visit. */
export type Stop = [DispatchOrder, ...DispatchOrder[]];

export function getAddressKey({ address }: DispatchOrder): string {
  return `${address.zip} ${normalizeStreet(address.street)}`;
}

export function countPortions(orders: DispatchOrder[]): number {
  return sumBy(orders, order =>
    order.state === 'failed' ? 0 : order.quantity,
  );
}

export function getStopPosition(stop: Stop): Coordinates {
  return getOrderPosition(stop.find(order => order.dropOff) ?? stop[0]);
}

/** Returns the intersection of the orders' windows. */
export function getStopWindow(stop: Stop): { start: Date; end: Date } {
  const windows = stop.map(getDeliveryWindow);
  return {
    start: max(windows.map(window => window.start)),
    end: min(windows.map(window => window.end)),
  };
}

/** Groups the orders at one street address whose windows all overlap, up to `maxPortionCount` a stop. */
export function groupIntoStops(
  orders: DispatchOrder[],
  maxPortionCount: number,
): Stop[] {
  return [...groupToMap(orders, getAddressKey).values()].flatMap(
    addressOrders => {
      const stops: Stop[] = [];
      for (const order of sortBy(addressOrders, [
        ({ address }) => address.windowEnd,
      ])) {
        const stop = stops.find(
          candidate =>
            // A stop's first order has its earliest window end.
            order.address.windowStart < candidate[0].address.windowEnd &&
            countPortions(candidate) + order.quantity <= maxPortionCount,
        );
        if (stop) stop.push(order);
        else stops.push([order]);
      }
      return stops;
    },
  );
}
