import {
  LIMITS,
  type MenuCopy,
  type MenuCopyRequest,
  type MenuRequest,
  PLANNING_DAY_COUNT,
  type SavedMenu,
} from '@noonplate/contracts';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import type { Transaction } from '../../database/transaction';
import {
  ApiError,
  assertDateInRange,
  createFieldError,
  requireFound,
} from '../../errors';
import { listDates, shiftDate, toLocalDate } from '../../utils/time';
import { type DishRecord, listDishesBy } from '../catalog/dishRepository';
import {
  listMenuEntries,
  lockMenuEntries,
  type MenuEntry,
  replaceMenuEntries,
} from '../catalog/menuRepository';
import { isOrderOpen, PLANNED_STATES } from '../orders/orderStates';
import { schedulePlanningRun } from '../planning/planningQueueRepository';
import { type Actor, getStaffMetroId } from '../users/types';
import { listDishOrders, listUserIdsWithoutMeal } from './editRepository';
import { getMenu } from './menuReads';
import { type EditEffect, runKitchenEdit } from './runKitchenEdit';

interface DraftItem {
  dish: DishRecord;
  portionCap: number;
}

export function resolveDraft(
  metroDishes: DishRecord[],
  { items }: MenuRequest,
): DraftItem[] {
  if (new Set(items.map(item => item.dishId)).size < items.length)
    throw createFieldError('items', 'invalid', 'must not repeat a dishId');
  return items.map(({ dishId, portionCap }, index) => {
    const dish = requireFound(
      metroDishes.find(({ id }) => id === dishId),
      `dish ${dishId}`,
    );
    if (!dish.isActive)
      throw new ApiError('dish_inactive', `dish ${dishId} is not active`, {
        [`items.${index}.dishId`]: 'invalid',
      });
    return { dish, portionCap };
  });
}

export async function computeMenuEffect(
  database: Database,
  metroId: string,
  date: string,
  entries: MenuEntry[],
  draft: DraftItem[],
  now: Date,
): Promise<EditEffect> {
  const removedDishIds = entries
    .map(entry => entry.dishId)
    .filter(dishId => !draft.some(({ dish }) => dish.id === dishId));
  const orders = (
    await listDishOrders(database, metroId, removedDishIds, date)
  ).filter(order => isOrderOpen(order, now));
  return {
    replacedOrderCount: orders.filter(order =>
      PLANNED_STATES.includes(order.state),
    ).length,
    recalledOrderCount: 0,
    userIds: [
      ...orders.map(order => order.userId),
      ...(await listUserIdsWithoutMeal(database, metroId, [date])),
    ],
  };
}

async function replaceMenu(
  transaction: Transaction,
  chef: Actor,
  date: string,
  draft: DraftItem[],
  now: Date,
): Promise<EditEffect> {
  const metroId = getStaffMetroId(chef);
  const today = toLocalDate(now, chef.timezone);
  assertDateInRange(
    'date',
    date,
    today,
    shiftDate(today, LIMITS.menuHorizonDays),
  );
  const entries = await lockMenuEntries(transaction, metroId, date);
  for (const [index, { dish, portionCap }] of draft.entries()) {
    const portionsTaken =
      entries.find(entry => entry.dishId === dish.id)?.portionsTaken ?? 0;
    if (portionCap < portionsTaken) {
      throw new ApiError(
        'cap_below_taken',
        `portionCap of dish ${dish.id} must be at least ${portionsTaken}, received ${portionCap}`,
        { [`items.${index}.portionCap`]: 'out_of_range' },
      );
    }
  }
  await replaceMenuEntries(
    transaction,
    metroId,
    date,
    draft.map(({ dish, portionCap }) => ({
      dishId: dish.id,
      dishRevisionId: dish.revisionId,
      portionCap,
    })),
  );
  if (date > today && date <= shiftDate(today, PLANNING_DAY_COUNT))
    await schedulePlanningRun(transaction, metroId, now);
  return computeMenuEffect(transaction, metroId, date, entries, draft, now);
}

export async function publishMenu(
  context: AppContext,
  chef: Actor,
  date: string,
  request: MenuRequest,
): Promise<SavedMenu> {
  const changes = await runKitchenEdit(
    context,
    chef,
    async (transaction, now) => {
      const dishes = await listDishesBy(transaction, 'metroId', [
        getStaffMetroId(chef),
      ]);
      return replaceMenu(
        transaction,
        chef,
        date,
        resolveDraft(dishes, request),
        now,
      );
    },
  );
  return { ...(await getMenu(context, chef, date)), ...changes };
}

export async function copyMenus(
  context: AppContext,
  chef: Actor,
  { sourceDate, targetDate, dayCount }: MenuCopyRequest,
): Promise<MenuCopy> {
  const metroId = getStaffMetroId(chef);
  const today = toLocalDate(context.clock.now(), chef.timezone);
  const lastDate = shiftDate(today, LIMITS.menuHorizonDays);
  assertDateInRange('sourceDate', sourceDate, shiftDate(today, -365), lastDate);
  assertDateInRange(
    'targetDate',
    targetDate,
    today,
    shiftDate(lastDate, 1 - dayCount),
  );

  const publishedDates = new Set<string>();
  await runKitchenEdit(context, chef, async (transaction, now) => {
    const dishes = (
      await listDishesBy(transaction, 'metroId', [metroId])
    ).filter(dish => dish.isActive);
    const sourceEntries = await listMenuEntries(
      transaction,
      [metroId],
      sourceDate,
      shiftDate(sourceDate, dayCount - 1),
    );
    const targetEntries = await listMenuEntries(
      transaction,
      [metroId],
      targetDate,
      lastDate,
    );
    let userIds: string[] = [];
    for (const [dayIndex, date] of listDates(targetDate, dayCount).entries()) {
      const items = sourceEntries.filter(
        entry =>
          entry.date === shiftDate(sourceDate, dayIndex) &&
          dishes.some(dish => dish.id === entry.dishId),
      );
      if (
        items.length === 0 ||
        targetEntries.some(entry => entry.date === date)
      )
        continue;
      userIds = userIds.concat(
        (
          await replaceMenu(
            transaction,
            chef,
            date,
            resolveDraft(dishes, { items }),
            now,
          )
        ).userIds,
      );
      publishedDates.add(date);
    }
    return { replacedOrderCount: 0, recalledOrderCount: 0, userIds };
  });
  return { publishedDates: [...publishedDates] };
}
