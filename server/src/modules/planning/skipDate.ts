import { type Day, PLANNING_DAY_COUNT } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError, createFieldError, requireFound } from '../../errors';
import { shiftDate } from '../../utils/time';
import {
  lockPreferences,
  requirePreferences,
} from '../customers/preferenceRepository';
import { getCurrentDay } from '../orders/currentDay';
import { getDay } from '../orders/orderReads';
import { lockCustomerOrderBy } from '../orders/orderRepository';
import { assertOrderOpen } from '../orders/orderStates';
import {
  applyOrderChanges,
  buildSkipPatch,
  createOrders,
} from '../orders/orderWrites';
import type { Actor } from '../users/types';
import { deleteOpenOrders } from './deleteOpenOrders';
import { planOrders } from './planOrders';
import { loadScheduleOwner } from './replanWeek';
import {
  buildNewOrder,
  resolveQuantity,
  resolveUnplannedDay,
} from './scheduledDays';

/** Skips a date whether or not it is planned yet. */
export async function skipDate(
  context: AppContext,
  customer: Actor,
  date: string,
): Promise<Day> {
  const userId = customer.id;
  const today = await getCurrentDay(
    context.database,
    customer,
    context.clock.now(),
  );
  const lastDate = shiftDate(today.date, PLANNING_DAY_COUNT);
  if (date > lastDate)
    throw createFieldError(
      'date',
      'out_of_range',
      `must not follow ${lastDate}, received ${date}`,
    );

  await runTransaction(context.database, async transaction => {
    const preferences = requirePreferences(
      (await lockPreferences(transaction, [userId]))[0],
    );
    const order = await lockCustomerOrderBy(transaction, userId, 'date', date);
    const now = context.clock.now();
    if (order) {
      assertOrderOpen(order, now);
      await applyOrderChanges(
        transaction,
        [{ order, patch: { state: 'skipped', skipReason: 'customer' } }],
        userId,
        now,
      );
      return;
    }
    const day = resolveUnplannedDay(
      await loadScheduleOwner(transaction, userId),
      date,
    );
    if (!day)
      throw createFieldError(
        'date',
        'out_of_range',
        `must not precede the start of the schedule, received ${date}`,
      );
    assertOrderOpen({ cutoffAt: day.cutoffAt, paymentStatus: null }, now);
    await createOrders(transaction, [
      {
        order: buildNewOrder(
          buildSkipPatch('customer'),
          day,
          resolveQuantity(day, preferences),
          now,
        ),
      },
    ]);
  });
  return getDay(context, userId, date);
}

/** Reverses the skip of a date that has no dish, and leaves the date to the schedule again. */
export async function unskipDate(
  context: AppContext,
  userId: string,
  date: string,
): Promise<Day> {
  await runTransaction(context.database, async transaction => {
    await lockPreferences(transaction, [userId]);
    const order = requireFound(
      await lockCustomerOrderBy(transaction, userId, 'date', date),
      `order for ${date}`,
    );
    const now = context.clock.now();
    assertOrderOpen(order, now);
    if (order.skipReason !== 'customer' || order.dishId !== null) {
      throw new ApiError(
        'invalid_state',
        `order ${order.id} is not a customer's skip without a dish; confirm it instead`,
      );
    }
    await deleteOpenOrders(transaction, [order], now);
    await planOrders(transaction, [userId], date, date, now);
  });
  return getDay(context, userId, date);
}
