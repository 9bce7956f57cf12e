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
import { indexBy } from '../../utils/collections';
import { listDates, shiftDate } from '../../utils/time';
import type { Actor } from '../users/types';
import {
  getCurrentDay,
  getEarliestLocalDate,
  resolveCurrentDay,
} from './currentDay';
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

function toDay(
  context: AppContext,
  date: string,
  view: OrderView | undefined,
): Day {
  return { date, order: view ? toCustomerOrder(context, view) : null };
}

export async function getDay(
  context: AppContext,
  userId: string,
  date: string,
): Promise<Day> {
  const view = await findOrderViewByDate(context.database, userId, date);
  return toDay(context, date, view);
}

export async function getToday(
  context: AppContext,
  customer: Actor,
): Promise<Today> {
  const now = context.clock.now();
  const { date, view, endsAt } = await getCurrentDay(
    context.database,
    customer,
    now,
  );
  return {
    ...toDay(context, date, view),
    serverTime: now.toISOString(),
    dayEndsAt: endsAt.toISOString(),
  };
}

export async function getWeek(
  context: AppContext,
  customer: Actor,
): Promise<Week> {
  const now = context.clock.now();
  const viewsByDate = indexBy(
    await selectOrderViewsAfterDate(context.database, {
      userId: customer.id,
      date: shiftDate(getEarliestLocalDate(now), -1),
    }),
    view => view.date,
  );
  const today = await resolveCurrentDay(
    date => viewsByDate.get(date),
    customer.timezone,
    now,
  );
  return {
    days: listDates(shiftDate(today.date, 1), PLANNING_DAY_COUNT).map(date =>
      toDay(context, date, viewsByDate.get(date)),
    ),
  };
}
