import { addMinutes, max } from 'date-fns';
import { partition, sortBy } from 'es-toolkit';
import { groupToMap } from '../../utils/collections';
import type { Coordinates } from '../../utils/geo';
import type { DispatchCourier, DispatchOrder } from './dispatchRepository';
import {
  countPortions,
  getAddressKey,
  getStopPosition,
  getStopWindow,
  type Stop,
} from './dispatchStops';
import {
  estimateTravelMinutes,
  getDeliveryWindow,
  SERVICE_MINUTES_PER_STOP,
} from './travelModel';

export const RELOAD_MINUTES = 5;

/** A courier's existing assignments. Only the trips after the last departed one are open to changes. */
export interface DispatchRun {
  courier: DispatchCourier;
  /** The last order of the departed trips. The numbering of `openTrips` continues from it. */
  lastDepartedOrder: DispatchOrder | undefined;
  openTrips: Stop[][];
  /** When the next trip can leave the kitchen. */
  readyAt: Date;
}

/** Returns the orders of one run's departed trips. A trip departs when any of its orders starts. */
export function filterDepartedOrders(
  runOrders: DispatchOrder[],
): DispatchOrder[] {
  const tripNumbers = new Set(
    runOrders.filter(order => order.departedAt).map(order => order.tripNumber),
  );
  return runOrders.filter(order => tripNumbers.has(order.tripNumber));
}

function isFinished(stop: Stop): boolean {
  return stop.every(({ state }) => state === 'delivered' || state === 'failed');
}

function estimateReadyTime(
  closedStops: Stop[],
  kitchen: Coordinates,
  now: Date,
): Date {
  if (closedStops.length === 0) return now;
  const remainingStops = closedStops.filter(stop => !isFinished(stop));
  const lastStop = closedStops.findLast(isFinished);
  let position = lastStop ? getStopPosition(lastStop) : kitchen;
  let time =
    remainingStops.length > 0 ? now : (lastStop?.[0].deliveredAt ?? now);
  for (const stop of remainingStops) {
    const destination = getStopPosition(stop);
    const arrival = addMinutes(
      time,
      estimateTravelMinutes(position, destination),
    );
    time = addMinutes(
      max([arrival, getStopWindow(stop).start]),
      SERVICE_MINUTES_PER_STOP,
    );
    position = destination;
  }
  return max([
    now,
    addMinutes(time, estimateTravelMinutes(position, kitchen) + RELOAD_MINUTES),
  ]);
}

function groupIntoTrips(orders: DispatchOrder[]): Stop[][] {
  return [
    ...groupToMap(orders, order => String(order.tripNumber)).values(),
  ].map(tripOrders => [
    ...groupToMap(tripOrders, order => String(order.stopNumber)).values(),
  ]);
}

export function buildDispatchRun(
  courier: DispatchCourier,
  orders: DispatchOrder[],
  kitchen: Coordinates,
  now: Date,
): DispatchRun {
  const sortedOrders = sortBy(orders, ['tripNumber', 'stopNumber']);
  const lastDepartedOrder = filterDepartedOrders(sortedOrders).at(-1);
  const [openOrders, closedOrders] = partition(
    sortedOrders,
    order => Number(order.tripNumber) > (lastDepartedOrder?.tripNumber ?? 0),
  );
  return {
    courier,
    lastDepartedOrder,
    openTrips: groupIntoTrips(openOrders),
    readyAt: estimateReadyTime(
      groupIntoTrips(closedOrders).flat(),
      kitchen,
      now,
    ),
  };
}

/**
 * Adds each order to a stop in `runs` that has its address, is planned inside its window, and is in an
 * open trip with spare capacity. Returns the other orders.
 */
export function joinExistingStops(
  runs: DispatchRun[],
  orders: DispatchOrder[],
): DispatchOrder[] {
  const candidatesByAddress = groupToMap(
    runs.flatMap(({ courier, openTrips }) =>
      openTrips.flatMap(trip => trip.map(stop => ({ courier, trip, stop }))),
    ),
    ({ stop }) => getAddressKey(stop[0]),
  );
  const otherOrders: DispatchOrder[] = [];
  for (const order of orders) {
    const { start, end } = getDeliveryWindow(order);
    const candidate = candidatesByAddress
      .get(getAddressKey(order))
      ?.find(
        ({ courier, trip, stop: [{ plannedAt }] }) =>
          plannedAt !== null &&
          plannedAt >= start &&
          plannedAt < end &&
          countPortions(trip.flat()) + order.quantity <= courier.bagCapacity,
      );
    if (candidate) candidate.stop.push(order);
    else otherOrders.push(order);
  }
  return otherOrders;
}
