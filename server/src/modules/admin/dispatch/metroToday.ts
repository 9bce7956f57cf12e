import type { Database } from '../../../database/connection';
import { toLocalDate } from '../../../utils/time';
import type { MetroDate } from '../../deliveries/dispatchRepository';
import { getMetro, type MetroRecord } from '../../metros/metroRepository';

/** A metro with its current local date. */
export type MetroToday = MetroRecord & MetroDate;

export async function getMetroToday(
  database: Database,
  metroId: string,
  now: Date,
): Promise<MetroToday> {
  const metro = await getMetro(database, metroId);
  return { ...metro, metroId, date: toLocalDate(now, metro.timezone) };
}
