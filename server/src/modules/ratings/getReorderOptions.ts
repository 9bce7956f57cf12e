import { PLANNING_DAY_COUNT, type ReorderOptions } from '@noonplate/contracts';
import { sortBy } from 'es-toolkit';
import type { AppContext } from '../../context';
import { requireFound } from '../../errors';
import { shiftDate } from '../../utils/time';
import { listDishesBy } from '../catalog/dishRepository';
import { isDishEligible } from '../catalog/findDishConflicts';
import { listMenuEntries } from '../catalog/menuRepository';
import { toDish } from '../catalog/toDish';
import {
  listPreferences,
  requirePreferences,
} from '../customers/preferenceRepository';
import { getCurrentDay } from '../orders/currentDay';
import { holdsPortions, isOrderOpen } from '../orders/orderStates';
import {
  type OrderView,
  selectOrderViewsAfterDate,
} from '../orders/orderViewRepository';
import { toCustomerOrder } from '../orders/toOrder';
import { hasPortions } from '../planning/pickDish';
import type { Actor } from '../users/types';

export async function getReorderOptions(
  context: AppContext,
  customer: Actor,
  dishId: string,
): Promise<ReorderOptions> {
  const { database, clock, settings } = context;
  const now = clock.now();
  const { date: today } = await getCurrentDay(database, customer, now);
  const dish = requireFound(
    (await listDishesBy(database, 'id', [dishId]))[0],
    `dish ${dishId}`,
  );
  const [preferences] = await listPreferences(database, [customer.id]);
  const isEligible = isDishEligible(
    dish.content,
    requirePreferences(preferences),
  );
  const menuEntries = await listMenuEntries(
    database,
    [dish.metroId],
    today,
    shiftDate(today, PLANNING_DAY_COUNT),
  );
  const views = await selectOrderViewsAfterDate(database, {
    userId: customer.id,
    date: shiftDate(today, -1),
  });

  function canSwapOrder(order: OrderView): boolean {
    const isReserved = order.dishId === dishId && holdsPortions(order.state);
    return (
      isEligible &&
      isOrderOpen(order, now) &&
      order.metroId === dish.metroId &&
      menuEntries.some(
        entry =>
          entry.dishId === dishId &&
          entry.date === order.date &&
          (isReserved || hasPortions(entry, order.quantity)),
      )
    );
  }

  return {
    dish: toDish(settings, dish),
    isEligible,
    orders: sortBy(views.filter(canSwapOrder), ['date']).map(view =>
      toCustomerOrder(context, view),
    ),
  };
}
