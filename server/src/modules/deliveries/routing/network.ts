import type { RoutingNode, RoutingProblem } from './types';

const MAX_NEIGHBOR_COUNT = 100;
const MAX_INSERTION_NEIGHBOR_COUNT = 50;
const MAX_FULL_SCAN_STOP_COUNT = 200;

/** A problem in typed arrays, indexed by node. */
export interface Network extends Pick<RoutingProblem, 'getTravelTime'> {
  maxReadyTimeSpread: number;
  demands: Float64Array;
  readyTimes: Float64Array;
  dueTimes: Float64Array;
  serviceDurations: Float64Array;
  /** The stops that are in no fixed trip. */
  movableNodes: number[];
  /** Travel times to all nodes. Only movable nodes have a row, so a small insertion needs no full matrix. */
  travelRows: (Float64Array | undefined)[];
  /** For each movable node, the movable nodes in ascending travel time. */
  neighbors: number[][];
  /**
   * For each movable node, the nearest nodes whose windows are near its own. Undefined if every insertion
   * scans all positions: in a small problem, and in one with fixed trips, whose nodes are in no list.
   */
  insertionNeighbors: number[][] | undefined;
}

/** Returns whether the gap between the two windows is at most the duration of the window of `node`. */
function isWindowNear(node: RoutingNode, neighbor: RoutingNode): boolean {
  const gap = Math.max(
    node.readyTime - neighbor.dueTime,
    neighbor.readyTime - node.dueTime,
  );
  return gap <= node.dueTime - node.readyTime;
}

/** Yields after each row. */
export function* buildNetwork({
  nodes,
  vehicles,
  maxReadyTimeSpread = Infinity,
  getTravelTime,
}: RoutingProblem): Generator<void, Network> {
  const fixedNodes = new Set(
    vehicles.flatMap(vehicle => vehicle.fixedTrips.flat()),
  );
  const movableNodes = [...nodes.keys()].filter(
    node => node !== 0 && !fixedNodes.has(node),
  );
  const travelRows: Network['travelRows'] = nodes.map(() => undefined);
  const neighbors: number[][] = nodes.map(() => []);
  const insertionNeighbors: Network['insertionNeighbors'] =
    fixedNodes.size === 0 && movableNodes.length > MAX_FULL_SCAN_STOP_COUNT
      ? nodes.map(() => [])
      : undefined;
  for (const node of movableNodes) {
    const row = new Float64Array(nodes.length).map((_, toNode) =>
      getTravelTime(node, toNode),
    );
    travelRows[node] = row;
    // The tie-break gives nodes at one position different lists, each starting with the node itself.
    const sortedNodes = movableNodes.toSorted(
      (left, right) =>
        (row[left] as number) - (row[right] as number) ||
        Math.abs(left - node) - Math.abs(right - node),
    );
    neighbors[node] = sortedNodes.slice(0, MAX_NEIGHBOR_COUNT);
    if (insertionNeighbors)
      insertionNeighbors[node] = sortedNodes
        .filter(neighbor =>
          isWindowNear(
            nodes[node] as RoutingNode,
            nodes[neighbor] as RoutingNode,
          ),
        )
        .slice(0, MAX_INSERTION_NEIGHBOR_COUNT);
    yield;
  }
  return {
    maxReadyTimeSpread,
    demands: Float64Array.from(nodes, node => node.demand),
    readyTimes: Float64Array.from(nodes, node => node.readyTime),
    dueTimes: Float64Array.from(nodes, node => node.dueTime),
    serviceDurations: Float64Array.from(nodes, node => node.serviceDuration),
    movableNodes,
    travelRows,
    neighbors,
    insertionNeighbors,
    getTravelTime,
  };
}
