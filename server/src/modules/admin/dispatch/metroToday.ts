import type { Database } from '../../../database/connection';
import { toLocalDate } from '../../../utils/time';
import type { MetroDate } from '../../deliveries/dispatchRepository';
import { getMetro, type MetroRecord } from '../../metros/metroRepository';

/** A metro with its current local date. */
export type MetroToday = MetroRecord & MetroDate;

export function toMetroToday(metro: MetroRecord, now: Date): MetroToday {
  return {
    ...metro,
    metroId: metro.id,
    date: toLocalDate(now, metro.timezone),
  };
}

export async function getMetroToday(
  database: Database,
  metroId: string,
  now: Date,
): Promise<MetroToday> {
  return toMetroToday(await getMetro(database, metroId), now);
}
