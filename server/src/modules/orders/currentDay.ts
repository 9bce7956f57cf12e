import type { Database } from '../../database/connection';
import { getDayEnd, shiftDate, toLocalDate } from '../../utils/time';
import type { Actor } from '../users/types';
import { findOrderViewByDate, type OrderView } from './orderViewRepository';

const WESTERNMOST_TIMEZONE = 'Pacific/Pago_Pago';

interface CurrentDay {
  date: string;
  view: OrderView | undefined;
  endsAt: Date;
}

/** The earliest date that is current in any US zone. */
export function getEarliestLocalDate(now: Date): string {
  return toLocalDate(now, WESTERNMOST_TIMEZONE);
}

/** Returns the first date that has not ended. A date ends at midnight at its order's address, or else in `defaultTimezone`. */
export async function resolveCurrentDay(
  findView: (
    date: string,
  ) => OrderView | undefined | Promise<OrderView | undefined>,
  defaultTimezone: string,
  now: Date,
): Promise<CurrentDay> {
  for (let date = getEarliestLocalDate(now); ; date = shiftDate(date, 1)) {
    const view = await findView(date);
    const endsAt = getDayEnd(date, view?.address.timezone ?? defaultTimezone);
    if (now < endsAt) return { date, view, endsAt };
  }
}

export function getCurrentDay(
  database: Database,
  { id, timezone }: Pick<Actor, 'id' | 'timezone'>,
  now: Date,
): Promise<CurrentDay> {
  return resolveCurrentDay(
    date => findOrderViewByDate(database, id, date),
    timezone,
    now,
  );
}
