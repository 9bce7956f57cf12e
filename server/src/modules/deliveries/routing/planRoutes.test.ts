import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planRoutes } from './planRoutes';
import { runInTimeSlices } from './runInTimeSlices';

const DEPOT = {
  x: 0,
  y: 0,
  demand: 0,
  readyTime: 0,
  dueTime: Infinity,
  serviceDuration: 5,
};

function buildProblem(stops, vehicles) {
  const nodes = [
    DEPOT,
    ...stops.map(stop => ({ ...DEPOT, demand: 1, ...stop })),
  ];
  return {
    nodes,
    vehicles: vehicles.map(vehicle => ({
      capacity: 40,
      readyTime: 0,
      fixedTrips: [],
      ...vehicle,
    })),
    getTravelTime: (from, to) =>
      Math.hypot(nodes[from].x - nodes[to].x, nodes[from].y - nodes[to].y),
  };
}

function solveProblem(problem, seed = 1, iterationCount = 100) {
  return runInTimeSlices(planRoutes(problem, { seed, iterationCount }));
}

const coordinateArbitrary = fc.integer({ min: -20, max: 20 });
const stopArbitrary = fc
  .record({
    x: coordinateArbitrary,
    y: coordinateArbitrary,
    demand: fc.nat(3),
    readyTime: fc.nat(100),
    windowDuration: fc.nat(60),
    serviceDuration: fc.nat(5),
  })
  .map(stop => ({ ...stop, dueTime: stop.readyTime + stop.windowDuration }));
const createProblemArbitrary = (minLength, maxLength) =>
  fc
    .tuple(
      fc.array(stopArbitrary, { minLength, maxLength, size: 'max' }),
      fc.array(
        fc.record({
          capacity: fc.integer({ min: 6, max: 15 }),
          readyTime: fc.nat(50),
        }),
        { minLength: 1, maxLength: 4 },
      ),
    )
    .map(([stops, vehicles]) => buildProblem(stops, vehicles));

function assertProperty(
  predicate,
  { minStopCount = 0, maxStopCount = 30, numRuns = 100 } = {},
) {
  return fc.assert(
    fc.asyncProperty(
      createProblemArbitrary(minStopCount, maxStopCount),
      fc.nat(),
      predicate,
    ),
    { numRuns },
  );
}

test.each([
  { maxStopCount: 30 },
  // Large enough for the insertion next to neighbors.
  { minStopCount: 201, maxStopCount: 250, numRuns: 5 },
])(
  'planRoutes visits each of up to $maxStopCount stops once, within capacity, at the earliest possible times',
  options =>
    assertProperty(async (problem, seed) => {
      const { nodes, vehicles, getTravelTime } = problem;
      const routes = await solveProblem(problem, seed);
      expect(
        routes
          .flat(2)
          .map(visit => visit.node)
          .sort((left, right) => left - right),
      ).toEqual(range(1, nodes.length));
      for (const [index, trips] of routes.entries()) {
        let time = vehicles[index].readyTime;
        for (const trip of trips) {
          expect(trip).not.toHaveLength(0);
          expect(
            sumBy(trip, ({ node }) => nodes[node].demand),
          ).toBeLessThanOrEqual(vehicles[index].capacity);
          let previous = 0;
          for (const { node, startTime } of trip) {
            expect(startTime).toBeCloseTo(
              Math.max(
                time + getTravelTime(previous, node),
                nodes[node].readyTime,
              ),
            );
            time = startTime + nodes[node].serviceDuration;
            previous = node;
          }
          time += getTravelTime(previous, 0) + DEPOT.serviceDuration;
        }
      }
    }, options),
);

test('planRoutes returns equal routes for equal arguments and modifies none', () =>
  assertProperty(async (problem, seed) => {
    const expectedJson = JSON.stringify(problem);
    expect(await solveProblem(problem, seed)).toEqual(
      await solveProblem(problem, seed),
    );
    expect(JSON.stringify(problem)).toBe(expectedJson);
  }));

test('planRoutes keeps the vehicle, trip and order of fixed stops', () =>
  assertProperty(async (problem, seed) => {
    fc.pre(problem.nodes.length > 3);
    problem.vehicles[0].fixedTrips = [[3, 1], [2]];
    const [trips] = await solveProblem(problem, seed);
    expect(
      trips
        .map(trip => trip.map(visit => visit.node).filter(node => node <= 3))
        .filter(trip => trip.length > 0),
    ).toEqual([[3, 1], [2]]);
  }));

test('planRoutes is never late when each stop can have its own vehicle', () =>
  assertProperty(async ({ nodes }, seed) => {
    const stops = nodes
      .slice(1)
      .map(stop => ({ ...stop, y: 0, dueTime: stop.dueTime + 20 }));
    const routes = await solveProblem(
      buildProblem(
        stops,
        stops.map(() => ({})),
      ),
      seed,
    );
    for (const { node, startTime } of routes.flat(2))
      expect(startTime).toBeLessThanOrEqual(stops[node - 1].dueTime);
  }));

test('planRoutes finds the shortest tour of points on a circle', async () => {
  const stops = range(1, 20).map(index => ({
    x: 50 * Math.sin((index * Math.PI) / 10),
    y: 50 - 50 * Math.cos((index * Math.PI) / 10),
  }));
  const routes = await solveProblem(buildProblem(stops, [{}]));
  expect([range(1, 20), range(1, 20).reverse()]).toContainEqual(
    routes.flat(2).map(visit => visit.node),
  );
});

test('planRoutes throws for a demand above every capacity', async () => {
  await expect(
    solveProblem(buildProblem([{ demand: 41 }], [{}])),
  ).rejects.toThrow('demand 41 of node 1');
});

test('runInTimeSlices lets the event loop run between steps', async () => {
  let hasCallbackRun = false;
  setImmediate(() => (hasCallbackRun = true));
  function* pollCallback() {
    for (let index = 0; index < 1e7 && !hasCallbackRun; index++) yield;
    return hasCallbackRun;
  }
  expect(await runInTimeSlices(pollCallback())).toBe(true);
});
