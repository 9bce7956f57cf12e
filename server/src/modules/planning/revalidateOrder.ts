import type { OrderChangeKind } from '@noonplate/contracts';
import { ApiError } from '../../errors';
import { toDayNumber } from '../../utils/time';
import {
  type FoodRestrictions,
  isDishEligible,
} from '../catalog/findDishConflicts';
import type { OrderPatch, OrderRecord } from '../orders/orderRepository';
import { computeCutoffTime, holdsPortions } from '../orders/orderStates';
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
import { resolveScheduledDay, type ScheduledDay } from './scheduledDays';

export interface RevalidationOptions {
  /** The kitchen caused the change, so a substitute costs at most the old price. */
  isKitchenEdit?: boolean;
  /** The restrictions before the preference edit that causes this revalidation. */
  previousRestrictions?: FoodRestrictions | undefined;
  /** A pause has just begun, which also skips the dates that the customer ordered. */
  isPauseStart?: boolean;
  /** Recommended orders from this date on get a new pick, except the chef's overrides. */
  replanFromDate?: string | undefined;
}

export interface Revalidation extends OrderDecision {
  /** The order lost a dish that it can no longer have. */
  isDishRevoked?: boolean;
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

/**
 * Follows the schedule unless the customer chose this day's address, the meal is ordered for a day off, or the
 * scheduled address's cutoff has passed.
 */
function resolveDestination(
  order: OrderRecord,
  customer: PlanningCustomer,
  day: ScheduledDay,
  now: Date,
): Pick<
  OrderRecord,
  'addressId' | 'metroId' | 'cutoffAt' | 'hasCustomAddress'
> {
  const currentAddress = customer.addresses.find(
    address => address.id === order.addressId,
  );
  const isOrderedDayOff = order.isRequested && day.skipReason === 'day_off';
  const address =
    currentAddress &&
    (order.hasCustomAddress || isOrderedDayOff || now >= day.cutoffAt)
      ? currentAddress
      : day.address;
  const cutoffAt = computeCutoffTime(order.date, address.timezone);
  if (now >= cutoffAt && holdsPortions(order.state)) {
    throw new ApiError(
      'destination_cutoff_passed',
      `order ${order.id} cannot move to ${address.timezone}, where its cutoff has passed`,
    );
  }
  return {
    addressId: address.id,
    metroId: address.metroId,
    cutoffAt,
    hasCustomAddress: order.hasCustomAddress && address === currentAddress,
  };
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
    const hasEnough = hasPortions(current, quantity);
    // A confirmed dish stays, at its old quantity if the new one does not fit. That quantity is then fixed,
    // so that a later revalidation cannot raise the charge unannounced.
    if (
      hasEnough ||
      (order.state === 'confirmed' && hasPortions(current, order.quantity))
    ) {
      const keptQuantity = hasEnough ? quantity : order.quantity;
      current.portionsTaken += keptQuantity;
      return {
        patch: {
          quantity: keptQuantity,
          hasCustomQuantity: order.hasCustomQuantity || !hasEnough,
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
 * the loaded portion counts. Returns `unplanned` for a delivery day that was skipped by the schedule and has no menu.
 */
export function revalidateOrder(
  order: OrderRecord,
  customer: PlanningCustomer,
  data: PlanningData,
  options: RevalidationOptions,
  now: Date,
): Revalidation | 'unplanned' {
  const day = resolveScheduledDay(customer, order.date);
  if (!day) return { patch: {} };
  const destination = resolveDestination(order, customer, day, now);
  const quantity = order.hasCustomQuantity
    ? order.quantity
    : customer.preferences.mealsPerDay;
  const isRequested =
    order.isRequested && !(options.isPauseStart && day.skipReason === 'paused');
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

  if (order.skipReason === 'no_safe_meal' || order.skipReason === 'sold_out') {
    return {
      patch: {
        ...patch,
        hasAvailableDish: eligibleOptions.some(option =>
          hasPortions(option, quantity),
        ),
      },
    };
  }
  if (order.state === 'skipped' && menu.length === 0) return 'unplanned';
  // A skipped order can have moved to a zone whose cutoff has passed.
  if (now >= destination.cutoffAt) return { patch };
  // The customer's own request can run before the revalidation that a kitchen edit has queued.
  const isRevokedByKitchen =
    destination.metroId === order.metroId &&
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
  // The customer has not confirmed a substitute, so a later day off must skip it.
  if (!day.skipReason && decision.patch.state !== undefined)
    patch.isRequested = false;
  return { ...decision, patch: { ...patch, ...decision.patch } };
}

/** Returns null for a change that the customer need not see. */
export function classifyChange(
  before: OrderRecord,
  after: OrderRecord,
): OrderChangeKind | null {
  if (!holdsPortions(after.state)) {
    if (holdsPortions(before.state)) return 'skipped';
    return after.hasAvailableDish && !before.hasAvailableDish
      ? 'dish_available'
      : null;
  }
  if (!holdsPortions(before.state)) return 'planned';
  if (after.dishId !== before.dishId) return 'dish_replaced';
  if (after.quantity !== before.quantity) return 'quantity_changed';
  return after.addressId === before.addressId ? null : 'address_changed';
}
