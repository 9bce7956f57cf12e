import type { Schedule, ScheduleDay } from '@noonplate/contracts';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import { toIdList } from '../../database/idList';
import type { Schedules } from '../../database/tables';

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
