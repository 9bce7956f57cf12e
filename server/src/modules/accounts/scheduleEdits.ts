import {
  LIMITS,
  type PauseRequest,
  PLANNING_DAY_COUNT,
  type SavedSchedule,
  type ScheduleDay,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../database/transaction';
import { assertDateInRange } from '../../errors';
import { shiftDate, toLocalDate } from '../../utils/time';
import { lockPreferences } from '../customers/preferenceRepository';
import {
  updatePauses,
  updateScheduleDays,
} from '../customers/scheduleRepository';
import { getSchedule, validateScheduleDays } from '../customers/schedules';
import { planOrders } from '../planning/planOrders';
import type { RevalidationOptions } from '../planning/revalidateOrder';
import { revalidateOrders, toPlanChanges } from '../planning/revalidateOrders';
import type { Actor } from '../users/types';

/** Applies `edit`, revalidates the open orders, and plans the week's remaining dates. */
async function editSchedule(
  context: AppContext,
  customer: Actor,
  options: RevalidationOptions,
  edit: (transaction: Transaction) => Promise<void>,
): Promise<SavedSchedule> {
  const { database, clock } = context;
  const changes = await runTransaction(database, async transaction => {
    await lockPreferences(transaction, [customer.id]);
    await edit(transaction);
    const planChanges = await revalidateOrders(
      transaction,
      [customer.id],
      options,
      customer.id,
      clock.now(),
    );
    const today = toLocalDate(clock.now(), customer.timezone);
    await planOrders(
      transaction,
      [customer.id],
      shiftDate(today, 1),
      shiftDate(today, PLANNING_DAY_COUNT),
      clock.now(),
    );
    return planChanges;
  });
  return {
    ...(await getSchedule(context, customer)),
    ...(await toPlanChanges(context, changes)),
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

/** Replaces any earlier pause. */
export async function pauseSchedule(
  context: AppContext,
  customer: Actor,
  request: PauseRequest,
): Promise<SavedSchedule> {
  const today = toLocalDate(context.clock.now(), customer.timezone);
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
