import { minBy, sortBy, sumBy } from 'es-toolkit';
import type {
  PlannedRoute,
  RoutingNode,
  RoutingProblem,
  Vehicle,
  Visit,
} from './types';

interface Trip {
  nodes: number[];
  demand: number;
  departureTime: number;
  /** The end of the reload that follows the trip. */
  endTime: number;
}

interface Schedule {
  vehicle: Vehicle;
  trips: Trip[];
}

function buildTrip(
  { nodes, getTravelTime }: RoutingProblem,
  visits: Visit[],
): Trip {
  const getNode = (index: number): RoutingNode => nodes[index] as RoutingNode;
  const firstVisit = visits[0] as Visit;
  const lastVisit = visits.at(-1) as Visit;
  return {
    nodes: visits.map(visit => visit.node),
    demand: sumBy(visits, visit => getNode(visit.node).demand),
    departureTime: firstVisit.startTime - getTravelTime(0, firstVisit.node),
    endTime:
      lastVisit.startTime +
      getNode(lastVisit.node).serviceDuration +
      getTravelTime(lastVisit.node, 0) +
      getNode(0).serviceDuration,
  };
}

function countStops({ trips }: Schedule): number {
  return sumBy(trips, trip => trip.nodes.length);
}

function acceptsTrip({ vehicle, trips }: Schedule, trip: Trip): boolean {
  return (
    trip.demand <= vehicle.capacity &&
    trip.departureTime >= vehicle.readyTime &&
    trips.every(
      ({ departureTime, endTime }) =>
        endTime <= trip.departureTime || departureTime >= trip.endTime,
    )
  );
}

/**
 * Moves each trip without a fixed node to the least loaded vehicle that is free for its duration, if that evens
 * their stop counts. No travel time is added and no visit is delayed. Returns the vehicles with every trip fixed.
 */
export function balanceTrips(
  problem: RoutingProblem,
  routes: PlannedRoute[],
): Vehicle[] {
  const schedules = problem.vehicles.map((vehicle, index) => ({
    vehicle,
    trips: (routes[index] as PlannedRoute).map(visits =>
      buildTrip(problem, visits),
    ),
  }));
  for (const source of schedules) {
    const fixedNodes = new Set(source.vehicle.fixedTrips.flat());
    for (const trip of source.trips.toReversed()) {
      if (trip.nodes.some(node => fixedNodes.has(node))) continue;
      const target = minBy(
        schedules.filter(schedule => acceptsTrip(schedule, trip)),
        countStops,
      );
      if (
        target &&
        countStops(target) + trip.nodes.length < countStops(source)
      ) {
        source.trips = source.trips.filter(candidate => candidate !== trip);
        target.trips = sortBy([...target.trips, trip], ['departureTime']);
      }
    }
  }
  return schedules.map(({ vehicle, trips }) => ({
    ...vehicle,
    fixedTrips: trips.map(trip => trip.nodes),
  }));
}
