import {
  type JobLag,
  type MetroAttention,
  ORDER_STATES,
  type Overview,
} from '@noonplate/contracts';
import { sumBy } from 'es-toolkit';
import type { AppContext } from '../../../context';
import { getVisibleState } from '../../orders/orderStates';
import { listOpenReports } from '../dispatch/adminReportRepository';
import { getMetroToday } from '../dispatch/metroToday';
import {
  countRows,
  countThreadsByUrgency,
  listChefContacts,
  selectUndeliverableMessages,
  selectUnknownPayments,
} from './attentionRepository';
import { listDailyTotals } from './dailyTotals';
import { getMetroStatus } from './getMetroStatus';
import { selectManualRefunds } from './payoutRepository';

// Longer than a batch in which every provider call times out.
const MAX_JOB_LAG_SECONDS = 180;

export async function getMetroAttention(
  { database, clock }: AppContext,
  metroId: string,
): Promise<MetroAttention> {
  const now = clock.now();
  const today = await getMetroToday(database, metroId, now);
  return (await getMetroStatus(database, today, now)).attention;
}

export async function getOverview(
  context: AppContext,
  metroId: string,
  jobLags: JobLag[],
): Promise<Overview> {
  const { database, clock } = context;
  const now = clock.now();
  const today = await getMetroToday(database, metroId, now);
  const [
    days,
    { stateGroups, attention },
    chefs,
    openReports,
    threadCounts,
    unknownPaymentCount,
    undeliverableMessageCount,
    manualRefundCount,
  ] = await Promise.all([
    listDailyTotals(context, today),
    getMetroStatus(database, today, now),
    listChefContacts(database, metroId),
    listOpenReports(database, now),
    countThreadsByUrgency(database),
    countRows(database, selectUnknownPayments(database, now)),
    countRows(database, selectUndeliverableMessages(database, now)),
    countRows(database, selectManualRefunds(database)),
  ]);
  return {
    date: today.date,
    days,
    chefs,
    stateCounts: ORDER_STATES.map(state => ({
      state,
      orderCount: sumBy(stateGroups, group =>
        getVisibleState(group, now) === state ? group.orderCount : 0,
      ),
    })).filter(({ orderCount }) => orderCount > 0),
    attention: {
      ...attention,
      ...threadCounts,
      openReports,
      lateJobs: jobLags.filter(
        ({ lagSeconds }) =>
          lagSeconds === null || lagSeconds > MAX_JOB_LAG_SECONDS,
      ),
      unknownPaymentCount,
      undeliverableMessageCount,
      manualRefundCount,
    },
  };
}
