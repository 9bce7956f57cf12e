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
  schedule: ScheduleRecord,
): Promise<void> {
  await database
    .insertInto('schedules')
    .values({ ...schedule, days: JSON.stringify(schedule.days) })
    .execute();
}
