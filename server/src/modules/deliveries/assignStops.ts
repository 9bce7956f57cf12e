import type { DeliveryAddress } from '@noonplate/contracts';
import { minBy, sortBy } from 'es-toolkit';
import { groupToMap } from '../../utils/collections';
import { splitWords } from '../../utils/text';

export interface DispatchOrder {
  id: string;
  address: Pick<
    DeliveryAddress,
    'street' | 'zip' | 'windowStart' | 'windowEnd'
  >;
  courierId: string | null;
}

export interface StopAssignment {
  orderId: string;
  courierId: string;
  stopNumber: number;
}

/** Sorts by window, then by ZIP; equal for the orders of one stop. */
function getStopKey({ address }: DispatchOrder): string {
  return [
    address.windowEnd,
    address.windowStart,
    address.zip,
    ...splitWords(address.street),
  ].join(' ');
}

/**
 * Gives each unassigned order to the courier who already serves its stop, or else to the one with the
 * fewest stops, and numbers every run in window order.
 */
export function assignStops(
  orders: DispatchOrder[],
  onDutyCourierIds: string[],
): StopAssignment[] {
  const runs = onDutyCourierIds.map(courierId => ({
    courierId,
    stopKeys: new Set(
      orders.filter(order => order.courierId === courierId).map(getStopKey),
    ),
  }));
  const assignedOrders = sortBy(orders, [getStopKey]).flatMap(order => {
    const stopKey = getStopKey(order);
    if (order.courierId !== null)
      return [{ orderId: order.id, courierId: order.courierId, stopKey }];
    const run =
      runs.find(({ stopKeys }) => stopKeys.has(stopKey)) ??
      minBy(runs, ({ stopKeys }) => stopKeys.size);
    run?.stopKeys.add(stopKey);
    return run
      ? [{ orderId: order.id, courierId: run.courierId, stopKey }]
      : [];
  });
  return [
    ...groupToMap(assignedOrders, order => order.courierId).values(),
  ].flatMap(runOrders =>
    [...groupToMap(runOrders, order => order.stopKey).values()].flatMap(
      (stopOrders, index) =>
        stopOrders.map(({ orderId, courierId }) => ({
          orderId,
          courierId,
          stopNumber: index + 1,
        })),
    ),
  );
}
