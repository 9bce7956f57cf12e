import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { selectSector } from './selectSector';

const KITCHEN = { lat: 40, lng: -74 };

/** Returns stops on a circle around KITCHEN, in ascending angle. */
function createStops(stopCount) {
  return range(stopCount).map(index => {
    const angle = Math.PI * ((2 * index + 1) / stopCount - 1);
    const address = {
      lat: KITCHEN.lat + Math.sin(angle) / 100,
      lng: KITCHEN.lng + Math.cos(angle) / 100,
    };
    return [{ address, dropOff: null }];
  });
}

function createRun(openStopCount) {
  return { openTrips: [createStops(openStopCount)] };
}

test('selectSector keeps 1,000 stops and all runs in one search', () => {
  const stops = createStops(1000);
  const runs = range(10).map(createRun);
  expect(selectSector(KITCHEN, runs, stops)).toEqual({ runs, newStops: stops });
});

test.each([
  [1001, 10, 501, 5],
  [2500, 10, 750, 3],
  [2500, 1, 1000, 1],
])(
  'selectSector reduces %i stops and %i runs to %i adjacent stops and the %i least loaded runs',
  (stopCount, runCount, expectedStopCount, expectedRunCount) => {
    const stops = createStops(stopCount);
    const runs = range(runCount).map(createRun);
    expect(
      selectSector(KITCHEN, runs.toReversed(), stops.toReversed()),
    ).toEqual({
      runs: runs.slice(0, expectedRunCount),
      newStops: stops.slice(0, expectedStopCount),
    });
  },
);
