import {
  type Day,
  type Order,
  PLANNING_DAY_COUNT,
  type Today,
  type Week,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { requireFound } from '../../errors';
import { listDates, shiftDate, toInstant, toLocalDate } from '../../utils/time';
import type { Actor } from '../users/types';
import {
  type OrderView,
  findOrderViewByDate,
  findOrderView,
  selectOrderViewsAfterDate,
} from './orderViewRepository';
import { toCustomerOrder } from './toOrder';

export async function getCustomerOrderView(
  database: Database,
  userId: string,
  orderId: string,
): Promise<OrderView> {
  const view = await findOrderView(database, orderId);
  return requireFound(
    view?.userId === userId ? view : null,
    `order ${orderId}`,
  );
}

export async function getCustomerOrder(
  context: AppContext,
  userId: string,
  orderId: string,
): Promise<Order> {
  return toCustomerOrder(
    context,
    await getCustomerOrderView(context.database, userId, orderId),
  );
}

export async function getDay(
  context: AppContext,
  userId: string,
  date: string,
): Promise<Day> {
  const view = await findOrderViewByDate(context.database, userId, date);
  return { date, order: view ? toCustomerOrder(context, view) : null };
}

export async function getToday(
  context: AppContext,
  customer: Actor,
): Promise<Today> {
  const now = context.clock.now();
  const date = toLocalDate(now, customer.timezone);
  const { order } = await getDay(context, customer.id, date);
  return {
    date,
    order,
    serverTime: now.toISOString(),
    dayEndsAt: toInstant(
      shiftDate(date, 1),
      '00:00',
      customer.timezone,
    ).toISOString(),
  };
}

export async function getWeek(
  context: AppContext,
  customer: Actor,
): Promise<Week> {
  const today = toLocalDate(context.clock.now(), customer.timezone);
  const views = await selectOrderViewsAfterDate(context.database, {
    userId: customer.id,
    date: today,
  });
  return {
    days: listDates(shiftDate(today, 1), PLANNING_DAY_COUNT).map(date => {
      const view = views.find(candidate => candidate.date === date);
      return { date, order: view ? toCustomerOrder(context, view) : null };
    }),
  };
}
