import type { Random } from '../../../utils/random';
import type { Network } from './network';

type GetSortKey = (node: number, network: Network, random: Random) => number;

function getDepotTravelTime(node: number, network: Network): number {
  return network.travelRows[node]?.[0] as number;
}

const WEIGHTED_SORT_KEYS: [weight: number, GetSortKey][] = [
  [4, (_node, _network, random) => random.next()],
  [2, (node, { demands }) => -(demands[node] as number)],
  [2, (node, network) => -getDepotTravelTime(node, network)],
  [1, getDepotTravelTime],
  [
    2,
    (node, { dueTimes, readyTimes }) =>
      (dueTimes[node] as number) - (readyTimes[node] as number),
  ],
  [1, (node, { readyTimes }) => readyTimes[node] as number],
  [1, (node, { dueTimes }) => -(dueTimes[node] as number)],
];
const SORT_KEYS = WEIGHTED_SORT_KEYS.flatMap(([weight, getKey]) =>
  Array.from({ length: weight }, () => getKey),
);

/** Sorts `nodes` by a randomly chosen criterion. */
export function sortForInsertion(
  nodes: number[],
  network: Network,
  random: Random,
): number[] {
  const getKey = random.pick(SORT_KEYS);
  return nodes
    .map(node => ({ node, key: getKey(node, network, random) }))
    .sort((left, right) => left.key - right.key)
    .map(({ node }) => node);
}
