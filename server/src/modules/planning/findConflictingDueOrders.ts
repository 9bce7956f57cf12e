import { PLANNED_STATES } from '@noonplate/contracts';
import type { Database } from '../../database/connection';
import { getRequired, indexBy } from '../../utils/collections';
import { listDishesBy } from '../catalog/dishRepository';
import { isDishEligible } from '../catalog/findDishConflicts';
import type { OrderRecord } from '../orders/orderRepository';
import type { PlanningCustomer } from './planningData';

/** Finds the ineligible orders that are past their cutoff, but that the cutoff job has not reached yet. */
export async function findConflictingDueOrders(
  database: Database,
  orders: OrderRecord[],
  customersById: Map<string, PlanningCustomer>,
  now: Date,
): Promise<OrderRecord[]> {
  const dueOrders = orders.filter(
    order => PLANNED_STATES.includes(order.state) && now >= order.cutoffAt,
  );
  if (dueOrders.length === 0) return [];
  const dishesById = indexBy(
    await listDishesBy(
      database,
      'id',
      dueOrders.flatMap(order => order.dishId ?? []),
    ),
    dish => dish.id,
  );
  return dueOrders.filter(
    order =>
      !isDishEligible(
        getRequired(dishesById, order.dishId).content,
        getRequired(customersById, order.userId).preferences,
      ),
  );
}
