import { toDayNumber } from '../../utils/time';
import {
  type FoodRestrictions,
  isDishEligible,
} from '../catalog/findDishConflicts';
import type { ScheduleRecord } from '../customers/scheduleRepository';
import type { OrderPatch, OrderRecord } from '../orders/orderRepository';
import { isMenuSkipReason } from '../orders/orderStates';
import {
  buildSkipPatch,
  NO_DISH,
  type OrderDecision,
} from '../orders/orderWrites';
import { hasPortions, listEligibleOptions, pickDish } from './pickDish';
import type {
  MenuOption,
  PlanningCustomer,
  PlanningData,
} from './planningData';
import { resolveDestination } from './resolveDestination';
import { isPaused, resolveScheduledDay } from './scheduledDays';

export interface RevalidationOptions {
  /** The kitchen caused the change, so a substitute costs at most the old price. */
  isKitchenEdit?: boolean;
  /** The restrictions before the preference edit that causes this revalidation. */
  previousRestrictions?: FoodRestrictions | undefined;
  /** A pause has just begun, which also skips the dates that the customer ordered. */
  isPauseStart?: boolean;
  /** The schedule before the edit. `isPauseStart` does not apply to the dates that it already paused. */
  previousSchedule?: ScheduleRecord | undefined;
  /** Takes over the orders of the address that the edit has deleted. */
  replacementAddressId?: string;
  /** Recommended orders from this date on get a new pick, except the chef's overrides. */
  replanFromDate?: string | undefined;
}

export interface Revalidation extends OrderDecision {
  /** The order lost a dish that it can no longer have. */
  isDishRevoked?: boolean;
  /** The order is deleted after `patch` has released its portions. */
  isUnplanned?: boolean;
}

export function isDueForReplanning(
  order: OrderRecord,
  { replanFromDate }: RevalidationOptions,
): boolean {
  return (
    replanFromDate !== undefined &&
    order.date >= replanFromDate &&
    order.state === 'recommended' &&
    order.reason !== 'chef_choice'
  );
}

function revalidatePlannedDish(
  order: OrderRecord,
  customer: PlanningCustomer,
  eligibleOptions: MenuOption[],
  quantity: number,
  options: RevalidationOptions,
): Revalidation {
  const current = eligibleOptions.find(
    option => option.dishId === order.dishId,
  );
  if (current && !isDueForReplanning(order, options)) {
    const hasRequiredPortions = hasPortions(current, quantity);
    // A confirmed dish stays, at its old quantity if the new one does not fit. That quantity is then fixed,
    // so that a later revalidation cannot raise the charge unannounced.
    if (
      hasRequiredPortions ||
      (order.state === 'confirmed' && hasPortions(current, order.quantity))
    ) {
      const keptQuantity = hasRequiredPortions ? quantity : order.quantity;
      current.portionsTaken += keptQuantity;
      return {
        patch: {
          quantity: keptQuantity,
          hasCustomQuantity: order.hasCustomQuantity || !hasRequiredPortions,
        },
      };
    }
  }
  const { patch, checkedRevisionId } = pickDish(
    eligibleOptions,
    customer,
    order.date,
    quantity,
  );
  if (patch.dishId === order.dishId)
    patch.unitPriceCents = order.unitPriceCents;
  else if (options.isKitchenEdit)
    patch.unitPriceCents = Math.min(patch.unitPriceCents, order.unitPriceCents);
  return {
    patch,
    checkedRevisionId,
    isDishRevoked:
      !current || patch.dishId === null || options.isKitchenEdit === true,
  };
}

/**
 * Decides what an open order becomes under the current preferences, addresses, schedule and menu, and updates
 * the loaded portion counts.
 */
export function revalidateOrder(
  order: OrderRecord,
  customer: PlanningCustomer,
  data: PlanningData,
  options: RevalidationOptions,
  now: Date,
): Revalidation {
  const day = resolveScheduledDay(customer, order.date);
  if (!day) return { patch: {} };
  const destination = resolveDestination(
    order,
    customer,
    day,
    options.replacementAddressId,
    now,
  );
  const quantity = order.hasCustomQuantity
    ? order.quantity
    : customer.preferences.mealsPerDay;
  const isNewlyPaused =
    options.isPauseStart &&
    day.skipReason === 'paused' &&
    !(
      options.previousSchedule && isPaused(options.previousSchedule, order.date)
    );
  const isRequested = order.isRequested && !isNewlyPaused;
  const patch: OrderPatch = {
    ...destination,
    quantity,
    isRequested,
    hasAvailableDish: false,
  };

  const menu = data.getMenu(destination.metroId, order.date);
  const eligibleOptions = listEligibleOptions(menu, customer);
  if (order.state === 'cancelled' || order.skipReason === 'customer') {
    // The app offers the retained dish for ordering, so it must stay eligible.
    const isEligible = eligibleOptions.some(
      ({ dishId }) => dishId === order.dishId,
    );
    return { patch: { ...patch, ...(!isEligible && NO_DISH) } };
  }
  const heldOption = data
    .getMenu(order.metroId, order.date)
    .find(option => option.dishId === order.dishId);
  if (heldOption) heldOption.portionsTaken -= order.quantity;
  const isServed = customer.addresses.some(
    address => address.id === destination.addressId && address.isServed,
  );
  const skipReason = isServed
    ? !isRequested && day.skipReason
    : 'metro_inactive';
  if (skipReason) {
    customer.dishIdsByDay.delete(toDayNumber(order.date));
    // A paused customer has already been told.
    return {
      patch: { ...patch, ...buildSkipPatch(skipReason), isRequested: false },
      isDishRevoked: !isServed && day.skipReason !== 'paused',
    };
  }

  const isSameMetro = destination.metroId === order.metroId;
  const isSkippedByMenu = isMenuSkipReason(order.skipReason);
  if (
    menu.length === 0 &&
    !isSkippedByMenu &&
    (!isSameMetro || order.state === 'skipped')
  ) {
    customer.dishIdsByDay.delete(toDayNumber(order.date));
    return {
      patch: {
        ...patch,
        ...NO_DISH,
        state: 'skipped',
        skipReason: day.skipReason,
        isRequested: false,
      },
      isUnplanned: day.skipReason === null,
    };
  }
  if (isSkippedByMenu) {
    return {
      patch: {
        ...patch,
        hasAvailableDish: eligibleOptions.some(option =>
          hasPortions(option, quantity),
        ),
      },
    };
  }
  // A skipped order can have moved to a zone whose cutoff has passed.
  if (now >= destination.cutoffAt) return { patch };
  // The customer's own request can run before the revalidation that a kitchen edit has queued.
  const isRevokedByKitchen =
    isSameMetro &&
    (!heldOption ||
      (!eligibleOptions.includes(heldOption) &&
        !isDishEligible(
          heldOption.dish.content,
          options.previousRestrictions ?? customer.preferences,
        )));
  const decision =
    order.state === 'skipped'
      ? pickDish(eligibleOptions, customer, order.date, quantity)
      : revalidatePlannedDish(
          order,
          customer,
          eligibleOptions,
          quantity,
          isRevokedByKitchen ? { ...options, isKitchenEdit: true } : options,
        );
  // `no_safe_meal` would attribute an empty menu to the customer's restrictions.
  if (menu.length === 0) decision.patch.skipReason = 'sold_out';
  // The customer has not confirmed a substitute, so a later day off must skip it.
  if (!day.skipReason && decision.patch.state !== undefined)
    patch.isRequested = false;
  return { ...decision, patch: { ...patch, ...decision.patch } };
}
