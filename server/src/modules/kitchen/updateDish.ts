import {
  type DishPatchRequest,
  type EditImpact,
  LIMITS,
  PLANNED_STATES,
  type SavedDish,
} from '@noonplate/contracts';
import { isEqual, memoize, union } from 'es-toolkit';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { ApiError } from '../../errors';
import { shiftDate, toLocalDate } from '../../utils/time';
import {
  type DishRecord,
  type DishState,
  reviseDish,
} from '../catalog/dishRepository';
import {
  type DishComposition,
  type FoodRestrictions,
  isDishEligible,
} from '../catalog/findDishConflicts';
import { updateDishEntries } from '../catalog/menuRepository';
import { normalizeDish, validateDish } from '../catalog/validateDish';
import { listUserIdsWithoutMeal } from '../orders/dishOrderRepository';
import { listAddedAllergyConflicts } from '../orders/listAllergyConflicts';
import { FULFILLMENT_STATES, isOrderOpen } from '../orders/orderStates';
import type { Actor } from '../users/types';
import {
  assertPhotoUploaded,
  getChefDish,
  requireMetroDish,
} from './chefDishes';
import { listDishDates, listOrdersWithRestrictions } from './editRepository';
import { type EditEffect, runKitchenEdit } from './runKitchenEdit';

const COMPOSITION_FIELDS: (keyof DishComposition)[] = [
  'ingredients',
  'allergens',
  'dietTags',
];

function hasCompositionChanged(dish: DishRecord, edited: DishState): boolean {
  return COMPOSITION_FIELDS.some(
    field =>
      !isEqual(new Set(dish.content[field]), new Set(edited.content[field])),
  );
}

function applyPatch(
  dish: DishRecord,
  { version = dish.version, ...patch }: DishPatchRequest,
): DishState {
  if (version !== dish.version)
    throw new ApiError(
      'stale_version',
      `version must be ${dish.version}, received ${version}`,
    );
  const edited = normalizeDish({
    ...dish.content,
    allergenDismissals: dish.allergenDismissals,
    active: dish.isActive,
    ...patch,
  });
  // A dish that a newer dictionary would refuse can still be taken off the menus.
  if (edited.isActive || hasCompositionChanged(dish, edited))
    validateDish(edited);
  return edited;
}

async function computeEffect(
  database: Database,
  dish: DishRecord,
  edited: DishState,
  today: string,
  now: Date,
): Promise<EditEffect> {
  if (dish.isActive === edited.isActive && !hasCompositionChanged(dish, edited))
    return { replacedOrderCount: 0, recalledOrderCount: 0, userIds: [] };
  const dates = await listDishDates(
    database,
    dish.id,
    shiftDate(today, -1),
    shiftDate(today, LIMITS.menuHorizonDays),
  );
  const orders = await listOrdersWithRestrictions(
    database,
    dish.metroId,
    dish.id,
    dates,
  );
  const isEligible = memoize((restrictions: FoodRestrictions) =>
    isDishEligible(edited.content, restrictions),
  );
  const replacedOrders = orders.filter(
    order =>
      PLANNED_STATES.includes(order.state) &&
      (!isEligible(order.restrictions) ||
        (!edited.isActive && isOrderOpen(order, now))),
  );
  const recalledOrders = orders.filter(
    order =>
      (FULFILLMENT_STATES.includes(order.state) ||
        (order.state === 'delivered' && order.date === today)) &&
      listAddedAllergyConflicts(
        dish.content,
        edited.content,
        order.restrictions,
      ).length > 0,
  );
  // The cutoff job may be locking these with the old revision.
  const lockingOrders = replacedOrders.filter(
    order => !isOrderOpen(order, now),
  );
  const conflictingOrders = [...recalledOrders, ...lockingOrders];
  const closedOrders = orders.filter(
    order => order.date === today && !isOrderOpen(order, now),
  );
  // Labels print the snapshots, so the response waits for all of them when one batch can hold them.
  const urgentOrders =
    closedOrders.length <= LIMITS.immediateRecallCount
      ? union(conflictingOrders, closedOrders)
      : conflictingOrders;
  return {
    urgentUserCount: urgentOrders.length,
    replacedOrderCount: replacedOrders.length,
    recalledOrderCount: recalledOrders.length,
    // The other orders are revalidated too: their snapshots grow, and their customers may be editing preferences now.
    userIds: [
      ...[...urgentOrders, ...replacedOrders, ...closedOrders, ...orders].map(
        order => order.userId,
      ),
      ...(await listUserIdsWithoutMeal(database, dish.metroId, dates)),
    ],
  };
}

export async function previewDishEdit(
  { database, clock }: AppContext,
  chef: Actor,
  dishId: string,
  patch: DishPatchRequest,
): Promise<EditImpact> {
  const dish = await requireMetroDish(database, chef, dishId);
  return computeEffect(
    database,
    dish,
    applyPatch(dish, patch),
    toLocalDate(clock.now(), chef.timezone),
    clock.now(),
  );
}

export async function updateDish(
  context: AppContext,
  chef: Actor,
  dishId: string,
  patch: DishPatchRequest,
): Promise<SavedDish> {
  await assertPhotoUploaded(context, patch.photoKey);
  const changes = await runKitchenEdit(
    context,
    chef,
    async (transaction, now) => {
      const today = toLocalDate(now, chef.timezone);
      const dish = await requireMetroDish(transaction, chef, dishId);
      const edited = applyPatch(dish, patch);
      const dishRevisionId = await reviseDish(transaction, dish, edited);
      await updateDishEntries(transaction, dishId, today, {
        dishRevisionId,
        ...(!edited.isActive && { isOffered: false }),
      });
      return computeEffect(transaction, dish, edited, today, now);
    },
  );
  return { ...(await getChefDish(context, chef, dishId)), ...changes };
}
