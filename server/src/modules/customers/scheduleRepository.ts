import type { Schedule, ScheduleDay } from '@noonplate/contracts';
import type { Selectable } from 'kysely';
import type {
  AutomaticPauseReason,
  DateOverride,
} from '../../database/columnTypes';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { PauseRequests, Schedules } from '../../database/tables';
import type { Transaction } from '../../database/transaction';

export type ScheduleRecord = Selectable<Schedules>;

export function listSchedules(
  database: Database,
  userIds: string[],
): Promise<ScheduleRecord[]> {
  return database
    .selectFrom('schedules')
    .selectAll()
    .where('userId', 'in', toIdList(userIds))
    .execute();
}

export async function insertSchedule(
  database: Database,
  schedule: Pick<
    ScheduleRecord,
    'userId' | 'days' | 'startDate' | 'consentedAt'
  >,
): Promise<void> {
  await database
    .insertInto('schedules')
    .values({ ...schedule, days: JSON.stringify(schedule.days) })
    .execute();
}

export async function updateScheduleDays(
  database: Database,
  userId: string,
  days: ScheduleDay[],
): Promise<void> {
  await database
    .updateTable('schedules')
    .set({ days: JSON.stringify(days) })
    .where('userId', '=', userId)
    .execute();
}

export async function updateDateOverrides(
  database: Database,
  userId: string,
  dateOverrides: DateOverride[],
): Promise<void> {
  await database
    .updateTable('schedules')
    .set({
      dateOverrides:
        dateOverrides.length > 0 ? JSON.stringify(dateOverrides) : null,
    })
    .where('userId', '=', userId)
    .execute();
}

export async function updatePauses(
  database: Database,
  userIds: string[],
  pause: Schedule['pause'],
): Promise<void> {
  await database
    .updateTable('schedules')
    .set({
      pauseStartDate: pause?.startDate ?? null,
      pauseEndDate: pause?.endDate ?? null,
      pauseReason: pause?.reason ?? null,
    })
    .where('userId', 'in', toIdList(userIds))
    .execute();
}

export async function insertPauseRequests(
  database: Database,
  userIds: string[],
  reason: AutomaticPauseReason,
): Promise<void> {
  if (userIds.length > 0)
    await database
      .insertInto('pauseRequests')
      .ignore()
      .values(userIds.map(userId => ({ userId, reason })))
      .execute();
}

/** Removes and returns pause requests. A rollback puts them back. */
export async function dequeuePauseRequests(
  transaction: Transaction,
  limit: number,
): Promise<Selectable<PauseRequests>[]> {
  const requests = await transaction
    .selectFrom('pauseRequests')
    .selectAll()
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();
  if (requests.length > 0)
    await transaction
      .deleteFrom('pauseRequests')
      .where('userId', 'in', toIdList(requests.map(request => request.userId)))
      .execute();
  return requests;
}

export async function deleteSchedule(
  database: Database,
  userId: string,
): Promise<void> {
  await database.deleteFrom('schedules').where('userId', '=', userId).execute();
}
