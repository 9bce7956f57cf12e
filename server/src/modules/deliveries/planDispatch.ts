import { millisecondsInMinute } from 'date-fns/constants';
import { groupToMap } from '../../utils/collections';
import type { Coordinates } from '../../utils/geo';
import type { DispatchCourier, DispatchOrder } from './dispatchRepository';
import {
  buildDispatchRun,
  type DispatchRun,
  joinExistingStops,
  RELOAD_MINUTES,
} from './dispatchRuns';
import {
  countPortions,
  getStopPosition,
  getStopWindow,
  groupIntoStops,
  type Stop,
} from './dispatchStops';
import { balanceTrips } from './routing/balanceTrips';
import { computeIterationCount, planRoutes } from './routing/planRoutes';
import type { PlannedRoute, RoutingProblem } from './routing/types';
import { selectSector } from './selectSector';
import { estimateTravelMinutes, SERVICE_MINUTES_PER_STOP } from './travelModel';

const SEARCH_SEED = 1;
// Bounds a meal's wait in the bag: every window of a trip opens at most this long after its first stop.
const MAX_WINDOW_START_SPREAD_MINUTES = 60;

interface DispatchInput {
  kitchen: Coordinates;
  /** Must not be empty. */
  couriers: DispatchCourier[];
  orders: DispatchOrder[];
  now: Date;
}

interface Assignment {
  order: DispatchOrder;
  tripNumber: number;
  stopNumber: number;
  plannedAt: Date;
}

/** All orders of a courier's open trips. */
export interface RunPlan {
  courier: DispatchCourier;
  assignments: Assignment[];
}

function toMinutes(instant: Date): number {
  return instant.getTime() / millisecondsInMinute;
}

/** The node index of `stops[index]` is `index + 1`. */
function buildProblem(
  kitchen: Coordinates,
  runs: DispatchRun[],
  stops: Stop[],
): RoutingProblem {
  const positions = [kitchen, ...stops.map(getStopPosition)];
  const nodesByStop = new Map(stops.map((stop, index) => [stop, index + 1]));
  const maxCapacity = Math.max(...runs.map(run => run.courier.bagCapacity));
  return {
    nodes: [
      {
        demand: 0,
        readyTime: 0,
        dueTime: Infinity,
        serviceDuration: RELOAD_MINUTES,
      },
      ...stops.map(stop => {
        const { start, end } = getStopWindow(stop);
        return {
          // An order that exceeds every bag gets a trip of its own.
          demand: Math.min(countPortions(stop), maxCapacity),
          readyTime: toMinutes(start),
          dueTime: Math.max(
            toMinutes(start),
            toMinutes(end) - SERVICE_MINUTES_PER_STOP,
          ),
          serviceDuration: SERVICE_MINUTES_PER_STOP,
        };
      }),
    ],
    vehicles: runs.map(({ courier, readyAt, openTrips }) => ({
      capacity: courier.bagCapacity,
      readyTime: toMinutes(readyAt),
      fixedTrips: openTrips.map(trip =>
        trip.map(stop => nodesByStop.get(stop) as number),
      ),
    })),
    maxReadyTimeSpread: MAX_WINDOW_START_SPREAD_MINUTES,
    getTravelTime: (fromNode, toNode) =>
      estimateTravelMinutes(
        positions[fromNode] as Coordinates,
        positions[toNode] as Coordinates,
      ),
  };
}

function toRunPlan(
  { courier, lastDepartedOrder }: DispatchRun,
  route: PlannedRoute,
  stops: Stop[],
): RunPlan {
  const assignments = route
    .flatMap((trip, tripIndex) => trip.map(visit => ({ ...visit, tripIndex })))
    .flatMap(({ node, startTime, tripIndex }, stopIndex) =>
      (stops[node - 1] as Stop).map(order => ({
        order,
        tripNumber: (lastDepartedOrder?.tripNumber ?? 0) + tripIndex + 1,
        stopNumber: (lastDepartedOrder?.stopNumber ?? 0) + stopIndex + 1,
        plannedAt: new Date(Math.round(startTime * millisecondsInMinute)),
      })),
    );
  return { courier, assignments };
}

function buildSearchOptions(
  newStops: Stop[],
  stops: Stop[],
): Parameters<typeof planRoutes>[1] {
  return {
    seed: SEARCH_SEED,
    iterationCount: computeIterationCount(newStops.length, stops.length),
  };
}

/** Inserts `newStops` into one run, and numbers and times its open trips. */
export function* planRun(
  kitchen: Coordinates,
  run: DispatchRun,
  newStops: Stop[],
): Generator<void, RunPlan> {
  const stops = [...newStops, ...run.openTrips.flat()];
  const [route] = yield* planRoutes(
    buildProblem(kitchen, [run], stops),
    buildSearchOptions(newStops, stops),
  );
  return toRunPlan(run, route as PlannedRoute, stops);
}

/** Plans one sector of the unassigned orders. Returns the runs that gain an order. */
export function* planDispatch({
  kitchen,
  couriers,
  orders,
  now,
}: DispatchInput): Generator<void, RunPlan[]> {
  const ordersByCourierId = groupToMap(orders, order =>
    String(order.courierId),
  );
  const allRuns = couriers.map(courier =>
    buildDispatchRun(
      courier,
      ordersByCourierId.get(courier.userId) ?? [],
      kitchen,
      now,
    ),
  );
  yield;
  const unassignedOrders = joinExistingStops(
    allRuns,
    orders.filter(
      order => order.courierId === null && order.state !== 'failed',
    ),
  );
  yield;
  const minCapacity = Math.min(...couriers.map(courier => courier.bagCapacity));
  const { runs, newStops } = selectSector(
    kitchen,
    allRuns,
    groupIntoStops(unassignedOrders, minCapacity),
  );
  const stops = [...newStops, ...runs.flatMap(run => run.openTrips.flat())];
  const problem = buildProblem(kitchen, runs, stops);
  const options = buildSearchOptions(newStops, stops);
  const vehicles = balanceTrips(problem, yield* planRoutes(problem, options));
  yield;
  // Every trip is fixed, so this call only computes the visit times.
  const routes = yield* planRoutes({ ...problem, vehicles }, options);
  return runs
    .map((run, index) => toRunPlan(run, routes[index] as PlannedRoute, stops))
    .filter(plan =>
      plan.assignments.some(({ order }) => order.courierId === null),
    );
}
