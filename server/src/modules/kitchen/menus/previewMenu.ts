import type { MenuPreview, MenuRequest } from '@noonplate/contracts';
import { maxBy, memoize, sumBy } from 'es-toolkit';
import type { AppContext } from '../../../context';
import { listDishesBy } from '../../catalog/dishRepository';
import {
  type FoodRestrictions,
  isDishEligible,
} from '../../catalog/findDishConflicts';
import { listMenuEntries } from '../../catalog/menuRepository';
import { toDish } from '../../catalog/toDish';
import { type Actor, getStaffMetroId } from '../../users/types';
import { listScheduledCustomers } from '../editRepository';
import { listExcessOrders } from './excessOrders';
import { computeRemovalEffect, resolveDraftItems } from './menuDraft';

export async function previewMenu(
  { database, clock, settings }: AppContext,
  chef: Actor,
  date: string,
  { items }: MenuRequest,
): Promise<MenuPreview> {
  const metroId = getStaffMetroId(chef);
  const [dishes, entries] = await Promise.all([
    listDishesBy(database, 'metroId', [metroId]),
    listMenuEntries(database, [metroId], date, date),
  ]);
  const draft = { metroId, date, items: resolveDraftItems(dishes, items) };
  const [customers, removal, excessOrders] = await Promise.all([
    listScheduledCustomers(database, metroId, date),
    computeRemovalEffect(database, draft, entries, clock.now()),
    listExcessOrders(database, draft, entries, clock.now()),
  ]);
  const isCovered = memoize((restrictions: FoodRestrictions) =>
    draft.items.some(({ dish }) => isDishEligible(dish.content, restrictions)),
  );
  const uncoveredCustomers = customers.filter(
    customer => !isCovered(customer.restrictions),
  );
  const best = maxBy(
    dishes
      .filter(dish => dish.isActive)
      .map(dish => ({
        dish,
        customerCount: uncoveredCustomers.filter(customer =>
          isDishEligible(dish.content, customer.restrictions),
        ).length,
      })),
    candidate => candidate.customerCount,
  );
  return {
    replacedOrderCount: removal.orderCount + excessOrders.length,
    recalledOrderCount: 0,
    customerCount: customers.length,
    portionCount: sumBy(customers, customer => customer.mealsPerDay),
    uncoveredCustomerCount: uncoveredCustomers.length,
    suggestion: best?.customerCount
      ? { dish: toDish(settings, best.dish), customerCount: best.customerCount }
      : null,
  };
}
