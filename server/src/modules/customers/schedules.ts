import type { Schedule, ScheduleDay } from '@noonplate/contracts';
import { sortBy } from 'es-toolkit';
import type { Database } from '../../database/connection';
import { createFieldError, requireFound } from '../../errors';
import { listAddresses } from './addressRepository';
import { listSchedules, type ScheduleRecord } from './scheduleRepository';

export function toSchedule({
  days,
  startDate,
  consentedAt,
}: ScheduleRecord): Schedule {
  return { days, startDate, consentedAt: consentedAt.toISOString() };
}

export async function getSchedule(
  database: Database,
  userId: string,
): Promise<Schedule> {
  const [schedule] = await listSchedules(database, [userId]);
  return toSchedule(requireFound(schedule, 'schedule'));
}

/** Checks that each weekday appears once and has one of the customer's addresses. Returns the days in order. */
export async function validateScheduleDays(
  database: Database,
  userId: string,
  days: ScheduleDay[],
): Promise<ScheduleDay[]> {
  if (new Set(days.map(day => day.weekday)).size < days.length)
    throw createFieldError('days', 'invalid', 'must not repeat a weekday');
  const addresses = await listAddresses(database, [userId]);
  return sortBy(days, ['weekday']).map(({ weekday, addressId }) => ({
    weekday,
    addressId: requireFound(
      addresses.find(address => address.id === addressId),
      `address ${addressId}`,
    ).id,
  }));
}
