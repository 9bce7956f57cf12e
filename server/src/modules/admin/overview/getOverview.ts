import {
  type JobLag,
  ORDER_STATES,
  type Overview,
  PLANNING_DAY_COUNT,
} from '@noonplate/contracts';
import { sumBy } from 'es-toolkit';
import type { AppContext } from '../../../context';
import { listDates } from '../../../utils/time';
import { computeCutoffTime, getVisibleState } from '../../orders/orderStates';
import { sumDelayedCounts } from '../dispatch/adminOrderRepository';
import { getMetroToday } from '../dispatch/metroDayRepository';
import {
  countRows,
  countThreadsByUrgency,
  listChefContacts,
  listMissingMenuDates,
  selectUndeliverableMessages,
  selectUnknownPayments,
} from './attentionRepository';
import { listDailyTotals } from './dailyTotals';
import { selectManualRefunds } from './payoutRepository';
import { countOrdersByState } from './totalsRepository';

// Longer than a batch in which every provider call times out.
const MAX_JOB_LAG_SECONDS = 180;

export async function getOverview(
  context: AppContext,
  metroId: string,
  jobLags: JobLag[],
): Promise<Overview> {
  const { database, clock } = context;
  const now = clock.now();
  const today = await getMetroToday(database, metroId, now);
  const openDates = listDates(today.date, PLANNING_DAY_COUNT + 1).filter(
    date => computeCutoffTime(date, today.timezone) > now,
  );
  const [
    days,
    stateGroups,
    missingMenuDates,
    chefs,
    threadCounts,
    unknownPaymentCount,
    undeliverableMessageCount,
    manualRefundCount,
  ] = await Promise.all([
    listDailyTotals(context, today),
    countOrdersByState(database, today, now),
    today.isActive ? listMissingMenuDates(database, metroId, openDates) : [],
    listChefContacts(database, metroId),
    countThreadsByUrgency(database),
    countRows(database, selectUnknownPayments(database, now)),
    countRows(database, selectUndeliverableMessages(database, now)),
    countRows(database, selectManualRefunds(database)),
  ]);
  return {
    days,
    chefs,
    stateCounts: ORDER_STATES.map(state => ({
      state,
      orderCount: sumBy(stateGroups, group =>
        getVisibleState(group, now) === state ? group.orderCount : 0,
      ),
    })).filter(({ orderCount }) => orderCount > 0),
    attention: {
      ...threadCounts,
      ...sumDelayedCounts(stateGroups),
      lateJobs: jobLags.filter(
        ({ lagSeconds }) =>
          lagSeconds === null || lagSeconds > MAX_JOB_LAG_SECONDS,
      ),
      missingMenuDates,
      unknownPaymentCount,
      undeliverableMessageCount,
      manualRefundCount,
    },
  };
}
