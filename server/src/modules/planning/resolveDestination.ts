import { ApiError } from '../../errors';
import type { OrderRecord } from '../orders/orderRepository';
import { computeCutoffTime, holdsPortions } from '../orders/orderStates';
import type { PlanningCustomer } from './planningData';
import type { ScheduledDay } from './scheduledDays';

/**
 * Follows the schedule unless the customer chose this day's address, the meal is ordered for a day off, or the
 * scheduled address's cutoff has passed. `replacementAddressId` applies when the order's address is deleted.
 */
export function resolveDestination(
  order: OrderRecord,
  customer: PlanningCustomer,
  day: ScheduledDay,
  replacementAddressId: string | undefined,
  now: Date,
): Pick<
  OrderRecord,
  'addressId' | 'metroId' | 'cutoffAt' | 'hasCustomAddress'
> {
  const currentAddress =
    customer.addresses.find(({ id }) => id === order.addressId) ??
    customer.addresses.find(({ id }) => id === replacementAddressId);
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
