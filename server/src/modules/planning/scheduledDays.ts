import type { SkipReason } from '@noonplate/contracts';
import type { DateOverride } from '../../database/columnTypes';
import { getWeekday } from '../../utils/time';
import type { AddressRecord } from '../customers/addressRepository';
import type { PreferenceRecord } from '../customers/preferenceRepository';
import type { ScheduleRecord } from '../customers/scheduleRepository';
import type { NewOrder } from '../orders/orderRepository';
import { computeCutoffTime } from '../orders/orderStates';
import type { DishAssignment } from '../orders/orderWrites';
import { listEligibleOptions } from './pickDish';
import type {
  MenuOption,
  PlanningCustomer,
  PlanningData,
} from './planningData';

export interface ScheduledDay {
  date: string;
  address: AddressRecord;
  cutoffAt: Date;
  /** Null on a delivery day. */
  skipReason: SkipReason | null;
  override: DateOverride | undefined;
}

export type ScheduleOwner = Pick<PlanningCustomer, 'schedule' | 'addresses'>;

interface UnplannedDay {
  day: ScheduledDay;
  customer: PlanningCustomer;
  eligibleOptions: MenuOption[];
}

export function isPaused(
  { pauseStartDate, pauseEndDate }: ScheduleRecord,
  date: string,
): boolean {
  return (
    pauseStartDate !== null &&
    date >= pauseStartDate &&
    date <= (pauseEndDate ?? date)
  );
}

/** Returns null when `date` precedes the schedule's `startDate`. */
export function resolveScheduledDay(
  { schedule, addresses }: ScheduleOwner,
  date: string,
  override?: DateOverride,
): ScheduledDay | null {
  if (!schedule || date < schedule.startDate) return null;
  const weekday = getWeekday(date);
  const scheduleDay = schedule.days.find(day => day.weekday === weekday);
  const addressId = override?.addressId ?? scheduleDay?.addressId;
  const address = addresses.find(({ id, isDefault }) =>
    addressId ? id === addressId : isDefault,
  );
  if (!address) return null;
  return {
    date,
    override,
    address,
    cutoffAt: computeCutoffTime(date, address.timezone),
    skipReason: isPaused(schedule, date)
      ? 'paused'
      : scheduleDay
        ? null
        : 'day_off',
  };
}

/** For a date without an order. An existing order holds its own custom address and quantity. */
export function resolveUnplannedDay(
  owner: ScheduleOwner,
  date: string,
): ScheduledDay | null {
  return resolveScheduledDay(
    owner,
    date,
    owner.schedule?.dateOverrides?.find(override => override.date === date),
  );
}

/** Extends `assignment` in place, which saves the evening job a copy per order. */
export function buildNewOrder(
  assignment: DishAssignment,
  { date, address, cutoffAt, override }: ScheduledDay,
  quantity: number,
  now: Date,
): NewOrder {
  const order: NewOrder = Object.assign(assignment, {
    userId: address.userId,
    date,
    metroId: address.metroId,
    addressId: address.id,
    cutoffAt,
    quantity,
    createdAt: now,
  });
  if (override) {
    order.hasCustomAddress = override.addressId !== undefined;
    order.hasCustomQuantity = override.quantity !== undefined;
  }
  return order;
}

export function resolveQuantity(
  { override }: ScheduledDay,
  { mealsPerDay }: PreferenceRecord,
): number {
  return override?.quantity ?? mealsPerDay;
}

/** Lists the customers for whom `date` can be planned now, those with the fewest eligible dishes first. */
export function listUnplannedDays(
  data: PlanningData,
  date: string,
  now: Date,
): UnplannedDay[] {
  const unplannedDays: UnplannedDay[] = [];
  for (const customer of data.customersById.values()) {
    const day = customer.orderDates.has(date)
      ? null
      : resolveUnplannedDay(customer, date);
    if (!day?.address.isServed || now >= day.cutoffAt) continue;
    const menu = day.skipReason ? [] : data.getMenu(day.address.metroId, date);
    if (day.skipReason || menu.length > 0)
      unplannedDays.push({
        day,
        customer,
        eligibleOptions: listEligibleOptions(menu, customer),
      });
  }
  return unplannedDays.sort(
    (first, second) =>
      first.eligibleOptions.length - second.eligibleOptions.length,
  );
}
