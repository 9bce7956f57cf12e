import { type Alternative, MAX_ALTERNATIVE_COUNT } from '@noonplate/contracts';
import { round } from 'es-toolkit';
import type { AppContext } from '../../context';
import { requireFound } from '../../errors';
import { getRequired } from '../../utils/collections';
import { toDayNumber } from '../../utils/time';
import { toDish } from '../catalog/toDish';
import { listPreferences } from '../customers/preferenceRepository';
import { findCustomerOrder } from '../orders/orderRepository';
import { assertOrderOpen } from '../orders/orderStates';
import { listEligibleOptions, rankOptions } from './pickDish';
import { loadPlanningData } from './planningData';
import { explainPick } from './scoreDish';

export async function listAlternatives(
  { database, clock, settings }: AppContext,
  userId: string,
  orderId: string,
): Promise<Alternative[]> {
  const order = requireFound(
    await findCustomerOrder(database, userId, orderId),
    `order ${orderId}`,
  );
  assertOrderOpen(order, clock.now());
  const data = await loadPlanningData(
    database,
    await listPreferences(database, [userId]),
    order.date,
    order.date,
  );
  const customer = getRequired(data.customersById, userId);
  const otherOptions = data
    .getMenu(order.metroId, order.date)
    .filter(option => option.dishId !== order.dishId);
  return rankOptions(
    listEligibleOptions(otherOptions, customer),
    customer,
    order.date,
    order.quantity,
  )
    .slice(0, MAX_ALTERNATIVE_COUNT)
    .map(({ dish }) => ({
      dish: toDish(settings, dish),
      ...explainPick(dish, customer, toDayNumber(order.date)),
      averageStars:
        dish.ratingCount > 0 ? round(dish.starSum / dish.ratingCount, 1) : null,
    }));
}
