import { sortBy } from 'es-toolkit';
import type { Coordinates } from '../../utils/geo';
import type { DispatchRun } from './dispatchRuns';
import { getStopPosition, type Stop } from './dispatchStops';

const MAX_SECTOR_STOP_COUNT = 1000;

/** Bounds one search to a sector around the kitchen, with a proportional share of the least loaded couriers. */
export function selectSector(
  kitchen: Coordinates,
  runs: DispatchRun[],
  stops: Stop[],
): { runs: DispatchRun[]; newStops: Stop[] } {
  const sectorCount = Math.ceil(stops.length / MAX_SECTOR_STOP_COUNT);
  if (sectorCount <= 1) return { runs, newStops: stops };
  const runCount = Math.max(1, Math.floor(runs.length / sectorCount));
  const stopCount = Math.min(
    MAX_SECTOR_STOP_COUNT,
    Math.ceil((stops.length * runCount) / runs.length),
  );
  const bearings = stops.map(stop => {
    const { lat, lng } = getStopPosition(stop);
    return { stop, angle: Math.atan2(lat - kitchen.lat, lng - kitchen.lng) };
  });
  return {
    runs: sortBy(runs, [run => run.openTrips.flat().length]).slice(0, runCount),
    newStops: sortBy(bearings, ['angle'])
      .slice(0, stopCount)
      .map(({ stop }) => stop),
  };
}
