import type { Random } from '../../../utils/random';
import type { Route } from './route';
import type { Solution } from './solution';

const MEAN_REMOVAL_COUNT = 10;
const MAX_STRING_LENGTH = 10;
const SPLIT_PROBABILITY = 0.5;
const GAP_GROWTH_PROBABILITY = 0.9;

/** Removes up to `length` movable nodes around `centerNode`. A split string keeps a gap of nodes in its middle. */
function removeString(
  solution: Solution,
  route: Route,
  centerNode: number,
  length: number,
  random: Random,
): number[] {
  const { nodes } = route;
  const innerCount = nodes.length - 2;
  let gapLength = 0;
  if (length > 1 && length < innerCount && random.next() < SPLIT_PROBABILITY) {
    do gapLength++;
    while (
      length + gapLength < innerCount &&
      random.next() < GAP_GROWTH_PROBABILITY
    );
  }
  const span = length + gapLength;
  const centerIndex = nodes.indexOf(centerNode);
  const minStart = Math.max(1, centerIndex - span + 1);
  const maxStart = Math.min(centerIndex, innerCount - span + 1);
  const start = minStart + random.nextInteger(maxStart - minStart + 1);
  const gapStart = start + 1 + random.nextInteger(length - 1);

  const removedNodes: number[] = [];
  const keptNodes = [0];
  for (let index = 1; index < nodes.length; index++) {
    const node = nodes[index] as number;
    const isInString =
      index >= start &&
      index < start + span &&
      (index < gapStart || index >= gapStart + gapLength);
    const isMovable = solution.network.travelRows[node] !== undefined;
    if (isInString && isMovable) removedNodes.push(node);
    // A trip without stops loses its depot visit.
    else if (node !== 0 || keptNodes.at(-1) !== 0) keptNodes.push(node);
  }
  for (const node of removedNodes) solution.positions.routes[node] = undefined;
  solution.backUpRoute(route);
  route.nodes = keptNodes;
  route.updateSchedule();
  return removedNodes;
}

/** The ruin step: removes one string from each of a few routes near a random stop, and returns their nodes. */
export function removeStrings(solution: Solution, random: Random): number[] {
  const { movableNodes, neighbors, demands } = solution.network;
  let usedRouteCount = 0;
  for (const route of solution.routes)
    if (route.nodes.length > 1) usedRouteCount++;
  const maxLength = Math.min(
    MAX_STRING_LENGTH,
    (demands.length - 1) / usedRouteCount,
  );
  let stringCount =
    1 +
    Math.floor(
      random.next() * ((4 * MEAN_REMOVAL_COUNT) / (1 + maxLength) - 1),
    );
  const removedNodes: number[] = [];
  for (const node of neighbors[random.pick(movableNodes)] as number[]) {
    const route = solution.getCommittedRoute(node);
    if (solution.isModified(route)) continue;
    const length =
      1 +
      Math.floor(random.next() * Math.min(maxLength, route.nodes.length - 2));
    removedNodes.push(...removeString(solution, route, node, length, random));
    if (--stringCount === 0) break;
  }
  return removedNodes;
}
