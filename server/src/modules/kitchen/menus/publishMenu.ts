import {
  LIMITS,
  type MenuRequest,
  PLANNING_DAY_COUNT,
  type SavedMenu,
} from '@noonplate/contracts';
import type { AppContext } from '../../../context';
import type { Transaction } from '../../../database/transaction';
import { ApiError, assertDateInRange } from '../../../errors';
import { shiftDate, toLocalDate } from '../../../utils/time';
import { listDishesBy } from '../../catalog/dishRepository';
import {
  listMenuEntries,
  lockMenuEntries,
  replaceMenuEntries,
} from '../../catalog/menuRepository';
import { lockPreferences } from '../../customers/preferenceRepository';
import { listUserIdsWithoutMeal } from '../../orders/dishOrderRepository';
import { schedulePlanningRun } from '../../planning/planningQueueRepository';
import { type Actor, getStaffMetroId } from '../../users/types';
import { type EditEffect, runKitchenEdit } from '../runKitchenEdit';
import {
  assertCapsReachable,
  getPortionsTaken,
  listExcessOrders,
  replaceExcessOrders,
} from './excessOrders';
import {
  computeRemovalEffect,
  type MenuDraft,
  resolveDraftItems,
} from './menuDraft';
import { computeMenuVersion, getMenu } from './menuReads';
import { computeUsualCap } from './usualCaps';

export async function replaceMenu(
  transaction: Transaction,
  chef: Actor,
  draft: MenuDraft,
  now: Date,
): Promise<EditEffect> {
  const { metroId, date } = draft;
  const entries = await lockMenuEntries(transaction, metroId, date);
  const excessOrders = await listExcessOrders(transaction, draft, entries, now);
  assertCapsReachable(draft, entries, excessOrders);
  const nextEntries = draft.items.map(({ dish, portionCap }) => ({
    dishId: dish.id,
    dishRevisionId: dish.revisionId,
    portionCap,
    usualPortionCap: computeUsualCap(
      entries.find(entry => entry.dishId === dish.id),
      portionCap,
      draft.isShortage,
    ),
  }));
  // The substitutes need the new dishes, while `portions_within_cap` allows a lowered cap only after them.
  await replaceMenuEntries(
    transaction,
    metroId,
    date,
    nextEntries.map(entry => ({
      ...entry,
      portionCap: Math.max(
        entry.portionCap,
        getPortionsTaken(entries, entry.dishId),
      ),
    })),
  );
  const appliedChanges = await replaceExcessOrders(
    transaction,
    draft,
    excessOrders,
    chef.id,
    now,
  );
  if (excessOrders.length > 0)
    await replaceMenuEntries(transaction, metroId, date, nextEntries);

  const today = toLocalDate(now, chef.timezone);
  if (date > today && date <= shiftDate(today, PLANNING_DAY_COUNT))
    await schedulePlanningRun(transaction, metroId, now);
  const removal = await computeRemovalEffect(transaction, draft, entries, now);
  return {
    appliedChanges,
    replacedOrderCount: removal.orderCount + excessOrders.length,
    recalledOrderCount: 0,
    userIds: [
      ...removal.userIds,
      ...(await listUserIdsWithoutMeal(transaction, metroId, [date])),
    ],
  };
}

export async function publishMenu(
  context: AppContext,
  chef: Actor,
  date: string,
  { items, version, isShortage }: MenuRequest,
): Promise<SavedMenu> {
  const metroId = getStaffMetroId(chef);
  const changes = await runKitchenEdit(
    context,
    chef,
    async (transaction, now) => {
      const dishes = await listDishesBy(transaction, 'metroId', [metroId]);
      const draft = {
        metroId,
        date,
        isShortage,
        items: resolveDraftItems(dishes, items),
      };
      const today = toLocalDate(now, chef.timezone);
      const lastDate = shiftDate(today, LIMITS.menuHorizonDays);
      assertDateInRange('date', date, today, lastDate);
      const entries = await listMenuEntries(transaction, [metroId], date, date);
      const currentVersion = computeMenuVersion(entries);
      if (version !== undefined && version !== currentVersion)
        throw new ApiError(
          'stale_version',
          `version must be ${currentVersion}, received ${version}`,
        );
      // Preferences are locked before menu rows. `replaceMenu` selects the orders again under its lock.
      const orders = await listExcessOrders(transaction, draft, entries, now);
      if (orders.length > 0)
        await lockPreferences(
          transaction,
          orders.map(order => order.userId),
        );
      return replaceMenu(transaction, chef, draft, now);
    },
  );
  return { ...(await getMenu(context, chef, date)), ...changes };
}
