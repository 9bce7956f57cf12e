import type { SkipReason } from '@noonplate/contracts';
import { getWeekday } from '../../utils/time';
import type { AddressRecord } from '../customers/addressRepository';
import type { ScheduleRecord } from '../customers/scheduleRepository';
import { computeCutoffTime } from '../orders/orderStates';
import { listEligibleOptions } from './pickDish';
import type {
  MenuOption,
  PlanningCustomer,
  PlanningData,
} from './planningData';

export interface ScheduledDay {
  address: AddressRecord;
  cutoffAt: Date;
  /** Null on a delivery day. */
  skipReason: SkipReason | null;
}

interface UnplannedDay {
  day: ScheduledDay;
  customer: PlanningCustomer;
  eligibleOptions: MenuOption[];
}

function isPaused(
  { pauseStartDate, pauseEndDate }: ScheduleRecord,
  date: string,
): boolean {
  return (
    pauseStartDate !== null &&
    date >= pauseStartDate &&
    date <= (pauseEndDate ?? date)
  );
}

/** Returns what the customer's schedule says of a date, or null before it starts. */
export function resolveScheduledDay(
  { schedule, addresses }: Pick<PlanningCustomer, 'schedule' | 'addresses'>,
  date: string,
): ScheduledDay | null {
  if (!schedule || date < schedule.startDate) return null;
  const weekday = getWeekday(date);
  const scheduleDay = schedule.days.find(day => day.weekday === weekday);
  const address = addresses.find(({ id, isDefault }) =>
    scheduleDay ? id === scheduleDay.addressId : isDefault,
  );
  if (!address) return null;
  return {
    address,
    cutoffAt: computeCutoffTime(date, address.timezone),
    skipReason: isPaused(schedule, date)
      ? 'paused'
      : scheduleDay
        ? null
        : 'day_off',
  };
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
      : resolveScheduledDay(customer, date);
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
