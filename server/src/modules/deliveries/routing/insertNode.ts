import type { Random } from '../../../utils/random';
import { LATENESS_WEIGHT, type Route } from './route';
import type { Solution } from './solution';

const BLINK_PROBABILITY = 0.01;
const FULL_SCAN_PROBABILITY = 0.05;

/**
 * Inserts `node` at the cheapest position next to one of `neighbors`, or of all positions if it is undefined:
 * in a trip that has spare capacity and accepts its `readyTime`, or as a new trip after a depot visit. A "blink"
 * skips a position at random. The added lateness is an estimate that is 0 exactly when the insertion adds none.
 * Returns false if no position accepts the node.
 */
function insertAtBestPosition(
  solution: Solution,
  node: number,
  random: Random,
  neighbors: number[] | undefined,
): boolean {
  const { network, routes, positions } = solution;
  const row = network.travelRows[node] as Float64Array;
  const demand = network.demands[node] as number;
  const readyTime = network.readyTimes[node] as number;
  const dueTime = network.dueTimes[node] as number;
  const serviceDuration = network.serviceDurations[node] as number;
  const depotLeg = row[0] as number;
  const depotDueTime = network.dueTimes[0] as number;
  const latenessWeight = LATENESS_WEIGHT;
  let bestCost = Infinity;
  let bestRoute: Route | undefined;
  let bestIndex = 0;
  let isNewTrip = false;

  const rangeCount = neighbors ? neighbors.length : routes.length;
  for (let rangeIndex = 0; rangeIndex < rangeCount; rangeIndex++) {
    const neighbor = neighbors?.[rangeIndex];
    const route = neighbor ? positions.routes[neighbor] : routes[rangeIndex];
    if (!route) continue;
    const endIndex = neighbor
      ? (positions.indexes[neighbor] as number)
      : route.nodes.length - 1;
    const startIndex = neighbor ? endIndex - 1 : 0;
    const maxLoad = route.vehicle.capacity - demand;
    if (maxLoad < 0) continue;
    const {
      nodes,
      departureTimes,
      legDurations,
      latestArrivals,
      lateCounts,
      tripLoads,
    } = route;
    const lastIndex = nodes.length - 1;
    for (let index = startIndex; index <= endIndex; index++) {
      const previous = nodes[index] as number;
      const inboundLeg = row[previous] as number;
      const startTime = Math.max(
        (departureTimes[index] as number) + inboundLeg,
        readyTime,
      );
      const latenessCost =
        startTime > dueTime ? latenessWeight * (startTime - dueTime) : 0;
      // `startTime` only increases along a route.
      if (latenessCost > 0 && latenessCost >= bestCost) break;
      const endTime = startTime + serviceDuration;

      if (index < lastIndex && (tripLoads[index] as number) <= maxLoad) {
        const outboundLeg = row[nodes[index + 1] as number] as number;
        let cost =
          latenessCost +
          inboundLeg +
          outboundLeg -
          (legDurations[index + 1] as number);
        if (cost < bestCost) {
          const delay =
            endTime + outboundLeg - (latestArrivals[index + 1] as number);
          if (delay > 0)
            cost += latenessWeight * delay * (lateCounts[index + 1] || 1);
          if (
            cost < bestCost &&
            route.acceptsReadyTime(index, readyTime) &&
            (!bestRoute || random.next() >= BLINK_PROBABILITY)
          ) {
            bestCost = cost;
            bestRoute = route;
            bestIndex = index;
            isNewTrip = false;
          }
        }
      }

      if (previous === 0 && 2 * depotLeg < bestCost) {
        const returnTime = endTime + depotLeg;
        const lateness =
          index === lastIndex
            ? returnTime - depotDueTime
            : (returnTime +
                (network.serviceDurations[0] as number) +
                (legDurations[index + 1] as number) -
                (latestArrivals[index + 1] as number)) *
              (lateCounts[index + 1] || 1);
        const cost =
          latenessCost + 2 * depotLeg + latenessWeight * Math.max(0, lateness);
        if (cost < bestCost) {
          bestCost = cost;
          bestRoute = route;
          bestIndex = index;
          isNewTrip = true;
        }
      }
    }
  }

  if (!bestRoute) return false;
  solution.backUpRoute(bestRoute);
  if (isNewTrip) bestRoute.nodes.splice(bestIndex + 1, 0, node, 0);
  else bestRoute.nodes.splice(bestIndex + 1, 0, node);
  bestRoute.updateSchedule();
  return true;
}

/** In a large problem, most insertions scan only the positions next to the node's neighbors. */
export function insertNode(
  solution: Solution,
  node: number,
  random: Random,
): void {
  const { insertionNeighbors, demands } = solution.network;
  if (
    insertionNeighbors &&
    random.next() >= FULL_SCAN_PROBABILITY &&
    insertAtBestPosition(solution, node, random, insertionNeighbors[node])
  )
    return;
  if (!insertAtBestPosition(solution, node, random, undefined))
    throw new RangeError(
      `demand ${demands[node] as number} of node ${node} exceeds the capacity of every vehicle`,
    );
}
