import { computeDistanceMeters, type Coordinates } from '../../utils/geo';
import { toInstant } from '../../utils/time';
import type { OrderView } from '../orders/orderViewRepository';

// Routes and arrival estimates share this model.
export const SERVICE_MINUTES_PER_STOP = 3;
// Straight-line speed in a city, with detours and traffic included.
const METERS_PER_MINUTE = 300;
// Addresses without a drop-off point share their ZIP's center, but are not next to each other.
const BASE_TRAVEL_MINUTES = 1;

export function estimateTravelMinutes(
  from: Coordinates,
  to: Coordinates,
): number {
  return (
    BASE_TRAVEL_MINUTES + computeDistanceMeters(from, to) / METERS_PER_MINUTE
  );
}

export function getOrderPosition(
  order: Pick<OrderView, 'dropOff' | 'address'>,
): Coordinates {
  return order.dropOff ?? order.address;
}

export function getDeliveryWindow({
  date,
  address,
}: Pick<OrderView, 'date' | 'address'>): { start: Date; end: Date } {
  return {
    start: toInstant(date, address.windowStart, address.timezone),
    end: toInstant(date, address.windowEnd, address.timezone),
  };
}
