import { addMinutes, max, roundToNearestMinutes } from 'date-fns';
import type { Coordinates } from '../../utils/geo';
import type { RunStop } from './deliveryRepository';
import {
  estimateTravelMinutes,
  getDeliveryWindow,
  getOrderPosition,
  SERVICE_MINUTES_PER_STOP,
} from './travelModel';

const MIN_RANGE_MINUTES = 10;
const RANGE_SHARE = 0.3;

/**
 * Estimates the delivery at the last of `stops`, with a wait wherever a window has not opened.
 * It is a range, since a stop's position can be only its ZIP's center.
 */
export function estimateArrival(
  position: Coordinates,
  stops: Pick<RunStop, 'date' | 'address' | 'dropOff'>[],
  now: Date,
): { earliestAt: Date; latestAt: Date } {
  let time = now;
  let workMinutes = 0;
  let previousPosition = position;
  for (const [index, stop] of stops.entries()) {
    const stopPosition = getOrderPosition(stop);
    const minutes =
      (index > 0 ? SERVICE_MINUTES_PER_STOP : 0) +
      estimateTravelMinutes(previousPosition, stopPosition);
    time = max([addMinutes(time, minutes), getDeliveryWindow(stop).start]);
    workMinutes += minutes;
    previousPosition = stopPosition;
  }
  const earliestAt = roundToNearestMinutes(time, { roundingMethod: 'ceil' });
  return {
    earliestAt,
    latestAt: addMinutes(
      earliestAt,
      Math.max(MIN_RANGE_MINUTES, Math.round(workMinutes * RANGE_SHARE)),
    ),
  };
}
