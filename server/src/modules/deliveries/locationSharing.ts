import type { PingRequest } from '@noonplate/contracts';
import { addHours, max, min, subHours } from 'date-fns';
import type { AppContext } from '../../context';
import { toLocalDate } from '../../utils/time';
import type { Actor } from '../users/types';
import { insertPing, isCourierOnDuty } from './courierRepository';
import { type RunStop, selectRunStops } from './deliveryRepository';
import { getDeliveryWindow } from './travelModel';

const SHARING_HOURS_AFTER_LAST_WINDOW = 2;
const MAX_PING_AGE_HOURS = 24;

/** `stops` must not be empty. */
export function computeSharingEnd(
  stops: Pick<RunStop, 'date' | 'address'>[],
): Date {
  return addHours(
    max(stops.map(stop => getDeliveryWindow(stop).end)),
    SHARING_HOURS_AFTER_LAST_WINDOW,
  );
}

/** A courier shares their position while on duty with an order out for delivery. */
export async function isSharingLocation(
  { database, clock }: AppContext,
  courierId: string,
  stops: RunStop[],
): Promise<boolean> {
  return (
    stops.some(stop => stop.state === 'out_for_delivery') &&
    clock.now() < computeSharingEnd(stops) &&
    isCourierOnDuty(database, courierId)
  );
}

/** Discards a ping that arrives while the courier is not sharing. */
export async function recordPing(
  context: AppContext,
  courier: Actor,
  { lat, lng, at }: PingRequest,
): Promise<void> {
  const now = context.clock.now();
  const capturedAt = min([at, now]);
  const stops = await selectRunStops(context.database, {
    courierId: courier.id,
    date: toLocalDate(now, courier.timezone),
  });
  if (
    capturedAt > subHours(now, MAX_PING_AGE_HOURS) &&
    (await isSharingLocation(context, courier.id, stops))
  ) {
    await insertPing(context.database, {
      courierId: courier.id,
      lat,
      lng,
      capturedAt,
    });
  }
}
