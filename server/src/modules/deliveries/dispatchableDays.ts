import { addMilliseconds, differenceInMilliseconds, subDays } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { isEqual, uniqWith } from 'es-toolkit';
import type { AppContext } from '../../context';
import {
  deleteDispatchChecks,
  listDispatchChecks,
  postponeDispatchCheck,
} from './dispatchCheckRepository';
import type { MetroDate } from './dispatchRepository';
import {
  hasPlannedOrder,
  listOnDutyMetroIds,
  listUnassignedDays,
  listUnstartedCutoffs,
} from './unassignedOrderRepository';

const MAX_CHECK_INTERVAL_MS = 5 * millisecondsInMinute;
const CHECK_RETENTION_DAYS = 2;

/**
 * Lists the metro days that have a paid, unassigned order and a courier on duty. A check reads every
 * unstarted order of one cutoff, so the next check is postponed once all of them are locked and assigned.
 */
export async function listDispatchableDays({
  database,
  clock,
}: AppContext): Promise<MetroDate[]> {
  const metroIds = await listOnDutyMetroIds(database);
  if (metroIds.length === 0) return [];
  const now = clock.now();
  const checks = await listDispatchChecks(database);
  const days: MetroDate[] = [];
  for (const cutoffAt of await listUnstartedCutoffs(database)) {
    const check = checks.find(row => isEqual(row.cutoffAt, cutoffAt));
    if (check && check.dueAt > now) continue;
    // Read first, so that an order that is locked between the two queries is in one of the results.
    const isLocking = await hasPlannedOrder(database, cutoffAt);
    const unassignedDays = await listUnassignedDays(database, cutoffAt);
    for (const { metroId, date, paymentStatus } of unassignedDays)
      if (paymentStatus === 'paid' && metroIds.includes(metroId))
        days.push({ metroId, date });
    if (isLocking || unassignedDays.length > 0) continue;
    // The interval starts at 0, since a write that began before the cutoff can commit after it.
    const intervalMs = Math.min(
      differenceInMilliseconds(now, cutoffAt),
      MAX_CHECK_INTERVAL_MS,
    );
    await postponeDispatchCheck(database, {
      cutoffAt,
      dueAt: addMilliseconds(now, intervalMs),
      version: check?.version ?? 0,
    });
    await deleteDispatchChecks(database, subDays(now, CHECK_RETENTION_DAYS));
  }
  return uniqWith(days, isEqual);
}
