import { PLANNING_DAY_COUNT } from '@noonplate/contracts';
import { isEqual, sortBy } from 'es-toolkit';
import type { Transaction } from '../../database/transaction';
import { shiftDate } from '../../utils/time';
import { listAddresses } from '../customers/addressRepository';
import { listSchedules } from '../customers/scheduleRepository';
import { getCurrentDay } from '../orders/currentDay';
import { holdsPortions } from '../orders/orderStates';
import { findOrderViewByDate } from '../orders/orderViewRepository';
import { getUser } from '../users/userRepository';
import type { PlanChange } from './planNotifications';
import { planOrders } from './planOrders';
import type { RevalidationOptions } from './revalidateOrder';
import { revalidateOrders } from './revalidateOrders';
import { resolveUnplannedDay, type ScheduleOwner } from './scheduledDays';

export async function loadScheduleOwner(
  transaction: Transaction,
  userId: string,
): Promise<ScheduleOwner> {
  const [schedule] = await listSchedules(transaction, [userId]);
  return { schedule, addresses: await listAddresses(transaction, [userId]) };
}

/** Compares what decides whether `date` can have a meal. */
function hasServiceChanged(
  before: ScheduleOwner,
  after: ScheduleOwner,
  date: string,
): boolean {
  const [previous, current] = [before, after].map(owner => {
    const day = resolveUnplannedDay(owner, date);
    return day && [day.skipReason, day.address.metroId, day.address.isServed];
  });
  return !isEqual(previous, current);
}

/**
 * Follows a customer's address or schedule edit: revalidates the open orders, and plans the open dates without one.
 * Today is planned only if it differs from `previousOwner`'s, since its reminder may already have been sent.
 * The result omits a new order on the last date, which the evening job would create without the edit.
 */
export async function replanWeek(
  transaction: Transaction,
  userId: string,
  previousOwner: ScheduleOwner,
  options: RevalidationOptions,
  now: Date,
): Promise<PlanChange[]> {
  const changes = await revalidateOrders(
    transaction,
    [userId],
    { ...options, previousSchedule: previousOwner.schedule },
    userId,
    now,
  );
  const { date: today } = await getCurrentDay(
    transaction,
    await getUser(transaction, userId),
    now,
  );
  const lastDate = shiftDate(today, PLANNING_DAY_COUNT);
  const owner = await loadScheduleOwner(transaction, userId);
  const creations = await planOrders(
    transaction,
    [userId],
    hasServiceChanged(previousOwner, owner, today)
      ? today
      : shiftDate(today, 1),
    lastDate,
    now,
  );
  for (const {
    order: { date, state },
  } of creations) {
    const order =
      date < lastDate &&
      holdsPortions(state) &&
      (await findOrderViewByDate(transaction, userId, date));
    if (order)
      changes.push({
        order,
        kind: 'planned',
        dishName: order.dishContent?.name ?? null,
        previousDishName: null,
      });
  }
  return sortBy(changes, [change => change.order.date]);
}
