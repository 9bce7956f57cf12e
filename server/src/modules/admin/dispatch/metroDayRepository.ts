import type { Database } from '../../../database/connection';
import { requireFound } from '../../../errors';
import { toLocalDate } from '../../../utils/time';
import type { MetroDate } from '../../deliveries/dispatchRepository';

/** Returns the metro with its current local date. */
export async function getMetroToday(
  database: Database,
  metroId: string,
  now: Date,
): Promise<MetroDate & { name: string; timezone: string; isActive: boolean }> {
  const metro = requireFound(
    await database
      .selectFrom('metros')
      .select(['name', 'timezone', 'isActive'])
      .where('id', '=', metroId)
      .executeTakeFirst(),
    `metro ${metroId}`,
  );
  return { ...metro, metroId, date: toLocalDate(now, metro.timezone) };
}
