import {
  type Alternative,
  MAX_ALTERNATIVE_COUNT,
  type OverrideOption,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { requireFound } from '../../errors';
import { toDayNumber } from '../../utils/time';
import { getAverageStars, toDish } from '../catalog/toDish';
import { listPreferences } from '../customers/preferenceRepository';
import { findCustomerOrder, type OrderRecord } from '../orders/orderRepository';
import { assertOrderOpen } from '../orders/orderStates';
import { listEligibleOptions, rankOptions } from './pickDish';
import { loadPlanningData } from './planningData';
import { explainPick } from './scoreDish';

/** Ranks the other dishes that an open order could have. */
export async function rankAlternatives(
  { database, clock, settings }: AppContext,
  order: OrderRecord,
  limit?: number,
): Promise<OverrideOption[]> {
  assertOrderOpen(order, clock.now());
  const data = await loadPlanningData(
    database,
    await listPreferences(database, [order.userId]),
    order.date,
    order.date,
  );
  const customer = requireFound(
    data.customersById.get(order.userId),
    `customer of order ${order.id}`,
  );
  const otherOptions = data
    .getMenu(order.metroId, order.date)
    .filter(option => option.dishId !== order.dishId);
  return rankOptions(
    listEligibleOptions(otherOptions, customer),
    customer,
    order.date,
    order.quantity,
  )
    .slice(0, limit)
    .map(({ dish, portionCap, portionsTaken }) => ({
      dish: toDish(settings, dish),
      ...explainPick(dish, customer, toDayNumber(order.date)),
      averageStars: getAverageStars(dish),
      remainingPortionCount: portionCap - portionsTaken,
    }));
}

export async function listAlternatives(
  context: AppContext,
  userId: string,
  orderId: string,
): Promise<Alternative[]> {
  const order = requireFound(
    await findCustomerOrder(context.database, userId, orderId),
    `order ${orderId}`,
  );
  return rankAlternatives(context, order, MAX_ALTERNATIVE_COUNT);
}
