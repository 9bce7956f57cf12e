import type { PingRequest } from '@noonplate/contracts';
import { min, subHours } from 'date-fns';
import type { AppContext } from '../../context';
import { toLocalDate } from '../../utils/time';
import type { Actor } from '../users/types';
import { insertPing } from './courierRepository';
import { hasStartedOrder } from './deliveryRepository';

const MAX_PING_AGE_HOURS = 24;

/** A courier's position is stored only while they have an order out for delivery. */
export async function recordPing(
  { database, clock }: AppContext,
  courier: Actor,
  { lat, lng, at }: PingRequest,
): Promise<void> {
  const now = clock.now();
  const capturedAt = min([at, now]);
  if (
    capturedAt > subHours(now, MAX_PING_AGE_HOURS) &&
    (await hasStartedOrder(
      database,
      courier.id,
      toLocalDate(now, courier.timezone),
    ))
  ) {
    await insertPing(database, { courierId: courier.id, lat, lng, capturedAt });
  }
}
