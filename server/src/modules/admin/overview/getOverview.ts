import { type JobLag, ORDER_STATES, type Overview } from '@noonplate/contracts';
import { sumBy } from 'es-toolkit';
import type { AppContext } from '../../../context';
import type { Database } from '../../../database/connection';
import { listMetroRecords } from '../../metros/metroRepository';
import { getVisibleState } from '../../orders/orderStates';
import { getMetroToday, toMetroToday } from '../dispatch/metroToday';
import {
  countRows,
  countThreadsByUrgency,
  listChefContacts,
  listOpenReports,
  selectUndeliverableMessages,
  selectUnknownPayments,
} from './attentionRepository';
import { listDailyTotals } from './dailyTotals';
import { getMetroStatus } from './getMetroStatus';
import { selectManualRefunds } from './payoutRepository';

// Longer than a batch in which every provider call times out.
const MAX_JOB_LAG_SECONDS = 180;

async function listOtherMetros(
  database: Database,
  metroId: string,
  now: Date,
): Promise<Overview['otherMetros']> {
  const metros = await listMetroRecords(database);
  return Promise.all(
    metros
      .filter(({ id }) => id !== metroId)
      .map(async metro => {
        const today = toMetroToday(metro, now);
        const { attention } = await getMetroStatus(database, today, now);
        return { id: metro.id, name: metro.name, ...attention };
      }),
  );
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
    otherMetros,
    chefs,
    openReports,
    threadCounts,
    unknownPaymentCount,
    undeliverableMessageCount,
    manualRefundCount,
  ] = await Promise.all([
    listDailyTotals(context, today),
    getMetroStatus(database, today, now),
    listOtherMetros(database, metroId, now),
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
    otherMetros,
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
