import type { DailyTotal } from '@noonplate/contracts';
import { addMinutes } from 'date-fns';
import { difference, sortBy } from 'es-toolkit';
import type { AppContext } from '../../../context';
import { runTransaction } from '../../../database/transaction';
import { listDates, shiftDate, toLocalDate } from '../../../utils/time';
import type { MetroDate } from '../../deliveries/dispatchRepository';
import { listMetroTimezones } from '../../metros/metroRepository';
import {
  computeDailyTotals,
  listStoredTotals,
  storeDailyTotals,
} from './totalsRepository';

const HISTORY_DAY_COUNT = 13;
// Ratings, credits and overdue failures change a date's totals after it has ended.
const REFRESH_INTERVAL_MINUTES = 30;

function listHistoryDates(today: string): string[] {
  return listDates(shiftDate(today, -HISTORY_DAY_COUNT), HISTORY_DAY_COUNT);
}

/** Returns the history and today, oldest first. Only today and the dates that the job has not stored are computed. */
export async function listDailyTotals(
  { database }: AppContext,
  { metroId, date }: MetroDate,
): Promise<DailyTotal[]> {
  const dates = listHistoryDates(date);
  const storedTotals = await listStoredTotals(database, metroId, dates);
  const computedTotals = await computeDailyTotals(
    database,
    metroId,
    difference(
      [...dates, date],
      storedTotals.map(total => total.date),
    ),
  );
  return sortBy([...storedTotals, ...computedTotals], ['date']);
}

/** Stores the missing and due totals of every metro's history. Returns their number. */
export async function refreshDailyTotals({
  database,
  clock,
}: AppContext): Promise<number> {
  const now = clock.now();
  const dueAt = addMinutes(now, REFRESH_INTERVAL_MINUTES);
  let refreshedCount = 0;
  for (const { id: metroId, timezone } of await listMetroTimezones(database)) {
    const dates = listHistoryDates(toLocalDate(now, timezone));
    const currentDates = (await listStoredTotals(database, metroId, dates))
      .filter(total => total.dueAt > now)
      .map(total => total.date);
    const totals = await computeDailyTotals(
      database,
      metroId,
      difference(dates, currentDates),
    );
    if (totals.length === 0) continue;
    await runTransaction(database, transaction =>
      storeDailyTotals(
        transaction,
        totals.map(total => ({ ...total, metroId, dueAt })),
      ),
    );
    refreshedCount += totals.length;
  }
  return refreshedCount;
}
