import { expect, test } from 'vitest';
import { balanceTrips } from './balanceTrips';

const NODE = { demand: 2, readyTime: 0, dueTime: 500, serviceDuration: 5 };
const VEHICLE = { capacity: 2, readyTime: 0, fixedTrips: [] };

/** Each trip has one visit. It departs 10 before `startTime`, and its reload ends 20 after it. */
function listBalancedTrips(vehicleOverrides, startTimesByVehicle) {
  let nodeCount = 0;
  const routes = startTimesByVehicle.map(startTimes =>
    startTimes.map(startTime => [{ node: ++nodeCount, startTime }]),
  );
  return balanceTrips(
    {
      nodes: Array(nodeCount + 1).fill(NODE),
      vehicles: vehicleOverrides.map(values => ({ ...VEHICLE, ...values })),
      getTravelTime: () => 10,
    },
    routes,
  ).map(vehicle => vehicle.fixedTrips.flat());
}

test('balanceTrips evens the stop counts and keeps trips in time order', () => {
  expect(listBalancedTrips([{}, {}], [[10, 100, 200, 300], []])).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

test.each([
  ['is fixed', [{ fixedTrips: [[1], [2]] }, {}]],
  ["exceeds the target's capacity", [{}, { capacity: 1 }]],
  ["departs before the target's readyTime", [{}, { readyTime: 91 }]],
])('balanceTrips keeps a trip that %s', (_, vehicleOverrides) => {
  expect(listBalancedTrips(vehicleOverrides, [[10, 100], []])).toEqual([
    [1, 2],
    [],
  ]);
});

test("balanceTrips keeps a trip that overlaps one of the target's", () => {
  expect(listBalancedTrips([{}, {}], [[10, 100, 200], [229]])).toEqual([
    [1, 3],
    [2, 4],
  ]);
});
