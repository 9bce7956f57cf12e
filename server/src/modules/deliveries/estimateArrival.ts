import { computeDistanceMeters, type Coordinates } from '../../utils/geo';

const SERVICE_MINUTES_PER_STOP = 3;
// Straight-line speed in a city, with detours and traffic included.
const METERS_PER_MINUTE = 250;
const MIN_TRAVEL_MINUTES = 2;
const MIN_RANGE_MINUTES = 10;
const RANGE_SHARE = 0.3;

/** Returns minutes from now until the last of `stops`. It is a range, since a stop's position is only its ZIP's center. */
export function estimateArrival(
  position: Coordinates,
  stops: Coordinates[],
): { earliestMinutes: number; latestMinutes: number } {
  let minutes = -SERVICE_MINUTES_PER_STOP;
  let previous = position;
  for (const stop of stops) {
    minutes +=
      SERVICE_MINUTES_PER_STOP +
      Math.max(
        MIN_TRAVEL_MINUTES,
        computeDistanceMeters(previous, stop) / METERS_PER_MINUTE,
      );
    previous = stop;
  }
  return {
    earliestMinutes: Math.round(minutes),
    latestMinutes: Math.round(
      minutes + Math.max(MIN_RANGE_MINUTES, minutes * RANGE_SHARE),
    ),
  };
}
