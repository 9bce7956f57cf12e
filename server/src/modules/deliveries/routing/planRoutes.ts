import { sumBy } from 'es-toolkit';
import { createRandom } from '../../../utils/random';
import { insertNode } from './insertNode';
import { buildNetwork } from './network';
import { removeStrings } from './removeStrings';
import { Solution } from './solution';
import { sortForInsertion } from './sortForInsertion';
import type { PlannedRoute, RoutingProblem, SearchOptions } from './types';

// Temperatures are multiples of the initial solution's travel time per node.
const INITIAL_TEMPERATURE = 2;
const FINAL_TEMPERATURE = 0.04;
// An iteration's duration is proportional to the stop count, so this product bounds the search time.
const MAX_ITERATION_STOP_PRODUCT = 50_000_000;

/** Scales the search with the number of movable stops, out of `stopCount` in all. */
export function computeIterationCount(
  movableCount: number,
  stopCount: number,
): number {
  return Math.ceil(
    Math.min(
      3 * movableCount + (movableCount / 10) ** 4,
      MAX_ITERATION_STOP_PRODUCT / stopCount,
    ),
  );
}

/**
 * Assigns every stop within capacity, minimizing total lateness and then travel time. Returns one route
 * per vehicle. The method is SISR (Christiaens and Vanden Berghe, Transportation Science 54(2), 2020).
 * The result depends on the arguments only. The generator yields after each short step.
 */
export function* planRoutes(
  problem: RoutingProblem,
  { seed, iterationCount }: SearchOptions,
): Generator<void, PlannedRoute[]> {
  const random = createRandom(seed);
  const network = yield* buildNetwork(problem);
  const solution = new Solution(network, problem.vehicles);
  for (const node of sortForInsertion(network.movableNodes, network, random)) {
    insertNode(solution, node, random);
    yield;
  }
  solution.commitChanges();
  let bestRoutes = solution.routes.map(route => route.listTrips());
  if (network.movableNodes.length === 0) return bestRoutes;

  let currentCost = solution.computeCost();
  let bestCost = currentCost;
  let temperature =
    (INITIAL_TEMPERATURE * sumBy(solution.routes, route => route.travelTime)) /
    problem.nodes.length;
  const coolingFactor =
    (FINAL_TEMPERATURE / INITIAL_TEMPERATURE) ** (1 / iterationCount);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const removedNodes = removeStrings(solution, random);
    for (const node of sortForInsertion(removedNodes, network, random))
      insertNode(solution, node, random);
    const cost = solution.computeCost();
    if (cost <= currentCost - temperature * Math.log(1 - random.next())) {
      solution.commitChanges();
      currentCost = cost;
      if (cost < bestCost) {
        bestCost = cost;
        bestRoutes = solution.routes.map(route => route.listTrips());
      }
    } else solution.rollBackChanges();
    temperature *= coolingFactor;
    yield;
  }
  return bestRoutes;
}
