import type { ScheduleDay } from '@noonplate/contracts';
import { sortBy } from 'es-toolkit';
import type { Database } from '../../database/connection';
import { createFieldError, requireFound } from '../../errors';
import { listAddresses } from './addressRepository';
import {
  listSchedules,
  updateDateOverrides,
  updateScheduleDays,
} from './scheduleRepository';

export async function replaceScheduleAddress(
  database: Database,
  userId: string,
  addressId: string,
  replacementId: string,
): Promise<void> {
  const [schedule] = await listSchedules(database, [userId]);
  if (!schedule) return;
  const replaceAddress = <Entry extends { addressId?: string }>(
    entry: Entry,
  ): Entry =>
    entry.addressId === addressId
      ? { ...entry, addressId: replacementId }
      : entry;
  await updateScheduleDays(database, userId, schedule.days.map(replaceAddress));
  if (schedule.dateOverrides)
    await updateDateOverrides(
      database,
      userId,
      schedule.dateOverrides.map(replaceAddress),
    );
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
