import type { PlanChanges } from '@noonplate/contracts';
import type { AppContext } from '../../context';
import { indexBy } from '../../utils/collections';
import { listOrderViews } from '../orders/orderViewRepository';
import { toCustomerOrder } from '../orders/toOrder';
import type { PlanChange } from './planNotifications';

/** Builds an edit's response from the committed `changes`. */
export async function loadPlanChanges(
  context: AppContext,
  changes: PlanChange[],
): Promise<PlanChanges> {
  const viewsById = indexBy(
    await listOrderViews(
      context.database,
      changes.map(change => change.order.id),
    ),
    view => view.id,
  );
  return {
    unplannedDates: changes
      .filter(({ order }) => !viewsById.has(order.id))
      .map(({ order }) => order.date),
    changedOrders: changes.flatMap(({ order, kind, previousDishName }) => {
      const view = viewsById.get(order.id);
      return view
        ? [
            {
              ...toCustomerOrder(context, view),
              change: kind,
              previousDishName,
            },
          ]
        : [];
    }),
  };
}
