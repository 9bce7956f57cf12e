import {
  LIMITS,
  type PauseRequest,
  type SavedSchedule,
  type ScheduleDay,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { assertDateInRange } from '../../errors';
import { shiftDate } from '../../utils/time';
import { lockPreferences } from '../customers/preferenceRepository';
import {
  updatePauses,
  updateScheduleDays,
} from '../customers/scheduleRepository';
import { validateScheduleDays } from '../customers/schedules';
import { getCurrentDay } from '../orders/currentDay';
import { loadPlanChanges } from '../planning/loadPlanChanges';
import { loadScheduleOwner, replanWeek } from '../planning/replanWeek';
import type { RevalidationOptions } from '../planning/revalidateOrder';
import type { Actor } from '../users/types';
import { getSchedule } from './getSchedule';

async function editSchedule(
  context: AppContext,
  customer: Actor,
  options: RevalidationOptions,
  edit: (transaction: Transaction) => Promise<void>,
): Promise<SavedSchedule> {
  const { database, clock } = context;
  const changes = await runTransaction(database, async transaction => {
    await lockPreferences(transaction, [customer.id]);
    const previousOwner = await loadScheduleOwner(transaction, customer.id);
    await edit(transaction);
    return replanWeek(
      transaction,
      customer.id,
      previousOwner,
      options,
      clock.now(),
    );
  });
  return {
    ...(await getSchedule(context, customer)),
    ...(await loadPlanChanges(context, changes)),
  };
}

export function changeScheduleDays(
  context: AppContext,
  customer: Actor,
  days: ScheduleDay[],
): Promise<SavedSchedule> {
  return editSchedule(context, customer, {}, async transaction =>
    updateScheduleDays(
      transaction,
      customer.id,
      await validateScheduleDays(transaction, customer.id, days),
    ),
  );
}

/** Replaces any earlier pause. A meal that was ordered during that pause stays. */
export async function pauseSchedule(
  context: AppContext,
  customer: Actor,
  request: PauseRequest,
): Promise<SavedSchedule> {
  const { date: today } = await getCurrentDay(
    context.database,
    customer,
    context.clock.now(),
  );
  const { startDate = today, endDate = null } = request;
  const lastDate = shiftDate(today, LIMITS.pauseHorizonDays);
  assertDateInRange('startDate', startDate, today, lastDate);
  if (endDate !== null)
    assertDateInRange('endDate', endDate, startDate, lastDate);
  return editSchedule(context, customer, { isPauseStart: true }, transaction =>
    updatePauses(transaction, [customer.id], {
      startDate,
      endDate,
      reason: 'customer',
    }),
  );
}

export function resumeSchedule(
  context: AppContext,
  customer: Actor,
): Promise<SavedSchedule> {
  return editSchedule(context, customer, {}, transaction =>
    updatePauses(transaction, [customer.id], null),
  );
}
