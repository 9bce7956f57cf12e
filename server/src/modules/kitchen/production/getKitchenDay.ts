import type { FailReason, KitchenDay, KitchenDish } from '@noonplate/contracts';
import {
  compact,
  difference,
  orderBy,
  partition,
  sumBy,
  uniq,
} from 'es-toolkit';
import type { AppContext } from '../../../context';
import { getDayEnd, toLocalDate } from '../../../utils/time';
import { type DishRecord, listDishesBy } from '../../catalog/dishRepository';
import { toDish } from '../../catalog/toDish';
import { getOrderCode } from '../../orders/orderCodes';
import { computeCutoffTime, IN_KITCHEN_STATES } from '../../orders/orderStates';
import { type Actor, getStaffMetroId } from '../../users/types';
import {
  findFirstWindowStart,
  listOrderTotals,
  type OrderTotals,
} from './productionRepository';

function sumPortions(totals: OrderTotals[]): number {
  return sumBy(totals, row => row.portionCount);
}

export function isBeforeCutoff(
  { clock }: AppContext,
  chef: Actor,
  date: string,
): boolean {
  return clock.now() < computeCutoffTime(date, chef.timezone);
}

export function getFirstWindowStart(
  context: AppContext,
  chef: Actor,
  date: string,
): Promise<KitchenDay['firstWindowStart']> {
  return findFirstWindowStart(
    context.database,
    getStaffMetroId(chef),
    date,
    isBeforeCutoff(context, chef, date),
  );
}

export async function getProductionTotals(
  context: AppContext,
  chef: Actor,
  date: string,
): Promise<Omit<KitchenDay, 'firstWindowStart'>> {
  const { database, clock, settings } = context;
  const metroId = getStaffMetroId(chef);
  const isForecast = isBeforeCutoff(context, chef, date);
  const rows = await listOrderTotals(database, metroId, date);
  const [totals, pendingTotals] = partition(
    rows.filter(row => row.state !== 'failed'),
    row => isForecast || row.paymentStatus === 'paid',
  );
  const dishes = await listDishesBy(
    database,
    'id',
    uniq(difference(rows, pendingTotals).map(row => row.dishId)),
  );

  function listOrderCodes(dishId: string, reason: FailReason): string[] {
    return compact(
      rows
        .filter(row => row.dishId === dishId && row.failReason === reason)
        .map(row => row.failedOrderId),
    )
      .map(getOrderCode)
      .sort();
  }

  function toKitchenDish(dish: DishRecord): KitchenDish {
    const { name, thumbnailUrl } = toDish(settings, dish);
    const dishTotals = totals.filter(row => row.dishId === dish.id);
    const paidTotals = dishTotals.filter(row => row.paymentStatus === 'paid');
    return {
      dishId: dish.id,
      name,
      thumbnailUrl,
      portionCount: sumPortions(dishTotals),
      orderCount: sumBy(dishTotals, row => row.orderCount),
      unstartedPortionCount: sumPortions(
        paidTotals.filter(row => row.state === 'locked'),
      ),
      unsentPortionCount: sumPortions(
        paidTotals.filter(row => IN_KITCHEN_STATES.includes(row.state)),
      ),
      recalledOrderCodes: listOrderCodes(dish.id, 'allergen_conflict'),
      shortageOrderCodes: listOrderCodes(dish.id, 'kitchen_shortage'),
    };
  }

  return {
    date,
    dayEndsAt: getDayEnd(date, chef.timezone).toISOString(),
    serverTime: clock.now().toISOString(),
    isForecast,
    portionCount: sumPortions(totals),
    orderCount: sumBy(totals, row => row.orderCount),
    pendingPortionCount: sumPortions(pendingTotals),
    items: orderBy(
      dishes.map(toKitchenDish),
      ['portionCount', 'name'],
      ['desc', 'asc'],
    ),
  };
}

/** `date` defaults to the metro's current date. */
export async function getKitchenDay(
  context: AppContext,
  chef: Actor,
  date = toLocalDate(context.clock.now(), chef.timezone),
): Promise<KitchenDay> {
  const [totals, firstWindowStart] = await Promise.all([
    getProductionTotals(context, chef, date),
    getFirstWindowStart(context, chef, date),
  ]);
  return { ...totals, firstWindowStart };
}
