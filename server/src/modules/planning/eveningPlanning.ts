import { PLANNING_DAY_COUNT } from '@noonplate/contracts';
import { uniq } from 'es-toolkit';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { groupToMap } from '../../utils/collections';
import {
  getNextOccurrence,
  listDates,
  shiftDate,
  toLocalDate,
} from '../../utils/time';
import { listMetroCustomerIds } from '../customers/addressRepository';
import { listPreferences } from '../customers/preferenceRepository';
import { getMetro, type MetroRecord } from '../metros/metroRepository';
import { listUserIdsWithoutMeal } from '../orders/dishOrderRepository';
import { loadPlanningData } from './planningData';
import {
  claimPlanningRun,
  dequeuePlanningRequests,
  insertPlanningRequests,
  insertRevalidationRequests,
  schedulePlanningRun,
} from './planningQueueRepository';
import { planOrders } from './planOrders';
import { listUnplannedDays } from './scheduledDays';

const PLANNING_LOCAL_TIME = '18:00';
const BATCH_SIZE = 500;

function getPlanningRange(
  metro: MetroRecord,
  now: Date,
): [firstDate: string, lastDate: string] {
  const today = toLocalDate(now, metro.timezone);
  return [shiftDate(today, 1), shiftDate(today, PLANNING_DAY_COUNT)];
}

async function queueCustomers(
  transaction: Transaction,
  metro: MetroRecord,
  userIds: string[],
  now: Date,
): Promise<void> {
  const [firstDate, lastDate] = getPlanningRange(metro, now);
  const data = await loadPlanningData(
    transaction,
    await listPreferences(transaction, userIds),
    firstDate,
    lastDate,
    { shouldLoadTaste: false },
  );
  const unplannedDays = listDates(firstDate, PLANNING_DAY_COUNT).flatMap(date =>
    listUnplannedDays(data, date, now),
  );
  await insertPlanningRequests(
    transaction,
    Array.from(
      groupToMap(unplannedDays, day => day.customer.userId),
      ([userId, days]) => {
        const optionCounts = days
          .map(day => day.eligibleOptions.length)
          .filter(count => count > 0);
        return {
          metroId: metro.id,
          userId,
          priority: optionCounts.length > 0 ? Math.min(...optionCounts) : 0,
        };
      },
    ),
  );
}

/**
 * Starts one due metro's planning run: queues its customers with unplanned dates by their number of eligible
 * dishes, so that the most restricted get portions first across all batches. Returns the number of runs started.
 */
export function startPlanningRun({
  database,
  clock,
}: AppContext): Promise<number> {
  return runTransaction(database, async transaction => {
    const now = clock.now();
    const run = await claimPlanningRun(transaction, now);
    if (!run) return 0;
    const metro = await getMetro(transaction, run.metroId);
    for (let lastUserId: string | undefined = '0'; lastUserId !== undefined;) {
      const userIds = await listMetroCustomerIds(
        transaction,
        metro.id,
        lastUserId,
        BATCH_SIZE,
      );
      if (userIds.length > 0)
        await queueCustomers(transaction, metro, userIds, now);
      lastUserId = userIds.at(-1);
    }
    const [firstDate] = getPlanningRange(metro, now);
    // Other customers may have released portions since these days were skipped.
    await insertRevalidationRequests(
      transaction,
      uniq(
        await listUserIdsWithoutMeal(
          transaction,
          metro.id,
          listDates(firstDate, PLANNING_DAY_COUNT),
        ),
      ),
      now,
    );
    await schedulePlanningRun(
      transaction,
      metro.id,
      getNextOccurrence(now, PLANNING_LOCAL_TIME, metro.timezone),
    );
    return 1;
  });
}

/** Plans one batch of queued customers. Returns the batch size. */
export function planQueuedCustomers({
  database,
  clock,
}: AppContext): Promise<number> {
  return runTransaction(database, async transaction => {
    const now = clock.now();
    const requests = await dequeuePlanningRequests(transaction, BATCH_SIZE);
    for (const [metroId, metroRequests] of groupToMap(
      requests,
      request => request.metroId,
    )) {
      const metro = await getMetro(transaction, metroId);
      await planOrders(
        transaction,
        metroRequests.map(request => request.userId),
        ...getPlanningRange(metro, now),
        now,
      );
    }
    return requests.length;
  });
}
