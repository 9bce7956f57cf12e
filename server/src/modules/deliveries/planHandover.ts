import { difference, partition } from 'es-toolkit';
import type { Coordinates } from '../../utils/geo';
import type { DispatchCourier, DispatchOrder } from './dispatchRepository';
import { buildDispatchRun } from './dispatchRuns';
import { groupIntoStops } from './dispatchStops';
import { planRun, type RunPlan } from './planDispatch';

/**
 * Plans the unassigned `orders`, which have left the kitchen, as separate trips after the courier's departed
 * trips. The open trips follow with the same orders, and with new numbers and times.
 */
export function* planHandover(
  courier: DispatchCourier,
  orders: DispatchOrder[],
  kitchen: Coordinates,
  now: Date,
): Generator<void, RunPlan[]> {
  const [carriedOrders, runOrders] = partition(
    orders,
    order => order.courierId === null,
  );
  const { openTrips, ...run } = buildDispatchRun(
    courier,
    runOrders,
    kitchen,
    now,
  );
  const handoverPlan = yield* planRun(
    kitchen,
    { ...run, openTrips: [] },
    groupIntoStops(carriedOrders, courier.bagCapacity),
  );
  if (openTrips.length === 0) return [handoverPlan];
  const departedRun = buildDispatchRun(
    courier,
    [
      ...difference(runOrders, openTrips.flat(2)),
      ...handoverPlan.assignments.map(({ order, ...assignment }) => ({
        ...order,
        ...assignment,
        departedAt: now,
      })),
    ],
    kitchen,
    now,
  );
  return [
    handoverPlan,
    yield* planRun(kitchen, { ...departedRun, openTrips }, []),
  ];
}
