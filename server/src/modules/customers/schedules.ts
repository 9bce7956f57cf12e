import type { Schedule, ScheduleDay } from '@noonplate/contracts';
import { sortBy } from 'es-toolkit';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { createFieldError, requireFound } from '../../errors';
import { toLocalDate } from '../../utils/time';
import type { Actor } from '../users/types';
import { listAddresses } from './addressRepository';
import {
  listSchedules,
  updateDateOverrides,
  updateScheduleDays,
} from './scheduleRepository';

export async function getSchedule(
  { database, clock }: AppContext,
  customer: Pick<Actor, 'id' | 'timezone'>,
): Promise<Schedule> {
  const [schedule] = await listSchedules(database, [customer.id]);
  const {
    days,
    startDate,
    consentedAt,
    pauseStartDate,
    pauseEndDate,
    pauseReason,
  } = requireFound(schedule, 'schedule');
  const hasPauseEnded =
    pauseEndDate !== null &&
    pauseEndDate < toLocalDate(clock.now(), customer.timezone);
  return {
    days,
    startDate,
    consentedAt: consentedAt.toISOString(),
    pause:
      pauseStartDate && pauseReason && !hasPauseEnded
        ? {
            startDate: pauseStartDate,
            endDate: pauseEndDate,
            reason: pauseReason,
          }
        : null,
  };
}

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
